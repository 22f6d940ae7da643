import { View } from 'react-native';

import { useServices } from '../hooks/useServices';
import { createThemedStyles } from '../styles/createThemedStyles';
import ListRow from './ListRow';

/** A ListRow that toggles as a whole, so the touch target is the row and not the switch. */
export default function SwitchRow({ value, onChange, ...rowProps }) {
  const { haptics } = useServices();
  const styles = useStyles();

  function handlePress() {
    haptics.signalSelection();
    onChange(!value);
  }

  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={handlePress}
      hasChevron={false}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={[styles.thumb, value && styles.thumbOn]} />
        </View>
      }
      {...rowProps}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    width: 52,
    padding: 3,
    borderRadius: 16,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceVariant,
  },
  trackOn: { alignItems: 'flex-end', borderColor: colors.gold, backgroundColor: colors.gold },
  thumb: { width: 24, height: 24, borderRadius: 12, backgroundColor: colors.outline },
  thumbOn: { backgroundColor: colors.onGold },
}));
