import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';
import { useSelector } from 'react-redux';

import { TRANSPORT_ICONS } from '../../config/icons';
import { useContentRecord } from '../../hooks/useContent';
import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import { selectOldestFetchTime } from '../../store/contentSlice';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/metrics';
import { joinDetails } from '../../utils/formatters';
import Card from '../Card';
import IconButton from '../IconButton';
import ListRow from '../ListRow';

function describeItem(item, record, hasCache, { t, localize }) {
  if (!record) {
    return {
      icon: 'alert-circle-outline',
      tone: 'neutral',
      title: localize(item.title),
      subtitle: t(hasCache ? 'common.unavailable' : 'common.noConnection'),
    };
  }
  if (item.refType === 'route') {
    const subtitle = joinDetails(
      localize(record.startLabel),
      t('routes.stepCount', { count: record.steps.length }),
    );
    return { icon: 'footsteps-outline', title: localize(record.title), subtitle };
  }
  return {
    icon: TRANSPORT_ICONS[record.mode],
    title: localize(record.name),
    subtitle: joinDetails(...record.lines.map(localize)),
  };
}

/** `onMove(offset)` moves the row by -1 or 1; `isReordering` shows buttons for it in place of delete. */
export default function SavedRow({ item, isFirst, isLast, isReordering, onMove, onRemove }) {
  const locale = useLocale();
  const { t } = locale;
  const { haptics } = useServices();
  const navigation = useNavigation();
  const startDrag = useReorderableDrag();
  const isDragged = useIsActive();
  const isTextLarge = useIsTextLarge();
  const isRoute = item.refType === 'route';
  const contentType = isRoute ? 'routes' : 'transport-points';
  const record = useContentRecord(contentType, item.refId);
  const hasCache = useSelector((state) => selectOldestFetchTime(state, [contentType]) !== null);
  const description = describeItem(item, record, hasCache, locale);
  const name = description.title;

  function openItem() {
    navigation.navigate(
      isRoute ? 'RouteDetail' : 'Map',
      isRoute ? { routeId: item.refId } : { pointId: item.refId },
    );
  }

  function handleLongPress() {
    haptics.signalSelection();
    startDrag();
  }

  return (
    <Card isHighlighted={isDragged} style={styles.card}>
      <ListRow
        {...description}
        hasChevron={false}
        onPress={openItem}
        onLongPress={handleLongPress}
        accessibilityActions={[
          !isFirst && { name: 'moveUp', label: t('common.moveUp') },
          !isLast && { name: 'moveDown', label: t('common.moveDown') },
        ].filter(Boolean)}
        onAccessibilityAction={({ nativeEvent }) => onMove(nativeEvent.actionName === 'moveUp' ? -1 : 1)}
        style={layout.fill}
      />
      {isReordering ? (
        <View style={[styles.moveButtons, isTextLarge && styles.stackedButtons]}>
          <IconButton
            icon="arrow-up"
            label={t('saved.moveUp', { name })}
            disabled={isFirst}
            onPress={() => onMove(-1)}
          />
          <IconButton
            icon="arrow-down"
            label={t('saved.moveDown', { name })}
            disabled={isLast}
            onPress={() => onMove(1)}
          />
        </View>
      ) : (
        <IconButton
          icon="trash-outline"
          color="onSurfaceVariant"
          label={t('saved.remove', { name })}
          onPress={onRemove}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    marginBottom: 10,
    paddingVertical: 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
  },
  moveButtons: { flexDirection: 'row', gap: 6 },
  stackedButtons: { flexDirection: 'column' },
});
