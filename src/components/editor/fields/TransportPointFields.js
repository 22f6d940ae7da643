import { MAX_WALK_MINUTES } from '../../../config/editorLimits';
import { TRANSPORT_ICONS } from '../../../config/icons';
import { useLocale } from '../../../hooks/useLocale';
import SectionLabel from '../../SectionLabel';
import CoordinateField from '../inputs/CoordinateField';
import EnumField from '../inputs/EnumField';
import LocalizedField from '../inputs/LocalizedField';
import NumberField from '../inputs/NumberField';
import TransportLinesField from '../inputs/TransportLinesField';

export default function TransportPointFields() {
  const { t } = useLocale();
  return (
    <>
      <LocalizedField name="name" />
      <SectionLabel>{t('editor.sections.details')}</SectionLabel>
      <EnumField name="mode" icons={TRANSPORT_ICONS} />
      <NumberField name="walkMinutes" min={0} max={MAX_WALK_MINUTES} />
      <CoordinateField />
      <TransportLinesField />
    </>
  );
}
