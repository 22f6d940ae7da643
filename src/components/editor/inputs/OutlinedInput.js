import { useImperativeHandle, useRef, useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import AppTextInput from '../../AppTextInput';
import FieldFrame from './FieldFrame';

/**
 * A text input in a FieldFrame. A press anywhere in the frame focuses it.
 * A multiline input grows with its text, unless `hasMaxHeight`.
 */
export default function OutlinedInput({
  ref,
  label,
  spokenLabel = label,
  hasError,
  hasMaxHeight = false,
  trailing,
  onFocusChange,
  ...inputProps
}) {
  const inputRef = useRef(null);
  const [isFocused, setIsFocused] = useState(false);
  const focus = () => inputRef.current.focus();
  useImperativeHandle(ref, () => ({ focus }), []);

  function changeFocus(hasFocus) {
    setIsFocused(hasFocus);
    onFocusChange?.(hasFocus);
  }

  return (
    <Pressable accessible={false} tabIndex={-1} onPress={focus} style={styles.container}>
      <FieldFrame label={label} hasError={hasError} isFocused={isFocused} trailing={trailing}>
        <AppTextInput
          ref={inputRef}
          aria-label={spokenLabel}
          onFocus={() => changeFocus(true)}
          onBlur={() => changeFocus(false)}
          // iOS scrolls the form to the caret only if the input does not scroll itself.
          scrollEnabled={inputProps.multiline && hasMaxHeight}
          style={[
            inputProps.multiline ? styles.multiline : styles.singleLine,
            hasMaxHeight && styles.limited,
          ]}
          {...inputProps}
        />
      </FieldFrame>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  singleLine: { minHeight: 24 },
  multiline: { minHeight: 62, paddingTop: 2, textAlignVertical: 'top' },
  limited: { maxHeight: 200 },
});
