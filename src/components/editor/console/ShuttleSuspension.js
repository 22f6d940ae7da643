import { useState } from 'react';
import { useSelector } from 'react-redux';

import { useContent } from '../../../hooks/useContent';
import { useLocale } from '../../../hooks/useLocale';
import { selectNow } from '../../../store/deviceSlice';
import { listActiveNotices } from '../../../utils/notices';
import RowCard from '../../RowCard';
import ActiveSuspension from './ActiveSuspension';
import SuspensionSheet from './SuspensionSheet';

/** The suspensions that visitors see now, and the shortcut to announce one while any line still runs. */
export default function ShuttleSuspension() {
  const { t } = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  const suspensions = listActiveNotices(useContent('notices'), useSelector(selectNow)).filter(
    ({ suspendedLineIds }) => suspendedLineIds.length > 0,
  );
  const runningLineIds = useContent('shuttle-lines')
    .map(({ id }) => id)
    .filter((id) => !suspensions.some(({ suspendedLineIds }) => suspendedLineIds.includes(id)));

  return (
    <>
      {suspensions.map((notice) => (
        <ActiveSuspension key={notice.id} notice={notice} />
      ))}
      {runningLineIds.length > 0 && (
        <RowCard
          icon="thunderstorm-outline"
          tone="error"
          title={t('editor.suspension.title')}
          subtitle={t('editor.suspension.summary')}
          onPress={() => setIsOpen(true)}
        />
      )}
      {isOpen && <SuspensionSheet lineIds={runningLineIds} onClose={() => setIsOpen(false)} />}
    </>
  );
}
