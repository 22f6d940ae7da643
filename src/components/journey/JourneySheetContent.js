import ItineraryDetail from './ItineraryDetail';
import JourneyPlanner from './JourneyPlanner';
import NextStepCard from './NextStepCard';
import PlaceSearch from './PlaceSearch';
import RouteDirections from './RouteDirections';
import TripCard from './TripCard';

/** Orders the sheet for what the user is doing: typing, planning, following a route or reading an itinerary. */
export default function JourneySheetContent({ form, journey, location, resolvedPlace, indoorTarget }) {
  const { mode, route, progress, drivingRoute, openItinerary } = journey;
  const isTyping = form.draft !== null;
  const isGuiding = journey.isGuiding && !isTyping;

  if (openItinerary) {
    return (
      <ItineraryDetail
        itinerary={openItinerary}
        ends={journey.ends}
        drivingRoute={drivingRoute}
        onClose={() => journey.setOpenItinerary(null)}
      />
    );
  }
  return (
    <>
      {isGuiding && <NextStepCard journey={journey} />}
      {isGuiding && !progress.hasArrived && <RouteDirections route={route} mode={mode} progress={progress} />}
      <TripCard form={form} resolvedPlace={resolvedPlace} indoorTarget={indoorTarget} />
      {isTyping ? (
        <PlaceSearch form={form} location={location} />
      ) : (
        <JourneyPlanner form={form} journey={journey} location={location} />
      )}
    </>
  );
}
