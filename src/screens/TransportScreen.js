import { StyleSheet, View } from 'react-native';

import ComingSoon from '../components/ComingSoon';
import ContentScreen from '../components/ContentScreen';
import SegmentedControl from '../components/SegmentedControl';
import EmissionsCard from '../components/transport/EmissionsCard';
import TransportPointCard from '../components/transport/TransportPointCard';
import { TRANSPORT_ICONS } from '../config/icons';
import { TRANSPORT_POINT_MODES } from '../config/travel';
import { useContent } from '../hooks/useContent';
import { useLocale } from '../hooks/useLocale';
import { spacing } from '../styles/metrics';
import { listPointsOfMode } from '../utils/transportPoints';

const CONTENT_TYPES = ['transport-points'];

export default function TransportScreen({ navigation, route: { params } }) {
  const { t } = useLocale();
  const mode = TRANSPORT_POINT_MODES.includes(params?.mode) ? params.mode : TRANSPORT_POINT_MODES[0];
  const points = listPointsOfMode(useContent('transport-points'), mode);
  const options = TRANSPORT_POINT_MODES.map((value) => ({
    value,
    label: t(`transport.modes.${value}`),
    icon: TRANSPORT_ICONS[value],
  }));

  return (
    <ContentScreen
      title={t('transport.title')}
      contentTypes={CONTENT_TYPES}
      toolbar={
        <View style={styles.tabs}>
          <SegmentedControl
            isStacked
            label={t('transport.modeLabel')}
            options={options}
            value={mode}
            onChange={(value) => navigation.setParams({ mode: value })}
          />
        </View>
      }
    >
      {points.length === 0 && <ComingSoon icon={TRANSPORT_ICONS[mode]} />}
      {points.map((point) => (
        <TransportPointCard key={point.id} point={point} />
      ))}
      <EmissionsCard />
    </ContentScreen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.gutter, paddingBottom: 10 },
});
