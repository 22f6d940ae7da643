import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useLocale } from '../../hooks/useLocale';
import AppText from '../AppText';
import ListGroup from '../ListGroup';
import ListRow from '../ListRow';
import PlaceSuggestions from './PlaceSuggestions';

/** What the sheet shows while the user types. Android's back button cancels the search. */
export default function PlaceSearch({ form, location }) {
  const { t } = useLocale();
  const query = form.draft.trim();
  useHardwareBack(form.stopTyping);

  return (
    <>
      {query ? (
        <PlaceSuggestions query={query} onSelect={form.choosePlace} />
      ) : (
        <AppText variant="caption">{t('journey.search.hint')}</AppText>
      )}
      {location.fix && (
        <ListGroup>
          <ListRow
            icon="navigate"
            tone="info"
            title={t(`journey.location.${location.status === 'precise' ? 'useCurrent' : 'useApproximate'}`)}
            onPress={form.chooseDeviceLocation}
          />
        </ListGroup>
      )}
    </>
  );
}
