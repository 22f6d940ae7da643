import { HIGHEST_LEVEL, LOWEST_LEVEL } from '../../../config/tower';
import { useLocale } from '../../../hooks/useLocale';
import SectionLabel from '../../SectionLabel';
import FieldGroup from './FieldGroup';
import NumberInput from './NumberInput';
import WrappingColumns from './WrappingColumns';

const NAMES = ['levelFrom', 'levelTo'];

export default function LevelRangeField() {
  const { t } = useLocale();
  return (
    <>
      <SectionLabel>{t('editor.sections.levels')}</SectionLabel>
      <FieldGroup names={NAMES}>
        <WrappingColumns minWidth={60}>
          {NAMES.map((name) => (
            <NumberInput
              key={name}
              name={name}
              label={t(`editor.form.${name}`)}
              spokenLabel={t(`editor.fields.${name}`)}
              min={LOWEST_LEVEL}
              max={HIGHEST_LEVEL}
              revalidates={NAMES}
            />
          ))}
        </WrappingColumns>
      </FieldGroup>
    </>
  );
}
