import { StyleSheet, View } from 'react-native';

import { LEG_ICONS } from '../../config/travel';
import { useLocale } from '../../hooks/useLocale';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/metrics';
import { isRide } from '../../utils/itineraries';
import { describeRide, describeWalk } from '../../utils/itineraryFormatters';
import { formatTripTime } from '../../utils/journeyFormatters';
import AppText from '../AppText';
import Icon from '../Icon';
import LineBadge from './LineBadge';

/** What happens between two stops of the timeline. */
export default function LegDetails({ leg }) {
  const { t, localize } = useLocale();
  const [line, ...otherLines] = leg.lines;
  const headsign = localize(line?.headsign);
  const describeLeg = isRide(leg) ? describeRide : describeWalk;
  const icon = <Icon name={LEG_ICONS[leg.mode]} size={17} color="onSurfaceVariant" />;
  const figures = (
    <AppText variant="caption" aria-label={describeLeg(leg, t, 'spoken')} style={styles.text}>
      {describeLeg(leg, t, 'short')}
    </AppText>
  );
  if (!isRide(leg)) {
    return (
      <View style={[styles.details, styles.walk]}>
        {icon}
        {figures}
      </View>
    );
  }
  return (
    <View style={styles.details}>
      <View style={styles.lines}>
        {icon}
        <LineBadge line={line} />
        {Boolean(headsign) && (
          <AppText style={styles.text}>{t('journey.transit.towards', { headsign })}</AppText>
        )}
      </View>
      {figures}
      {otherLines.length > 0 && (
        <View style={styles.lines}>
          <AppText variant="caption">{t('journey.transit.alternatives')}</AppText>
          {otherLines.map((otherLine, index) => (
            <View key={index} style={[styles.lines, styles.alternative]}>
              <LineBadge line={otherLine} />
              <AppText variant="caption" isTabular>
                {formatTripTime(otherLine.departAt)}
              </AppText>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { paddingTop: 6, paddingBottom: spacing.card, gap: 6 },
  walk: { flexDirection: 'row', alignItems: 'center' },
  lines: { ...layout.wrappingRow, gap: 6 },
  alternative: { maxWidth: '100%', marginRight: 4, gap: 4 },
  text: { flexShrink: 1 },
});
