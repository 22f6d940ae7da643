import { useState } from 'react';

import { useLocale } from '../../hooks/useLocale';
import Button from '../Button';
import ItineraryCard from './ItineraryCard';

const INITIAL_ITINERARY_COUNT = 4;

/** The itineraries, fastest first. The first is the one on the map. */
export default function ItineraryList({ itineraries, drivingRoute, onOpen }) {
  const { t } = useLocale();
  const [isShowingAll, setIsShowingAll] = useState(false);
  const shownItineraries = isShowingAll ? itineraries : itineraries.slice(0, INITIAL_ITINERARY_COUNT);
  const hiddenCount = itineraries.length - shownItineraries.length;
  return (
    <>
      {shownItineraries.map((itinerary, index) => (
        <ItineraryCard
          key={index}
          itinerary={itinerary}
          drivingRoute={drivingRoute}
          isHighlighted={index === 0}
          onPress={() => onOpen(itinerary)}
        />
      ))}
      {hiddenCount > 0 && (
        <Button
          variant="secondary"
          label={t('journey.transit.showMore', { count: hiddenCount })}
          onPress={() => setIsShowingAll(true)}
        />
      )}
    </>
  );
}
