import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { sizes } from '../../../styles/metrics';
import IconButton from '../../IconButton';

/** A large IconButton that a spinner replaces while `isBusy`. */
export default function BusyIconButton({ isBusy, ...buttonProps }) {
  const { colors } = useTheme();
  return isBusy ? (
    <ActivityIndicator color={colors.primary} aria-label={buttonProps.label} style={styles.spinner} />
  ) : (
    <IconButton isLarge {...buttonProps} />
  );
}

const styles = StyleSheet.create({
  spinner: { width: sizes.button, height: sizes.button },
});
