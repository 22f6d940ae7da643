import { useDispatch, useStore } from 'react-redux';

import { getSavedItemId, itemRemoved, itemSaved, selectSavedItems } from '../store/savedItemsSlice';
import { useLocale } from './useLocale';
import { useServices } from './useServices';
import { useToast } from './useToast';

export function useSavedItemActions() {
  const { clock, haptics } = useServices();
  const { t } = useLocale();
  const store = useStore();
  const dispatch = useDispatch();
  const showToast = useToast();

  /** `title` is kept so that Saved can still name an item after an editor deletes it. */
  function saveItem({ refType, refId, title }) {
    const createdAt = new Date(clock.getTime()).toISOString();
    dispatch(itemSaved({ item: { id: getSavedItemId(refType, refId), refType, refId, title, createdAt } }));
    haptics.signalSuccess();
    showToast({ message: t('saved.added') });
  }

  function removeItem(index) {
    const item = selectSavedItems(store.getState())[index];
    dispatch(itemRemoved(item.id));
    showToast({
      message: t('saved.removed'),
      action: { label: t('common.undo'), onPress: () => dispatch(itemSaved({ item, index })) },
    });
  }

  return { saveItem, removeItem };
}
