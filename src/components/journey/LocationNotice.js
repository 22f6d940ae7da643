import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import { formatDistance } from '../../utils/journeyFormatters';
import JourneyNotice from './JourneyNotice';

/** Says why the position is not the start. `onUseApproximate`, when set, offers a coarse fix all the same. */
export default function LocationNotice({ location: { status, fix }, onUseApproximate }) {
  const { t } = useLocale();
  const services = useServices();
  const actions = {
    denied: { label: t('journey.location.openSettings'), onPress: () => services.location.openSettings() },
    approximate: onUseApproximate && {
      label: t('journey.location.useApproximate'),
      onPress: onUseApproximate,
    },
  };
  return (
    <JourneyNotice
      icon={status === 'locating' ? 'locate-outline' : 'navigate-outline'}
      title={t(`journey.location.${status}.title`)}
      message={t(`journey.location.${status}.message`, {
        distance: fix && formatDistance(fix.accuracyMeters, t),
      })}
      action={actions[status]}
    />
  );
}
