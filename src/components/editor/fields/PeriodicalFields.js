import { useLocale } from '../../../hooks/useLocale';
import SectionLabel from '../../SectionLabel';
import LocalizedField from '../inputs/LocalizedField';
import SortOrderField from '../inputs/SortOrderField';

export default function PeriodicalFields() {
  const { t } = useLocale();
  return (
    <>
      <LocalizedField name="title" />
      <SectionLabel>{t('editor.sections.details')}</SectionLabel>
      <SortOrderField />
    </>
  );
}
