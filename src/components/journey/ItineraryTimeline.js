import { View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { useLocale } from '../../hooks/useLocale';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/metrics';
import { isRide } from '../../utils/itineraries';
import { formatArrivalTime, formatTripTime, nameTripEnd } from '../../utils/journeyFormatters';
import AppText from '../AppText';
import LegDetails from './LegDetails';

const DOT_SIZE = 14;
const DOT_OFFSET = 4;

/** Each stop with its scheduled time, joined by a rail in the colour of the leg that leaves it. */
export default function ItineraryTimeline({ legs, ends }) {
  const locale = useLocale();
  // The first and last legs start and end at bare coordinates, which have no name in the response.
  const nameStop = (stop, end) => locale.localize(stop.name) || (end ? nameTripEnd(end, locale) : '');
  const lastLeg = legs.at(-1);
  return (
    <View>
      {legs.map((leg, index) => (
        <TimelineRow
          key={index}
          name={nameStop(leg.from, ends.start)}
          time={formatTripTime(leg.departAt)}
          leg={leg}
        />
      ))}
      <TimelineRow name={nameStop(lastLeg.to, ends.destination)} time={formatArrivalTime(lastLeg.arriveAt)} />
    </View>
  );
}

function TimelineRow({ name, time, leg }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const rideColor = leg && isRide(leg) && (leg.lines[0].colour ?? colors.gold);
  return (
    <View style={styles.row}>
      <View style={styles.rail}>
        {leg && <View style={[styles.track, rideColor && { width: 6, backgroundColor: rideColor }]} />}
        <View style={[styles.dot, !leg && styles.lastDot]} />
      </View>
      <View style={layout.fill}>
        <View accessible style={styles.stop}>
          <AppText variant="subtitle" style={styles.stopName}>
            {name}
          </AppText>
          <AppText variant="strong" isTabular>
            {time}
          </AppText>
        </View>
        {leg && <LegDetails leg={leg} />}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: spacing.gap },
  rail: { width: DOT_SIZE, alignItems: 'center' },
  // Runs from the centre of this row's dot to the centre of the next.
  track: {
    position: 'absolute',
    top: DOT_OFFSET + DOT_SIZE / 2,
    bottom: -(DOT_OFFSET + DOT_SIZE / 2),
    width: 2,
    backgroundColor: colors.outline,
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginTop: DOT_OFFSET,
    borderRadius: DOT_SIZE / 2,
    borderWidth: 3,
    borderColor: colors.onSurface,
    backgroundColor: colors.surfaceRaised,
  },
  lastDot: { borderColor: colors.gold, backgroundColor: colors.gold },
  stop: { ...layout.wrappingRow, alignItems: 'baseline', rowGap: 0 },
  stopName: { flexGrow: 1, flexShrink: 1, flexBasis: '70%' },
}));
