import { View } from 'react-native';

import { createThemedStyles } from '../../../styles/createThemedStyles';
import { radii, spacing } from '../../../styles/metrics';
import AppText from '../../AppText';

/** The outlined box of a field, with its label above the value. The control inside carries the spoken label. */
export default function FieldFrame({ label, hasError, isFocused, trailing, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.frame, isFocused && styles.focused, hasError && styles.invalid]}>
      <View style={styles.content}>
        <AppText variant="caption" aria-hidden>
          {label}
        </AppText>
        {children}
      </View>
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    flexGrow: 1,
    minHeight: 58,
    paddingHorizontal: 14,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
  content: { flex: 1, paddingVertical: spacing.small },
}));
