import moment from 'moment';
import { useEffect, useState } from 'react';

import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useLocale } from '../../../hooks/useLocale';
import { useServices } from '../../../hooks/useServices';
import AppText from '../../AppText';
import Banner from '../../Banner';

const TICK_MS = 1000;

/** The lock message with the time left until `lockedUntil`, in epoch milliseconds. */
export default function LockCountdown({ lockedUntil }) {
  const { t } = useLocale();
  const { clock } = useServices();
  const [now, setNow] = useState(clock.getTime);
  const remainingSeconds = Math.ceil((lockedUntil - now) / TICK_MS);
  const isLocked = remainingSeconds > 0;
  const title = t(isLocked ? 'editor.session.locked' : 'editor.session.unlocked');
  useAnnouncement(title);

  useEffect(() => {
    if (!isLocked) {
      return undefined;
    }
    const timer = setInterval(() => setNow(clock.getTime()), TICK_MS);
    return () => clearInterval(timer);
  }, [clock, isLocked]);

  if (!isLocked) {
    return <Banner icon="lock-open-outline" tone="success" title={title} />;
  }
  return (
    <Banner icon="lock-closed-outline" tone="error" title={title}>
      <AppText
        variant="caption"
        isTabular
        aria-label={t('editor.session.timeLeftSpoken', { count: Math.ceil(remainingSeconds / 60) })}
      >
        {t('editor.session.timeLeft', { time: moment.utc(remainingSeconds * TICK_MS).format('m:ss') })}
      </AppText>
    </Banner>
  );
}
