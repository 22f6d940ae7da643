import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLocale } from '../../hooks/useLocale';
import { usePlaceSuggestions } from '../../hooks/usePlaceSuggestions';
import { joinDetails } from '../../utils/formatters';
import EmptyState from '../EmptyState';
import ListGroup from '../ListGroup';
import ListRow from '../ListRow';
import SectionLabel from '../SectionLabel';
import RequestStatus from './RequestStatus';

/** Lists the places that match `query`. With a `heading` it is an aside, and shows only when there are some. */
export default function PlaceSuggestions({ query, heading, onSelect }) {
  const { t, localize, language } = useLocale();
  const response = usePlaceSuggestions(query);
  const places = response.error ? undefined : response.data;
  useAnnouncement(places && t('journey.search.resultCount', { count: places.length }));

  if (heading && !places?.length) {
    return null;
  }
  if (!places) {
    return <RequestStatus response={response} />;
  }
  if (places.length === 0) {
    return (
      <EmptyState
        icon="search-outline"
        tone="neutral"
        title={t('journey.search.noMatch')}
        message={t('journey.search.noMatchHint')}
      />
    );
  }
  return (
    <>
      {heading && <SectionLabel>{heading}</SectionLabel>}
      <ListGroup>
        {places.map((place, index) => {
          const name = localize(place.name);
          // The user may have typed the name in the other language.
          const otherName = place.name[language === 'en' ? 'zh' : 'en'];
          return (
            <ListRow
              key={index}
              icon="location-outline"
              title={name}
              subtitle={joinDetails(localize(place.district), otherName !== name && otherName)}
              hasChevron={false}
              onPress={() => onSelect(place)}
            />
          );
        })}
      </ListGroup>
    </>
  );
}
