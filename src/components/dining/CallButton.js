import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { createPhoneUrl } from '../../utils/phoneNumbers';
import IconButton from '../IconButton';

export default function CallButton({ restaurant: { name, phone }, style }) {
  const { t, localize } = useLocale();
  const { links } = useServices();
  const showToast = useToast();

  function startCall() {
    links
      .openUrl(createPhoneUrl(phone))
      .catch(() => showToast({ message: t('dining.cannotCall', { phone }) }));
  }

  return (
    <IconButton
      icon="call-outline"
      color="primary"
      label={t('dining.call', { name: localize(name) })}
      onPress={startCall}
      style={style}
    />
  );
}
