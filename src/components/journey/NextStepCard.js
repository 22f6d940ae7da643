import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import { useLocale } from '../../hooks/useLocale';
import { layout } from '../../styles/layout';
import { radii, sizes } from '../../styles/metrics';
import { describeStep, formatDistance } from '../../utils/journeyFormatters';
import AppText from '../AppText';
import Card from '../Card';
import GoldFill from '../GoldFill';
import ManeuverIcon from './ManeuverIcon';

function describeGuidance({ route, progress, hasLeftRoute, result }, locale) {
  const { t } = locale;
  if (hasLeftRoute) {
    return {
      maneuver: 'roundabout',
      instruction: t(result.isPending ? 'journey.rerouting' : 'journey.offRoute'),
    };
  }
  if (progress.hasArrived) {
    return { maneuver: 'arrive', instruction: t('journey.arrived') };
  }
  const step = route.steps[progress.nextStepIndex];
  return {
    maneuver: step.maneuver,
    instruction: describeStep(step, locale),
    meters: progress.metersToNextStep,
  };
}

/** What to do next, large enough to read at a glance. `journey` is the value of useJourney. */
export default function NextStepCard({ journey }) {
  const locale = useLocale();
  const { maneuver, instruction, meters } = describeGuidance(journey, locale);
  const formatLead = (width) =>
    locale.t('journey.inDistance', { distance: formatDistance(meters, locale.t, width) });
  const isTextLarge = useIsTextLarge();
  useAnnouncement(instruction);
  return (
    <Card isHighlighted style={layout.row}>
      <View style={styles.tile}>
        <GoldFill borderRadius={radii.button} />
        <ManeuverIcon maneuver={maneuver} size={30} color="onGold" />
      </View>
      <View style={layout.fill}>
        {meters !== undefined && (
          <AppText variant="strong" color="primary" isTabular aria-label={formatLead('spoken')}>
            {formatLead('short')}
          </AppText>
        )}
        <AppText variant={isTextLarge ? 'subtitle' : 'headline'} role="heading">
          {instruction}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { width: sizes.button, height: sizes.button, alignItems: 'center', justifyContent: 'center' },
});
