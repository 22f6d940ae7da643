import { useSelector } from 'react-redux';

import { useLocale } from '../hooks/useLocale';
import { useSavedItemActions } from '../hooks/useSavedItemActions';
import { getSavedItemId, selectSavedIndex } from '../store/savedItemsSlice';
import IconButton from './IconButton';

/** Toggles a route or transport point in Saved. `title` is its `{en, zh}` name. */
export default function SaveButton({ refType, refId, title }) {
  const { t, localize } = useLocale();
  const { saveItem, removeItem } = useSavedItemActions();
  const savedIndex = useSelector((state) => selectSavedIndex(state, getSavedItemId(refType, refId)));
  const isSaved = savedIndex >= 0;
  return (
    <IconButton
      icon={isSaved ? 'bookmark' : 'bookmark-outline'}
      color="primary"
      label={t(isSaved ? 'saved.remove' : 'saved.save', { name: localize(title) })}
      onPress={() => (isSaved ? removeItem(savedIndex) : saveItem({ refType, refId, title }))}
    />
  );
}
