import { useState } from 'react';
import { useSelector } from 'react-redux';

import AppText from '../components/AppText';
import ComingSoon from '../components/ComingSoon';
import ContentScreen from '../components/ContentScreen';
import ListGroup from '../components/ListGroup';
import ListRow from '../components/ListRow';
import SearchField from '../components/search/SearchField';
import SearchResults from '../components/search/SearchResults';
import SectionLabel from '../components/SectionLabel';
import { useLocale } from '../hooks/useLocale';
import { SEARCHED_TYPES, selectSearchIndex } from '../store/searchSelectors';

const SHORTCUTS = [
  { screen: 'LobbyFinder', icon: 'keypad-outline', titleKey: 'routes.finder.title' },
  { screen: 'Dining', icon: 'restaurant-outline', titleKey: 'dining.title' },
  { screen: 'Shuttle', icon: 'bus-outline', titleKey: 'shuttle.title' },
  { screen: 'Transport', icon: 'train-outline', titleKey: 'transport.title' },
  { screen: 'Publications', icon: 'book-outline', titleKey: 'publications.title' },
];

function Shortcuts({ navigation }) {
  const { t } = useLocale();
  const hasContent = useSelector((state) => selectSearchIndex(state).length > 0);
  return (
    <>
      {hasContent ? (
        <AppText variant="caption">{t('search.hint')}</AppText>
      ) : (
        <ComingSoon icon="search-outline" />
      )}
      <SectionLabel>{t('search.browse')}</SectionLabel>
      <ListGroup>
        {SHORTCUTS.map(({ screen, icon, titleKey }) => (
          <ListRow key={screen} icon={icon} title={t(titleKey)} onPress={() => navigation.navigate(screen)} />
        ))}
      </ListGroup>
    </>
  );
}

export default function SearchScreen({ navigation }) {
  const { t } = useLocale();
  const [query, setQuery] = useState('');
  const renderResults = (refreshControl) => <SearchResults query={query} refreshControl={refreshControl} />;

  return (
    <ContentScreen
      title={t('search.title')}
      contentTypes={SEARCHED_TYPES}
      toolbar={<SearchField query={query} onChange={setQuery} />}
      renderList={query.trim() ? renderResults : undefined}
    >
      <Shortcuts navigation={navigation} />
    </ContentScreen>
  );
}
