import { useImperativeHandle, useRef, useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import AppTextInput from '../../AppTextInput';
import FieldFrame from './FieldFrame';

/** A text input in a FieldFrame. A press anywhere in the frame focuses it. */
export default function OutlinedInput({
  ref,
  label,
  spokenLabel = label,
  hasError,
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
          style={inputProps.multiline ? styles.multiline : styles.singleLine}
          {...inputProps}
        />
      </FieldFrame>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  singleLine: { minHeight: 24 },
  multiline: { minHeight: 62, maxHeight: 200, paddingTop: 2, textAlignVertical: 'top' },
});
