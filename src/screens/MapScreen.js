import ContentScreen from '../components/ContentScreen';
import PointWalk from '../components/transport/PointWalk';
import Unavailable from '../components/Unavailable';
import { useContentRecord } from '../hooks/useContent';
import { useLocale } from '../hooks/useLocale';

const CONTENT_TYPES = ['transport-points'];

export default function MapScreen({ route: { params } }) {
  const { t } = useLocale();
  const point = useContentRecord('transport-points', params.pointId);
  if (point) {
    return <PointWalk point={point} />;
  }
  return (
    <ContentScreen title={t('transport.map')} contentTypes={CONTENT_TYPES}>
      <Unavailable icon="location-outline" />
    </ContentScreen>
  );
}
