import { View } from 'react-native';

import { createThemedStyles } from '../styles/createThemedStyles';

/** `fraction` runs from 0 to 1. */
export default function ProgressBar({ fraction, label }) {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, fraction) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: 6, borderRadius: 3, backgroundColor: colors.surfaceVariant },
  fill: { height: 6, borderRadius: 3, backgroundColor: colors.gold },
}));
