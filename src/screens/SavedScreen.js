import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';
import { useDispatch, useSelector } from 'react-redux';

import AppText from '../components/AppText';
import Button from '../components/Button';
import ContentScreen from '../components/ContentScreen';
import EmptyState from '../components/EmptyState';
import SavedRow from '../components/saved/SavedRow';
import { useLocale } from '../hooks/useLocale';
import { useSavedItemActions } from '../hooks/useSavedItemActions';
import { itemMoved, selectSavedItems } from '../store/savedItemsSlice';
import { layout } from '../styles/layout';

const CONTENT_TYPES = ['routes', 'transport-points'];

/** Just past a row's 500 ms long press. An immediate pan would block Android's pull to refresh. */
const DRAG_ACTIVATION_DELAY_MS = 520;

export default function SavedScreen({ navigation }) {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const items = useSelector(selectSavedItems);
  const { removeItem } = useSavedItemActions();
  const [isReordering, setIsReordering] = useState(false);
  const [dragGesture] = useState(() => Gesture.Pan().activateAfterLongPress(DRAG_ACTIVATION_DELAY_MS));
  const canReorder = items.length > 1;

  function moveItem({ from, to }) {
    dispatch(itemMoved({ from, to }));
    AccessibilityInfo.announceForAccessibility(t('saved.moved', { position: to + 1, total: items.length }));
  }

  const renderRow = ({ item, index }) => (
    <SavedRow
      item={item}
      isFirst={index === 0}
      isLast={index === items.length - 1}
      isReordering={canReorder && isReordering}
      onMove={(offset) => moveItem({ from: index, to: index + offset })}
      onRemove={() => removeItem(index)}
    />
  );

  const renderList = (refreshControl) => (
    <ReorderableList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={renderRow}
      onReorder={moveItem}
      panGesture={dragGesture}
      shouldUpdateActiveItem
      ListFooterComponent={canReorder ? <AppText variant="caption">{t('saved.reorderHint')}</AppText> : null}
      contentContainerStyle={layout.body}
      refreshControl={refreshControl}
    />
  );

  return (
    <ContentScreen
      title={t('saved.title')}
      contentTypes={CONTENT_TYPES}
      actions={
        canReorder && (
          <Button
            variant="text"
            label={t(isReordering ? 'common.done' : 'saved.reorder')}
            onPress={() => setIsReordering(!isReordering)}
          />
        )
      }
      renderList={items.length > 0 ? renderList : undefined}
    >
      <EmptyState
        icon="bookmark-outline"
        title={t('saved.emptyTitle')}
        message={t('saved.emptyMessage')}
        action={{ label: t('saved.browseRoutes'), onPress: () => navigation.navigate('RouteList') }}
      />
    </ContentScreen>
  );
}
