import { StyleSheet, View } from 'react-native';

import { useIsTextLarge } from '../hooks/useIsTextLarge';
import { spacing } from '../styles/metrics';
import AppText from './AppText';
import Icon from './Icon';
import IconTile from './IconTile';
import Touchable from './Touchable';

/**
 * A title and subtitle after an icon tile (`icon`, `tone`) or any `leading` view.
 * With `onPress` it is a button that ends in a chevron, unless `hasChevron` is false.
 */
export default function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  hasChevron = Boolean(onPress),
  style,
  ...containerProps
}) {
  const isTextLarge = useIsTextLarge();
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} style={[styles.row, style]} {...containerProps}>
      {icon && !isTextLarge && <IconTile icon={icon} tone={tone} />}
      {leading}
      <View style={styles.text}>
        <AppText variant="subtitle">{title}</AppText>
        {Boolean(subtitle) && <AppText variant="caption">{subtitle}</AppText>}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} color="onSurfaceSubtle" />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, paddingVertical: 11, flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  text: { flex: 1 },
});
