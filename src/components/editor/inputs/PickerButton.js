import { Keyboard, StyleSheet } from 'react-native';

import AppText from '../../AppText';
import Icon from '../../Icon';
import Touchable from '../../Touchable';
import FieldFrame from './FieldFrame';

/** A FieldFrame that shows `valueText`, or `placeholder` without one, and opens a picker. */
export default function PickerButton({
  label,
  spokenLabel = label,
  valueText,
  placeholder,
  icon = 'chevron-down',
  hasError,
  onPress,
}) {
  const text = valueText || placeholder;

  function handlePress() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Touchable aria-label={`${spokenLabel}: ${text}`} onPress={handlePress} style={styles.button}>
      <FieldFrame
        label={label}
        hasError={hasError}
        trailing={<Icon name={icon} size={18} color="onSurfaceVariant" />}
      >
        <AppText variant="subtitle" color={valueText ? 'onSurface' : 'onSurfaceSubtle'} style={styles.value}>
          {text}
        </AppText>
      </FieldFrame>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
  value: { paddingVertical: 1, fontWeight: '500' },
});
