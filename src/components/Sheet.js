import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsScreenCovered } from '../hooks/useIsScreenCovered';
import { useLocale } from '../hooks/useLocale';
import { createThemedStyles } from '../styles/createThemedStyles';
import { layout } from '../styles/layout';
import { radii, spacing } from '../styles/metrics';
import AppText from './AppText';
import IconButton from './IconButton';

/**
 * A modal sheet, open while it is mounted. Its close button, the backdrop and Android's back button
 * call `onClose`. iOS presents one modal at a time, so close a sheet before opening the next.
 */
export default function Sheet({ title, onClose, footer, children }) {
  const { t } = useLocale();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  // A modal is above every screen, so it would hide one that a link or a notification opens.
  const isScreenCovered = useIsScreenCovered();
  return (
    <Modal
      visible={!isScreenCovered}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.backdrop, { paddingTop: insets.top + 24 }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View onAccessibilityEscape={onClose} style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          <View style={styles.header}>
            <AppText variant="headline" role="heading" maxFontSizeMultiplier={1.5} style={layout.fill}>
              {title}
            </AppText>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[layout.body, layout.column, footer && styles.aboveFooter]}
          >
            {children}
          </ScrollView>
          {footer && <View style={[layout.body, layout.column, styles.footer]}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  header: { ...layout.row, padding: spacing.gutter, paddingBottom: spacing.gap },
  aboveFooter: { paddingBottom: spacing.small },
  footer: { paddingTop: spacing.gap },
}));
