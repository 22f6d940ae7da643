import { useLocale } from '../../hooks/useLocale';
import JourneyNotice from './JourneyNotice';

/** Words the server's `reason` for giving no route or no itinerary. */
export default function NoRouteNotice({ reason, isTransit = false, action }) {
  const { t } = useLocale();
  const isUnknownAddress = reason === 'address_not_found';
  const title = t(isTransit ? 'journey.noRoute.transitTitle' : 'journey.noRoute.title');
  return (
    <JourneyNotice
      icon={isUnknownAddress ? 'search-outline' : 'trail-sign-outline'}
      tone="primary"
      title={isUnknownAddress ? t('journey.noRoute.addressTitle') : title}
      message={t([`journey.noRoute.${reason}`, 'journey.noRoute.unknown'])}
      action={action}
    />
  );
}
