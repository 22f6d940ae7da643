import { useSelector } from 'react-redux';

import { useLocale } from '../../hooks/useLocale';
import { selectIsOnline } from '../../store/deviceSlice';
import Skeleton from '../Skeleton';
import JourneyNotice from './JourneyNotice';

const TOO_MANY_REQUESTS = 429;
const INTERNAL_SERVER_ERROR = 500;

function getMessageKey({ status }) {
  if (status === TOO_MANY_REQUESTS) {
    return 'journey.failure.busyMessage';
  }
  return status >= INTERNAL_SERVER_ERROR ? 'journey.failure.serverMessage' : 'journey.failure.message';
}

/** Stands for a useLatestResponse value that has no data. Offline, MapLayout gives the reason instead. */
export default function RequestStatus({ response: { error, retry } }) {
  const { t } = useLocale();
  const isOnline = useSelector(selectIsOnline);
  if (!isOnline) {
    return null;
  }
  if (!error) {
    return <Skeleton cardCount={2} cardHeight={72} />;
  }
  return (
    <JourneyNotice
      icon="alert-circle-outline"
      tone="error"
      title={t('journey.failure.title')}
      message={t(getMessageKey(error))}
      action={{ label: t('common.retry'), onPress: retry }}
    />
  );
}
