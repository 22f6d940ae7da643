import { StyleSheet, View } from 'react-native';

import { useBuilding } from '../../hooks/useContent';
import { useLocale } from '../../hooks/useLocale';
import { layout } from '../../styles/layout';
import { sizes, spacing } from '../../styles/metrics';
import AppText from '../AppText';
import Badge from '../Badge';
import Card from '../Card';
import Divider from '../Divider';
import Icon from '../Icon';
import IconButton from '../IconButton';
import PlaceField from './PlaceField';

/** The two ends of the trip. `form` is the value of useTripForm; `resolvedPlace` is what an address meant. */
export default function TripCard({ form, resolvedPlace, indoorTarget }) {
  const { t } = useLocale();
  const placeField = <PlaceField form={form} resolvedPlace={resolvedPlace} />;
  const towerName = <TowerName indoorTarget={indoorTarget} />;
  return (
    <Card isHighlighted={!form.place || form.draft !== null} style={styles.card}>
      <View style={layout.fill}>
        <View style={layout.row}>
          <Icon name="navigate-circle" color="info" />
          {form.isFromTower ? towerName : placeField}
        </View>
        <View style={styles.divider}>
          <Divider />
        </View>
        <View style={layout.row}>
          <Icon name="location" />
          {form.isFromTower ? placeField : towerName}
        </View>
      </View>
      {form.draft === null ? (
        <IconButton icon="swap-vertical" label={t('journey.swap')} onPress={form.swapEnds} />
      ) : (
        <IconButton icon="close" label={t('journey.stopTyping')} onPress={form.stopTyping} />
      )}
    </Card>
  );
}

function TowerName({ indoorTarget }) {
  const { t, localize } = useLocale();
  const building = useBuilding();
  return (
    <View style={styles.tower}>
      <AppText style={styles.towerName}>{localize(building?.name) || t('journey.tower')}</AppText>
      {indoorTarget && (
        <Badge tone="primary" label={localize(indoorTarget.name) || t('common.level', indoorTarget)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...layout.row, paddingVertical: 3, paddingLeft: 14, paddingRight: spacing.gap },
  divider: { marginLeft: 32 },
  tower: {
    ...layout.wrappingRow,
    flex: 1,
    minHeight: sizes.touchTarget,
    paddingVertical: 9,
    alignContent: 'center',
    rowGap: 2,
  },
  towerName: { flexShrink: 1, fontSize: 16 },
});
