import { useLocale } from '../../../hooks/useLocale';
import SectionLabel from '../../SectionLabel';
import EnumField from '../inputs/EnumField';
import InstantField from '../inputs/InstantField';
import LocalizedField from '../inputs/LocalizedField';
import ShuttleLinesField from '../inputs/ShuttleLinesField';

const SEVERITY_ICONS = {
  info: 'information-circle-outline',
  warning: 'alert-circle-outline',
  critical: 'warning-outline',
};

export default function NoticeFields() {
  const { t } = useLocale();
  return (
    <>
      <LocalizedField name="title" />
      <LocalizedField name="body" isLong />
      <SectionLabel>{t('editor.sections.details')}</SectionLabel>
      <EnumField name="severity" icons={SEVERITY_ICONS} />
      <InstantField
        name="startsAt"
        placeholder={t('editor.form.noStart')}
        defaultTime="00:00"
        revalidates="endsAt"
      />
      <InstantField
        name="endsAt"
        placeholder={t('editor.form.noEnd')}
        defaultTime="23:59"
        hint={t('editor.hints.hongKongTime')}
      />
      <SectionLabel>{t('editor.fields.suspendedLineIds')}</SectionLabel>
      <ShuttleLinesField name="suspendedLineIds" hint={t('editor.hints.suspendedLineIds')} />
    </>
  );
}
