import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { radii, spacing } from '../styles/metrics';
import { tones } from '../styles/palettes';
import AppText from './AppText';
import Icon from './Icon';

export default function Banner({ icon, title, message, tone = 'info', children }) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={22} color={foreground} />
      <View style={styles.text}>
        {Boolean(title) && (
          <AppText variant="strong" color={foreground}>
            {title}
          </AppText>
        )}
        {Boolean(message) && <AppText variant="caption">{message}</AppText>}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.gap,
    borderRadius: radii.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
  },
  text: { flex: 1, gap: 1 },
});
