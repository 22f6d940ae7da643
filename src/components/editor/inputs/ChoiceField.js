import { useState } from 'react';
import { useController } from 'react-hook-form';

import { useLocale } from '../../../hooks/useLocale';
import ListGroup from '../../ListGroup';
import EditorSheet from '../EditorSheet';
import FieldGroup from './FieldGroup';
import OptionRow from './OptionRow';
import PickerButton from './PickerButton';

/** One of `options`, each `{value, title, subtitle?, icon?}`. `sheetHeader` shows above them. */
export default function ChoiceField({ name, options, isOptional = false, placeholder, hint, sheetHeader }) {
  const { t } = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  const { field, fieldState } = useController({
    name,
    rules: { required: !isOptional && t('editor.form.chooseOne') },
  });
  const label = t(`editor.fields.${name}`);

  function selectValue(value) {
    setIsOpen(false);
    field.onChange(value);
  }

  return (
    <FieldGroup names={[name]} hint={hint}>
      <PickerButton
        label={label}
        valueText={field.value && options.find(({ value }) => value === field.value)?.title}
        placeholder={placeholder ?? t(isOptional ? 'editor.form.none' : 'editor.form.choose')}
        hasError={fieldState.invalid}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <EditorSheet title={label} onClose={() => setIsOpen(false)}>
          {sheetHeader}
          {options.length > 0 && (
            <ListGroup>
              {options.map(({ value, ...rowProps }) => (
                <OptionRow
                  key={value}
                  isSelected={value === field.value}
                  onPress={() => selectValue(value)}
                  {...rowProps}
                />
              ))}
            </ListGroup>
          )}
        </EditorSheet>
      )}
    </FieldGroup>
  );
}
