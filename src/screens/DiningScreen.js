import ComingSoon from '../components/ComingSoon';
import ContentScreen from '../components/ContentScreen';
import RestaurantCard from '../components/dining/RestaurantCard';
import SectionLabel from '../components/SectionLabel';
import { DINING_LEVEL } from '../config/tower';
import { useContent } from '../hooks/useContent';
import { useLocale } from '../hooks/useLocale';
import { joinDetails } from '../utils/formatters';

const CONTENT_TYPES = ['restaurants'];

export default function DiningScreen({ navigation }) {
  const { t } = useLocale();
  const restaurants = useContent('restaurants');
  return (
    <ContentScreen title={t('dining.title')} contentTypes={CONTENT_TYPES}>
      {restaurants.length === 0 ? (
        <ComingSoon icon="restaurant-outline" />
      ) : (
        <SectionLabel>
          {joinDetails(
            t('common.level', { level: DINING_LEVEL }),
            t('dining.restaurantCount', { count: restaurants.length }),
          )}
        </SectionLabel>
      )}
      {restaurants.map((restaurant) => (
        <RestaurantCard
          key={restaurant.id}
          restaurant={restaurant}
          onPress={() => navigation.navigate('Restaurant', { restaurantId: restaurant.id })}
        />
      ))}
    </ContentScreen>
  );
}
