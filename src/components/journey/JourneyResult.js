import { useLocale } from '../../hooks/useLocale';
import ItineraryList from './ItineraryList';
import NoRouteNotice from './NoRouteNotice';
import PlaceSuggestions from './PlaceSuggestions';
import RequestStatus from './RequestStatus';
import RouteDirections from './RouteDirections';

/** The server's answer for the chosen mode: directions, itineraries, or why there are none. */
export default function JourneyResult({ journey, form, onModeChange }) {
  const { t } = useLocale();
  const { mode, result, route, drivingRoute } = journey;
  const { itineraries, reason } = result.data ?? {};

  // A list of departures that could not be renewed is out of date; a route is not.
  if (!result.data || (result.error && !route)) {
    return <RequestStatus response={result} />;
  }
  if (route) {
    return <RouteDirections route={route} mode={mode} drivingRoute={drivingRoute} />;
  }
  if (itineraries?.length > 0) {
    return (
      <ItineraryList
        itineraries={itineraries}
        drivingRoute={drivingRoute}
        onOpen={journey.setOpenItinerary}
      />
    );
  }
  const isTransit = mode === 'transit';
  return (
    <>
      <NoRouteNotice
        reason={reason}
        isTransit={isTransit}
        action={
          !isTransit && { label: t('journey.noRoute.tryTransit'), onPress: () => onModeChange('transit') }
        }
      />
      {reason === 'address_not_found' && (
        <PlaceSuggestions
          query={form.place.address}
          heading={t('journey.search.didYouMean')}
          onSelect={form.choosePlace}
        />
      )}
    </>
  );
}
