import { useSelector } from 'react-redux';

import { CONTENT_TYPES } from '../config/contentSchemas';
import { useLocale } from '../hooks/useLocale';
import { selectOldestFetchTime } from '../store/contentSlice';
import ComingSoon from './ComingSoon';
import EmptyState from './EmptyState';

/** The state of a screen whose record is not in the cache. Before the first fetch it may still exist. */
export default function Unavailable({ icon }) {
  const { t } = useLocale();
  const hasCache = useSelector((state) => selectOldestFetchTime(state, CONTENT_TYPES) !== null);
  if (!hasCache) {
    return <ComingSoon icon={icon} />;
  }
  return (
    <EmptyState
      icon={icon}
      tone="neutral"
      title={t('common.unavailable')}
      message={t('common.askConcierge')}
    />
  );
}
