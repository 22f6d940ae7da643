import { MAX_TEXT_LENGTH } from '../../../config/editorLimits';
import { useLocale } from '../../../hooks/useLocale';
import SectionLabel from '../../SectionLabel';
import LevelRangeField from '../inputs/LevelRangeField';
import LocalizedField from '../inputs/LocalizedField';
import RouteField from '../inputs/RouteField';
import TextField from '../inputs/TextField';

export default function LobbyZoneFields() {
  const { t } = useLocale();
  return (
    <>
      <LocalizedField name="name" />
      <LevelRangeField />
      <SectionLabel>{t('editor.sections.directions')}</SectionLabel>
      <TextField name="liftBank" label={t('editor.fields.liftBank')} lengthLimit={MAX_TEXT_LENGTH.short} />
      <RouteField />
    </>
  );
}
