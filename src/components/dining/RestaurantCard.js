import { StyleSheet, View } from 'react-native';

import { useLocale } from '../../hooks/useLocale';
import { layout } from '../../styles/layout';
import { sizes, spacing } from '../../styles/metrics';
import { formatOpeningHours } from '../../utils/formatters';
import AppText from '../AppText';
import Badge from '../Badge';
import Card from '../Card';
import Icon from '../Icon';
import ServerImage from '../ServerImage';
import CallButton from './CallButton';

/** The call button is a sibling of the card, because a screen reader cannot reach a button inside another. */
export default function RestaurantCard({ restaurant, onPress }) {
  const { localize } = useLocale();
  return (
    <View>
      <Card isFlush onPress={onPress}>
        <ServerImage path={restaurant.photoUrl} fallbackIcon="restaurant-outline" style={styles.photo} />
        <View style={styles.details}>
          <View style={layout.wrappingRow}>
            <AppText variant="headline">{localize(restaurant.name)}</AppText>
            <Badge tone="primary" label={localize(restaurant.cuisine)} />
          </View>
          <View style={styles.hours}>
            <Icon name="time-outline" size={15} color="onSurfaceVariant" />
            <AppText variant="caption" style={layout.fill}>
              {formatOpeningHours(localize(restaurant.hours))}
            </AppText>
          </View>
        </View>
      </Card>
      <CallButton restaurant={restaurant} style={styles.call} />
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 7 / 3 },
  details: { padding: spacing.card, paddingVertical: 14, paddingRight: sizes.headerButton + 24, gap: 4 },
  hours: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  call: { position: 'absolute', right: spacing.card, bottom: spacing.card },
});
