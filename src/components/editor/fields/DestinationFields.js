import { DESTINATION_ICONS } from '../../../config/icons';
import { useLocale } from '../../../hooks/useLocale';
import SectionLabel from '../../SectionLabel';
import EnumField from '../inputs/EnumField';
import LevelField from '../inputs/LevelField';
import LocalizedField from '../inputs/LocalizedField';
import RouteField from '../inputs/RouteField';

const KINDS = ['observation', 'dining', 'lobby_zone', 'parking', 'facility'];

export default function DestinationFields() {
  const { t } = useLocale();
  return (
    <>
      <LocalizedField name="name" />
      <SectionLabel>{t('editor.sections.details')}</SectionLabel>
      <EnumField name="kind" values={KINDS} icons={DESTINATION_ICONS} />
      <LevelField />
      <RouteField />
    </>
  );
}
