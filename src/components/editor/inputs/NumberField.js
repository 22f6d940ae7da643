import { useLocale } from '../../../hooks/useLocale';
import FieldGroup from './FieldGroup';
import NumberInput from './NumberInput';

export default function NumberField({ name, hint, ...inputProps }) {
  const { t } = useLocale();
  return (
    <FieldGroup names={[name]} hint={hint}>
      <NumberInput name={name} label={t(`editor.fields.${name}`)} {...inputProps} />
    </FieldGroup>
  );
}
