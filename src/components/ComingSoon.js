import { useLocale } from '../hooks/useLocale';
import EmptyState from './EmptyState';

/** The state of a list that has no published record. */
export default function ComingSoon({ icon }) {
  const { t } = useLocale();
  return <EmptyState icon={icon} title={t('common.comingSoon')} message={t('common.pullToCheck')} />;
}
