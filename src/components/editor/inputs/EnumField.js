import { useLocale } from '../../../hooks/useLocale';
import ChoiceField from './ChoiceField';

/** A required choice among `values`, each with its entry in `icons`. */
export default function EnumField({ name, icons, values = Object.keys(icons) }) {
  const { t } = useLocale();
  const options = values.map((value) => ({
    value,
    icon: icons[value],
    title: t(`editor.choices.${name}.${value}`),
  }));
  return <ChoiceField name={name} options={options} />;
}
