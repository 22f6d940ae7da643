import { useController } from 'react-hook-form';

import { useLocale } from '../../../hooks/useLocale';
import DateButton from './DateButton';
import FieldGroup from './FieldGroup';

/** A required calendar date. It stays a YYYY-MM-DD string, so the phone's time zone cannot shift it. */
export default function DateField({ name, hint }) {
  const { t } = useLocale();
  const { field, fieldState } = useController({ name, rules: { required: t('editor.form.chooseDate') } });
  return (
    <FieldGroup names={[name]} hint={hint}>
      <DateButton
        mode="date"
        label={t(`editor.fields.${name}`)}
        placeholder={t('editor.form.choose')}
        value={field.value}
        onChange={field.onChange}
        hasError={fieldState.invalid}
      />
    </FieldGroup>
  );
}
