import { useEffect, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { ToastContext } from '../hooks/useToast';
import { createThemedStyles } from '../styles/createThemedStyles';
import { radii, sizes, spacing } from '../styles/metrics';
import AppText from './AppText';
import Touchable from './Touchable';

const MESSAGE_DURATION_MS = 3500;
const ACTION_DURATION_MS = 10_000;

/** Clears a screen's footer button or the tab bar. */
const BOTTOM_OFFSET = sizes.button + 2 * spacing.gap + 4;

export default function ToastProvider({ children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState(null);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timer = setTimeout(() => setToast(null), toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  function runAction() {
    setToast(null);
    toast.action.onPress();
  }

  return (
    <ToastContext value={setToast}>
      {children}
      {/* Always mounted, because it cannot measure a keyboard that opened before it. */}
      <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.overlay]}>
        {toast && (
          <View
            style={[
              styles.toast,
              !toast.action && styles.passive,
              { marginBottom: insets.bottom + BOTTOM_OFFSET },
            ]}
          >
            <AppText color="inverseOnSurface" style={styles.message}>
              {toast.message}
            </AppText>
            {toast.action && (
              <Touchable onPress={runAction} style={styles.action}>
                <AppText variant="strong" color="inversePrimary">
                  {toast.action.label}
                </AppText>
              </Touchable>
            )}
          </View>
        )}
      </KeyboardAvoidingView>
    </ToastContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: { justifyContent: 'flex-end', pointerEvents: 'box-none' },
  toast: {
    marginHorizontal: spacing.gutter,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.inverseSurface,
    boxShadow: `0 6px 20px ${colors.shadow}`,
    flexDirection: 'row',
    alignItems: 'center',
  },
  passive: { pointerEvents: 'none' },
  message: { flex: 1, padding: spacing.card },
  action: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.card, justifyContent: 'center' },
}));
