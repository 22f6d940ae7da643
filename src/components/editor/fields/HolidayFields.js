import { useLocale } from '../../../hooks/useLocale';
import SectionLabel from '../../SectionLabel';
import DateField from '../inputs/DateField';
import LocalizedField from '../inputs/LocalizedField';

export default function HolidayFields() {
  const { t } = useLocale();
  return (
    <>
      <LocalizedField name="name" />
      <SectionLabel>{t('editor.sections.details')}</SectionLabel>
      <DateField name="date" hint={t('editor.types.holidays.purpose')} />
    </>
  );
}
