import { useLocale } from '../../../hooks/useLocale';
import SectionLabel from '../../SectionLabel';
import CoordinateField from '../inputs/CoordinateField';
import FileField from '../inputs/FileField';
import LocalizedField from '../inputs/LocalizedField';

export default function BuildingFields() {
  const { t } = useLocale();
  return (
    <>
      <LocalizedField name="name" />
      <LocalizedField name="address" />
      <CoordinateField hint={t('editor.hints.towerPosition')} />
      <CoordinateField name="walkEntrance" hint={t('editor.hints.walkEntrance')} />
      <CoordinateField name="driveEntrance" hint={t('editor.hints.driveEntrance')} />
      <SectionLabel>{t('editor.sections.heroImages')}</SectionLabel>
      <FileField name="heroDayUrl" />
      <FileField name="heroNightUrl" hint={t('editor.hints.heroImages')} />
    </>
  );
}
