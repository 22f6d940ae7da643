import { useState } from 'react';
import { useController } from 'react-hook-form';

import { useLocale } from '../../../hooks/useLocale';
import { parseNumberInput } from '../../../utils/editor/numbers';
import OutlinedInput from './OutlinedInput';

/** A required number from `min` to `max`. The caller shows its error, in a FieldGroup. */
export default function NumberInput({ name, min, max, isDecimal = false, revalidates, ...inputProps }) {
  const { t } = useLocale();
  // Text such as "22." cannot be derived from its number, so it is shown for as long as the two agree.
  const [typedText, setTypedText] = useState('');

  function validateNumber(number) {
    const isNumber = isDecimal ? Number.isFinite(number) : Number.isInteger(number);
    const messageKey = isDecimal ? 'editor.form.numberRange' : 'editor.form.integerRange';
    return (isNumber && number >= min && number <= max) || t(messageKey, { min, max });
  }

  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ name, rules: { validate: validateNumber, deps: revalidates } });

  function changeText(text) {
    setTypedText(text);
    onChange(parseNumberInput(text, isDecimal));
  }

  return (
    <OutlinedInput
      ref={ref}
      value={parseNumberInput(typedText, isDecimal) === value ? typedText : String(value ?? '')}
      onChangeText={changeText}
      inputMode={isDecimal ? 'decimal' : 'numeric'}
      hasError={fieldState.invalid}
      {...inputProps}
    />
  );
}
