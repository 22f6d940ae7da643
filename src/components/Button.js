import { ActivityIndicator } from 'react-native';
import { useTheme } from 'react-native-paper';

import { useIsTextLarge } from '../hooks/useIsTextLarge';
import { createThemedStyles } from '../styles/createThemedStyles';
import { radii, sizes, spacing } from '../styles/metrics';
import AppText from './AppText';
import GoldFill from './GoldFill';
import Icon from './Icon';
import Touchable from './Touchable';

const LABEL_COLORS = { primary: 'onGold', secondary: 'onSurface', danger: 'error', text: 'primary' };

/** `variant` is `primary`, `secondary`, `danger` or `text`. A busy button shows progress and ignores presses. */
export default function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  trailingIcon,
  isBusy = false,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[styles.button, styles[variant], style]}
      {...touchableProps}
    >
      {variant === 'primary' && <GoldFill borderRadius={radii.button} />}
      {isBusy && <ActivityIndicator color={colors[color]} aria-hidden />}
      {icon && !isBusy && !isTextLarge && <Icon name={icon} size={18} color={color} style={styles.icon} />}
      <AppText variant={variant === 'text' ? 'strong' : 'subtitle'} color={color} style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={color} style={styles.icon} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    maxWidth: '100%',
    minHeight: sizes.button,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.small,
    borderRadius: radii.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
  },
  secondary: { backgroundColor: colors.surfaceVariant, borderWidth: 1, borderColor: colors.outlineVariant },
  danger: { backgroundColor: colors.errorContainer },
  text: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, paddingHorizontal: 0 },
  label: { flexShrink: 1, textAlign: 'center', fontWeight: '700' },
  icon: { flexShrink: 0 },
}));
