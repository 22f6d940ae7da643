import Banner from '../components/Banner';
import ComingSoon from '../components/ComingSoon';
import ContentScreen from '../components/ContentScreen';
import ActiveNotices from '../components/notices/ActiveNotices';
import LineCard from '../components/shuttle/LineCard';
import ReminderChanges from '../components/shuttle/ReminderChanges';
import ServiceDaySummary from '../components/shuttle/ServiceDaySummary';
import TrainSuggestion from '../components/shuttle/TrainSuggestion';
import { useContent } from '../hooks/useContent';
import { useLocale } from '../hooks/useLocale';
import { SHUTTLE_CONTENT_TYPES } from '../store/shuttleSlice';
import { isUrgentNotice } from '../utils/notices';

export default function ShuttleScreen() {
  const { t } = useLocale();
  const lines = useContent('shuttle-lines');
  return (
    <ContentScreen title={t('shuttle.title')} contentTypes={SHUTTLE_CONTENT_TYPES}>
      <Banner icon="id-card-outline" title={t('shuttle.tenantsOnly')} message={t('shuttle.eligibility')} />
      <ActiveNotices filter={isUrgentNotice} />
      <ReminderChanges />
      {lines.length > 0 ? <ServiceDaySummary /> : <ComingSoon icon="bus-outline" />}
      {lines.map((line) => (
        <LineCard key={line.id} line={line} isPinnable={lines.length > 1} />
      ))}
      <TrainSuggestion />
      <ActiveNotices filter={(notice) => !isUrgentNotice(notice)} />
    </ContentScreen>
  );
}
