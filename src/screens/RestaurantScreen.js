import { StyleSheet, View } from 'react-native';

import Badge from '../components/Badge';
import Button from '../components/Button';
import Card from '../components/Card';
import ContentScreen from '../components/ContentScreen';
import CallButton from '../components/dining/CallButton';
import Divider from '../components/Divider';
import ListGroup from '../components/ListGroup';
import ListRow from '../components/ListRow';
import SectionLabel from '../components/SectionLabel';
import ServerImage from '../components/ServerImage';
import ShareButton from '../components/ShareButton';
import Unavailable from '../components/Unavailable';
import { useContentRecord } from '../hooks/useContent';
import { useLocale } from '../hooks/useLocale';
import { layout } from '../styles/layout';
import { spacing } from '../styles/metrics';
import { formatOpeningHours } from '../utils/formatters';

const CONTENT_TYPES = ['restaurants', 'routes'];

export default function RestaurantScreen({ navigation, route: { params } }) {
  const { t, localize } = useLocale();
  const restaurant = useContentRecord('restaurants', params.restaurantId);

  if (!restaurant) {
    return (
      <ContentScreen title={t('dining.title')} contentTypes={CONTENT_TYPES}>
        <Unavailable icon="restaurant-outline" />
      </ContentScreen>
    );
  }

  const name = localize(restaurant.name);
  return (
    <ContentScreen
      title={name}
      contentTypes={CONTENT_TYPES}
      actions={<ShareButton name={name} guidePath={`restaurants/${restaurant.id}`} />}
      footer={
        <Button
          icon="navigate"
          label={t('common.takeMeThere')}
          onPress={() => navigation.navigate('Navigate', { restaurantId: restaurant.id })}
          style={layout.fill}
        />
      }
    >
      <Card isFlush>
        <ServerImage path={restaurant.photoUrl} fallbackIcon="restaurant-outline" style={styles.photo} />
        <View style={styles.details}>
          <View style={layout.wrappingRow}>
            <Badge tone="primary" label={localize(restaurant.cuisine)} />
            <Badge label={t('common.level', { level: restaurant.level })} />
          </View>
          <ListRow title={formatOpeningHours(localize(restaurant.hours))} subtitle={t('dining.hours')} />
          <Divider />
          <ListRow
            title={restaurant.phone}
            subtitle={t('dining.reservations')}
            trailing={<CallButton restaurant={restaurant} />}
          />
        </View>
      </Card>
      <SectionLabel>{t('dining.inside')}</SectionLabel>
      <ListGroup>
        <DirectionsRow
          icon="car-outline"
          title={t('dining.fromValet')}
          routeId={restaurant.routeFromValetId}
          navigation={navigation}
        />
        <DirectionsRow
          icon="business-outline"
          title={t('dining.fromLobby')}
          routeId={restaurant.routeFromLobbyId}
          navigation={navigation}
        />
      </ListGroup>
    </ContentScreen>
  );
}

function DirectionsRow({ icon, title, routeId, navigation }) {
  const { t } = useLocale();
  if (!useContentRecord('routes', routeId)) {
    return <ListRow icon={icon} tone="neutral" title={title} subtitle={t('common.comingSoon')} />;
  }
  return (
    <ListRow icon={icon} title={title} onPress={() => navigation.navigate('RouteDetail', { routeId })} />
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 3 / 2 },
  details: { paddingHorizontal: spacing.card, paddingTop: spacing.card, paddingBottom: 2 },
});
