import { useLocale } from '../hooks/useLocale';
import EmptyState from './EmptyState';

/** The state of a screen whose record is no longer published. */
export default function Unavailable({ icon }) {
  const { t } = useLocale();
  return (
    <EmptyState
      icon={icon}
      tone="neutral"
      title={t('common.unavailable')}
      message={t('common.askConcierge')}
    />
  );
}
