import { useLocale } from '../../../hooks/useLocale';
import SectionLabel from '../../SectionLabel';
import DateField from '../inputs/DateField';
import FileField from '../inputs/FileField';
import LocalizedField from '../inputs/LocalizedField';
import ReferenceField from '../inputs/ReferenceField';

export default function IssueFields() {
  const { t } = useLocale();
  return (
    <>
      <LocalizedField name="title" />
      <SectionLabel>{t('editor.sections.details')}</SectionLabel>
      <ReferenceField name="periodicalId" contentType="periodicals" />
      <DateField name="issueDate" />
      <SectionLabel>{t('editor.sections.files')}</SectionLabel>
      <FileField name="pdfUrl" kind="pdf" />
      <FileField name="coverUrl" isCompact />
    </>
  );
}
