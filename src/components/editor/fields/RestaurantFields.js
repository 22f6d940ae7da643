import { MAX_TEXT_LENGTH } from '../../../config/editorLimits';
import { useLocale } from '../../../hooks/useLocale';
import SectionLabel from '../../SectionLabel';
import FileField from '../inputs/FileField';
import LevelField from '../inputs/LevelField';
import LocalizedField from '../inputs/LocalizedField';
import RouteField from '../inputs/RouteField';
import SortOrderField from '../inputs/SortOrderField';
import TextField from '../inputs/TextField';

export default function RestaurantFields() {
  const { t } = useLocale();
  return (
    <>
      <LocalizedField name="name" />
      <LocalizedField name="cuisine" />
      <LocalizedField name="hours" />
      <SectionLabel>{t('editor.sections.details')}</SectionLabel>
      <TextField
        name="phone"
        label={t('editor.fields.phone')}
        inputMode="tel"
        lengthLimit={MAX_TEXT_LENGTH.short}
      />
      <FileField name="photoUrl" />
      <SortOrderField />
      <SectionLabel>{t('editor.sections.directions')}</SectionLabel>
      <LevelField />
      <RouteField name="routeFromValetId" />
      <RouteField name="routeFromLobbyId" />
    </>
  );
}
