import { View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLocale } from '../../hooks/useLocale';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/metrics';
import AppText from '../AppText';
import Badge from '../Badge';
import Card from '../Card';
import ServerImage from '../ServerImage';
import StepTimeline from './StepTimeline';

/** The visitor's view of an indoor route: progress, the step at `activeIndex` and the list of all steps. */
export default function StepViewer({ steps, activeIndex, onSelect }) {
  const { t, localize } = useLocale();
  const styles = useStyles();
  const step = steps[activeIndex];
  const position = t('routes.stepPosition', { number: activeIndex + 1, total: steps.length });
  useAnnouncement(`${position}. ${localize(step.text)}`);

  return (
    <View style={layout.column}>
      <View style={styles.progress} aria-hidden>
        {steps.map((_, index) => (
          <View key={index} style={[styles.segment, index <= activeIndex && styles.reachedSegment]} />
        ))}
      </View>
      <Card isFlush>
        {Boolean(step.imageUrl) && (
          <ServerImage path={step.imageUrl} fallbackIcon="footsteps-outline" style={styles.image} />
        )}
        <View style={styles.instruction}>
          <View style={[layout.wrappingRow, styles.positionRow]}>
            <AppText variant="label">{position}</AppText>
            {Boolean(step.floorLabel) && <Badge tone="primary" label={step.floorLabel} />}
          </View>
          <AppText variant="headline">{localize(step.text)}</AppText>
        </View>
      </Card>
      <Card style={styles.timeline}>
        <StepTimeline steps={steps} activeIndex={activeIndex} onSelect={onSelect} />
      </Card>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  progress: { flexDirection: 'row', gap: 4 },
  segment: { flex: 1, height: 4, borderRadius: 2, backgroundColor: colors.surfaceVariant },
  reachedSegment: { backgroundColor: colors.gold },
  image: { aspectRatio: 7 / 5 },
  instruction: { padding: spacing.card, gap: spacing.small },
  positionRow: { minHeight: 24, justifyContent: 'space-between' },
  timeline: { paddingVertical: spacing.small },
}));
