import { StyleSheet, View } from 'react-native';

import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useLocale } from '../../hooks/useLocale';
import { layout } from '../../styles/layout';
import { describeItinerary } from '../../utils/itineraryFormatters';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';
import ItineraryTimeline from './ItineraryTimeline';
import SavingBadge from './SavingBadge';
import TripSummary from './TripSummary';

export default function ItineraryDetail({ itinerary, ends, drivingRoute, onClose }) {
  const { t } = useLocale();
  useHardwareBack(onClose);
  return (
    <>
      <View style={[layout.wrappingRow, styles.header]}>
        <Button
          variant="text"
          icon="chevron-back"
          label={t('journey.transit.allOptions')}
          onPress={onClose}
        />
        <AppText variant="caption">{t('journey.transit.scheduled')}</AppText>
      </View>
      <TripSummary durationSeconds={itinerary.durationSeconds} caption={describeItinerary(itinerary, t)}>
        <SavingBadge legs={itinerary.legs} drivingRoute={drivingRoute} />
      </TripSummary>
      <Card>
        <ItineraryTimeline legs={itinerary.legs} ends={ends} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'space-between', rowGap: 0, marginBottom: -8 },
});
