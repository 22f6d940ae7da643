import { StyleSheet, View } from 'react-native';

import { LEG_ICONS } from '../../config/travel';
import { useLocale } from '../../hooks/useLocale';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/metrics';
import { joinDetails } from '../../utils/formatters';
import { isRide } from '../../utils/itineraries';
import { describeBoarding, describeItinerary, describeLines } from '../../utils/itineraryFormatters';
import { formatDuration, roundToMinutes } from '../../utils/journeyFormatters';
import AppText from '../AppText';
import Card from '../Card';
import Icon from '../Icon';
import LineBadge from './LineBadge';
import SavingBadge from './SavingBadge';

/** A busy corridor has twenty lines on one leg. The timeline lists them all. */
const MAX_SHOWN_LINES = 3;

export default function ItineraryCard({ itinerary, drivingRoute, isHighlighted, onPress }) {
  const locale = useLocale();
  const { t } = locale;
  const { legs, durationSeconds } = itinerary;
  const spokenLabel = joinDetails(
    formatDuration(durationSeconds, t, 'spoken'),
    describeLines(itinerary, locale),
    describeItinerary(itinerary, t),
    describeBoarding(itinerary, locale, 'spoken'),
  );
  return (
    <Card isHighlighted={isHighlighted} aria-label={spokenLabel} onPress={onPress} style={styles.card}>
      <View style={layout.row}>
        <View style={styles.heading}>
          <AppText variant="headline">{formatDuration(durationSeconds, t)}</AppText>
          <AppText variant="caption">{describeItinerary(itinerary, t)}</AppText>
        </View>
        <Icon name="chevron-forward" size={18} color="onSurfaceSubtle" />
      </View>
      <View style={styles.legs}>
        {legs.map((leg, index) => (
          <LegSummary key={index} leg={leg} isFirst={index === 0} />
        ))}
      </View>
      <AppText variant="caption">{describeBoarding(itinerary, locale, 'short')}</AppText>
      <SavingBadge legs={legs} drivingRoute={drivingRoute} style={styles.saving} />
    </Card>
  );
}

function LegSummary({ leg, isFirst }) {
  const { t } = useLocale();
  const hiddenLineCount = leg.lines.length - MAX_SHOWN_LINES;
  return (
    <View style={styles.leg}>
      {!isFirst && <Icon name="caret-forward" size={9} color="onSurfaceSubtle" />}
      <Icon name={LEG_ICONS[leg.mode]} size={17} color="onSurfaceVariant" />
      {!isRide(leg) && <AppText variant="caption">{roundToMinutes(leg.durationSeconds)}</AppText>}
      {leg.lines.slice(0, MAX_SHOWN_LINES).map((line, index) => (
        <LineBadge key={index} line={line} />
      ))}
      {hiddenLineCount > 0 && (
        <AppText variant="caption">{t('journey.transit.moreLines', { count: hiddenLineCount })}</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 14, gap: spacing.small },
  heading: { ...layout.wrappingRow, flex: 1, justifyContent: 'space-between', rowGap: 0 },
  legs: { ...layout.wrappingRow, columnGap: 5 },
  leg: { ...layout.wrappingRow, maxWidth: '100%', gap: 4 },
  saving: { alignSelf: 'flex-start' },
});
