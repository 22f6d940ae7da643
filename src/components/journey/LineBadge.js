import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { useLocale } from '../../hooks/useLocale';
import { radii } from '../../styles/metrics';
import { chooseLineColors } from '../../utils/lineColors';
import AppText from '../AppText';

/** A transit line's name on its own colour. */
export default function LineBadge({ line }) {
  const { colors } = useTheme();
  const { localize } = useLocale();
  const { background, text } = chooseLineColors(line.colour ?? colors.surfaceVariant);
  return (
    <View style={[styles.badge, { backgroundColor: background, borderColor: colors.outlineVariant }]}>
      <AppText variant="badge" style={{ color: text }}>
        {localize(line.name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: radii.badge,
    borderWidth: 1,
  },
});
