import { Fragment } from 'react';

import { TRANSPORT_POINT_MODES } from '../../config/travel';
import { useContent } from '../../hooks/useContent';
import { useLocale } from '../../hooks/useLocale';
import { listPointsOfMode } from '../../utils/transportPoints';
import AppText from '../AppText';
import SectionLabel from '../SectionLabel';
import TransportPointCard from './TransportPointCard';

/** The stored transport points under a heading for each mode. */
export default function NearbyTransport() {
  const { t } = useLocale();
  const points = useContent('transport-points');
  const groups = TRANSPORT_POINT_MODES.map((mode) => ({ mode, points: listPointsOfMode(points, mode) }));
  return (
    <>
      <AppText variant="headline" role="heading">
        {t('transport.nearTower')}
      </AppText>
      {points.length === 0 && <AppText variant="caption">{t('common.comingSoon')}</AppText>}
      {groups.map((group) => (
        <Fragment key={group.mode}>
          {group.points.length > 0 && <SectionLabel>{t(`transport.modes.${group.mode}`)}</SectionLabel>}
          {group.points.map((point) => (
            <TransportPointCard key={point.id} point={point} />
          ))}
        </Fragment>
      ))}
    </>
  );
}
