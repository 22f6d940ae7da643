import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '../../hooks/useLocale';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/metrics';
import { joinDetails } from '../../utils/formatters';
import { describeStep, formatDistance } from '../../utils/journeyFormatters';
import AppText from '../AppText';
import ManeuverIcon from './ManeuverIcon';

/** The steps from `firstIndex` on. */
function StepList({ steps, firstIndex }) {
  return (
    <View style={styles.list}>
      {steps.slice(firstIndex).map((step, index) => (
        <StepRow key={firstIndex + index} step={step} />
      ))}
    </View>
  );
}

function StepRow({ step }) {
  const locale = useLocale();
  const instruction = describeStep(step, locale);
  const formatLength = (width) =>
    step.distanceMeters > 0 && formatDistance(step.distanceMeters, locale.t, width);
  return (
    <View accessible aria-label={joinDetails(instruction, formatLength('spoken'))} style={layout.row}>
      <ManeuverIcon maneuver={step.maneuver} />
      <View style={styles.text}>
        <AppText style={styles.instruction}>{instruction}</AppText>
        <AppText variant="caption" isTabular>
          {formatLength('short')}
        </AppText>
      </View>
    </View>
  );
}

// A long walk has over a hundred steps, and its parent renders at every position fix.
export default memo(StepList);

const styles = StyleSheet.create({
  list: { gap: spacing.card, paddingVertical: 2 },
  text: { ...layout.wrappingRow, flex: 1, rowGap: 0 },
  instruction: { flexGrow: 1, flexShrink: 1, flexBasis: '70%' },
});
