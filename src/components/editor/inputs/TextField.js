import { useController } from 'react-hook-form';

import { MAX_TEXT_LENGTH } from '../../../config/editorLimits';
import { useLocale } from '../../../hooks/useLocale';
import FieldGroup from './FieldGroup';
import OutlinedInput from './OutlinedInput';

/** A string field. `validate(text)` returns true or a message, and runs only on text that is not blank. */
export default function TextField({
  name,
  isOptional = false,
  lengthLimit = MAX_TEXT_LENGTH.standard,
  validate = () => true,
  hint,
  ...inputProps
}) {
  const { t } = useLocale();

  function validateText(text) {
    if (!text?.trim()) {
      return isOptional || t('editor.errors.required');
    }
    // The input's own maxLength would cut pasted text without a word.
    return [...text].length > lengthLimit ? t('editor.form.tooLong', { lengthLimit }) : validate(text);
  }

  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ name, rules: { validate: validateText } });
  return (
    <FieldGroup names={[name]} hint={hint}>
      <OutlinedInput
        ref={ref}
        value={value ?? ''}
        onChangeText={onChange}
        hasError={fieldState.invalid}
        {...inputProps}
      />
    </FieldGroup>
  );
}
