import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { radii } from '../styles/metrics';
import { tones } from '../styles/palettes';
import AppText from './AppText';
import Icon from './Icon';

/** `spokenLabel` replaces an abbreviated `label` for a screen reader. */
export default function Badge({ label, spokenLabel, icon, tone = 'neutral', style }) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }, style]}>
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <AppText variant="badge" color={foreground} aria-label={spokenLabel} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: radii.badge,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
  },
  label: { flexShrink: 1 },
});
