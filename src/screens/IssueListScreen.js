import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import ComingSoon from '../components/ComingSoon';
import ContentScreen from '../components/ContentScreen';
import IssueCard from '../components/publications/IssueCard';
import Unavailable from '../components/Unavailable';
import { useLocale } from '../hooks/useLocale';
import { PUBLICATION_CONTENT_TYPES, usePeriodicals } from '../hooks/usePublications';
import { layout } from '../styles/layout';
import { spacing } from '../styles/metrics';

function renderEntry({ item }) {
  return (
    <View style={styles.item}>
      <IssueCard entry={item} />
    </View>
  );
}

export default function IssueListScreen({ route }) {
  const { t, localize } = useLocale();
  const periodical = usePeriodicals().find(({ id }) => id === route.params.periodicalId);
  const EmptyList = periodical ? ComingSoon : Unavailable;
  return (
    <ContentScreen
      title={periodical ? localize(periodical.title) : t('publications.title')}
      contentTypes={PUBLICATION_CONTENT_TYPES}
      renderList={(refreshControl) => (
        <FlashList
          data={periodical?.entries ?? []}
          keyExtractor={({ issue }) => issue.id}
          renderItem={renderEntry}
          ListEmptyComponent={<EmptyList icon="book-outline" />}
          refreshControl={refreshControl}
          contentContainerStyle={layout.body}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: spacing.gap },
});
