import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';

import { useContentRecord } from '../../hooks/useContent';
import { useLocale } from '../../hooks/useLocale';
import { selectIsContentLoading } from '../../store/contentSlice';
import { selectNow } from '../../store/deviceSlice';
import { selectPinnedLineId, selectShuttleContent, SHUTTLE_CONTENT_TYPES } from '../../store/shuttleSlice';
import { layout } from '../../styles/layout';
import { describeInactiveLine } from '../../utils/departureText';
import { joinDetails } from '../../utils/formatters';
import { getFeaturedStatus } from '../../utils/lineStatus';
import { isDeviceOnHongKongTime } from '../../utils/serviceDays';
import AppText from '../AppText';
import Card from '../Card';
import Icon from '../Icon';
import Skeleton from '../Skeleton';
import NextDeparture from './NextDeparture';

const CARD_HEIGHT = 110;

const selectFeaturedStatus = (state) =>
  getFeaturedStatus(
    { ...selectShuttleContent(state), pinnedLineId: selectPinnedLineId(state) },
    selectNow(state),
  );

function StatusMessage({ title, detail, color }) {
  return (
    <View style={styles.message}>
      <AppText variant="headline" color={color} maxFontSizeMultiplier={1.6}>
        {title}
      </AppText>
      {detail && (
        <AppText variant="strong" color="primary">
          {detail}
        </AppText>
      )}
    </View>
  );
}

function FeaturedLine({ status }) {
  const { t, localize } = useLocale();
  const line = useContentRecord('shuttle-lines', status.lineId);
  return (
    <>
      {status.kind === 'running' ? (
        <NextDeparture departure={status.nextDeparture} />
      ) : (
        <StatusMessage
          {...describeInactiveLine(status, t)}
          color={status.kind === 'suspended' ? 'error' : 'onSurface'}
        />
      )}
      <AppText variant="caption">
        {joinDetails(
          t('shuttle.to', { stop: localize(line.toStop) }),
          t('shuttle.tenantsOnly'),
          !isDeviceOnHongKongTime(status.dayStart) && t('shuttle.hongKongTime'),
        )}
      </AppText>
    </>
  );
}

export default function NextShuttleCard() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const isLoading = useSelector((state) => selectIsContentLoading(state, SHUTTLE_CONTENT_TYPES));
  const status = useSelector(selectFeaturedStatus, shallowEqual);

  if (isLoading) {
    return <Skeleton cardCount={1} cardHeight={CARD_HEIGHT} />;
  }
  return (
    <Card isHighlighted onPress={() => navigation.navigate('Shuttle')} style={styles.card}>
      <View style={layout.fill}>
        <AppText variant="label">{t('shuttle.nextShuttle')}</AppText>
        {status ? (
          <FeaturedLine status={status} />
        ) : (
          <>
            <StatusMessage title={t('shuttle.noTimetable')} />
            <AppText variant="caption">{t('shuttle.tenantsOnly')}</AppText>
          </>
        )}
      </View>
      <Icon name="chevron-forward" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { ...layout.row, minHeight: CARD_HEIGHT },
  message: { paddingVertical: 3 },
});
