import { useLocale } from '../../../hooks/useLocale';
import ChoiceField from './ChoiceField';

/** A required choice among the keys of `icons`. */
export default function EnumField({ name, icons }) {
  const { t } = useLocale();
  const options = Object.entries(icons).map(([value, icon]) => ({
    value,
    icon,
    title: t(`editor.choices.${name}.${value}`),
  }));
  return <ChoiceField name={name} options={options} />;
}
