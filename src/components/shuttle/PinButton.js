import { useDispatch, useSelector } from 'react-redux';

import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import { linePinned, selectPinnedLineId } from '../../store/shuttleSlice';
import Button from '../Button';

/** Toggles whether Home shows this line instead of the one that leaves first. */
export default function PinButton({ line }) {
  const { t, localize } = useLocale();
  const { haptics } = useServices();
  const dispatch = useDispatch();
  const isPinned = useSelector((state) => selectPinnedLineId(state) === line.id);

  function togglePin() {
    haptics.signalSelection();
    dispatch(linePinned(isPinned ? null : line.id));
  }

  return (
    <Button
      variant="text"
      icon={isPinned ? 'star' : 'star-outline'}
      label={t(isPinned ? 'shuttle.pinned' : 'shuttle.pin')}
      aria-label={t(isPinned ? 'shuttle.pinnedLine' : 'shuttle.pinLine', { line: localize(line.name) })}
      onPress={togglePin}
    />
  );
}
