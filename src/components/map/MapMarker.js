import { View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { createThemedStyles } from '../../styles/createThemedStyles';
import { mapPalettes } from '../../styles/mapStyles';
import Icon from '../Icon';

/** Every marker is drawn in a square of this size, whose centre is the marked coordinate. */
export const MARKER_SIZE = 96;

const PIN_SIZE = 38;

/** `kind` is `tower`, `user`, `point` (a place) or `stop` (where a ride starts or ends). */
export default function MapMarker({ kind }) {
  const { position, positionHalo } = mapPalettes[useTheme().name];
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      {kind === 'tower' && (
        <View style={[styles.pin, styles.towerPin]}>
          <Icon name="business" size={19} color="goldLight" style={styles.pinIcon} />
        </View>
      )}
      {kind === 'point' && (
        <View style={[styles.pin, styles.pointPin]}>
          <View style={styles.pinDot} />
        </View>
      )}
      {kind === 'user' && (
        <View style={[styles.halo, { backgroundColor: positionHalo }]}>
          <View style={[styles.position, { backgroundColor: position }]} />
        </View>
      )}
      {kind === 'stop' && <View style={styles.stop} />}
    </View>
  );
}

const centered = { alignItems: 'center', justifyContent: 'center' };
const createCircle = (size) => ({ width: size, height: size, borderRadius: size / 2 });

const useStyles = createThemedStyles((colors) => ({
  frame: { ...centered, width: MARKER_SIZE, height: MARKER_SIZE },
  // A circle with one square corner, turned and raised until that corner is at the centre of the frame.
  pin: {
    ...centered,
    ...createCircle(PIN_SIZE),
    borderBottomRightRadius: 3,
    borderWidth: 2,
    transform: [{ translateY: -PIN_SIZE * Math.SQRT1_2 }, { rotate: '45deg' }],
  },
  towerPin: { borderColor: colors.goldLight, backgroundColor: colors.onGold },
  pointPin: { borderColor: colors.surfaceRaised, backgroundColor: colors.info },
  pinIcon: { transform: [{ rotate: '-45deg' }] },
  pinDot: { ...createCircle(12), backgroundColor: colors.surfaceRaised },
  halo: { ...centered, ...createCircle(44) },
  position: { ...createCircle(20), borderWidth: 3, borderColor: colors.surfaceRaised },
  stop: {
    ...createCircle(13),
    borderWidth: 3,
    borderColor: colors.onSurface,
    backgroundColor: colors.surfaceRaised,
  },
}));
