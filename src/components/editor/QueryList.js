import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { useQueryRefreshControl } from '../../hooks/editor/useQueryRefreshControl';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/metrics';
import RowCard from '../RowCard';
import QueryResult from './QueryResult';

/** The `items` of an editorApi `query` as cards. `getRowProps(item)` returns the props of a RowCard. */
export default function QueryList({ query, items, getRowProps, header, emptyState, ...listProps }) {
  const refreshControl = useQueryRefreshControl(query);
  return (
    <FlashList
      data={items}
      keyExtractor={({ id }) => String(id)}
      renderItem={({ item }) => (
        <View style={styles.row}>
          <RowCard {...getRowProps(item)} />
        </View>
      )}
      ListHeaderComponent={
        <View style={layout.column}>
          <QueryResult query={query}>
            {() => (
              <>
                {header}
                {items.length === 0 && emptyState}
              </>
            )}
          </QueryResult>
          {/* The gap before this empty view separates the rows from a header only when there is one. */}
          <View />
        </View>
      }
      // The default would keep the previous first row in place and hide a row inserted above it.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      contentContainerStyle={layout.body}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: spacing.gap },
});
