import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useContent } from '../../hooks/useContent';
import { useLocale } from '../../hooks/useLocale';
import { selectSearchIndex } from '../../store/searchSelectors';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/metrics';
import { formatGuideName } from '../../utils/formatters';
import { findLevelGuide, parseLevel } from '../../utils/levels';
import { searchIndex } from '../../utils/textSearch';
import EmptyState from '../EmptyState';
import RowCard from '../RowCard';

const ResultRow = memo(function ResultRow({ entry }) {
  const locale = useLocale();
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      <RowCard
        icon={entry.icon}
        title={locale.localize(entry.name)}
        subtitle={entry.formatSubtitle(locale)}
        onPress={() => navigation.navigate(entry.screen, entry.params)}
      />
    </View>
  );
});

function LevelRow({ level }) {
  const locale = useLocale();
  const navigation = useNavigation();
  const guide = findLevelGuide(level, useContent('lobby-zones'), useContent('destinations'));
  return (
    <View style={styles.row}>
      <RowCard
        isHighlighted
        icon="business-outline"
        title={locale.t('common.level', { level })}
        subtitle={formatGuideName(guide, locale)}
        onPress={() => navigation.navigate('LobbyFinder', { level })}
      />
    </View>
  );
}

const renderResult = ({ item }) => <ResultRow entry={item} />;

export default function SearchResults({ query, refreshControl }) {
  const { t } = useLocale();
  const results = searchIndex(useSelector(selectSearchIndex), query);
  const level = parseLevel(query);
  const resultCount = results.length + (level ? 1 : 0);
  useAnnouncement(t('search.resultCount', { count: resultCount }));

  return (
    <FlashList
      data={results}
      renderItem={renderResult}
      keyExtractor={(entry) => entry.id}
      ListHeaderComponent={level && <LevelRow level={level} />}
      ListFooterComponent={
        resultCount === 0 ? (
          <EmptyState
            icon="search-outline"
            tone="neutral"
            title={t('search.noResults', { query: query.trim() })}
            message={t('search.hint')}
          />
        ) : null
      }
      // The best match must stay in view as the results change.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={layout.body}
      refreshControl={refreshControl}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.small },
});
