import { useNavigation } from '@react-navigation/native';

import { useContent } from '../../hooks/useContent';
import { useLocale } from '../../hooks/useLocale';
import { formatMinutes, joinDetails } from '../../utils/formatters';
import RowCard from '../RowCard';

/** Offers the nearest railway station, if one is published. */
export default function TrainSuggestion() {
  const { t, localize } = useLocale();
  const navigation = useNavigation();
  const [station] = useContent('transport-points')
    .filter((point) => point.mode === 'rail')
    .sort((a, b) => a.walkMinutes - b.walkMinutes);
  if (!station) {
    return null;
  }
  const describeStation = (width) =>
    joinDetails(
      localize(station.name),
      t('shuttle.walk', { duration: formatMinutes(station.walkMinutes, t, width) }),
    );
  return (
    <RowCard
      icon="leaf-outline"
      tone="success"
      title={t('shuttle.takeTrain')}
      subtitle={describeStation('short')}
      aria-label={joinDetails(t('shuttle.takeTrain'), describeStation('spoken'))}
      onPress={() => navigation.navigate('Transport', { mode: 'rail' })}
    />
  );
}
