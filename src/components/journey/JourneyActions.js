import { useNavigation } from '@react-navigation/native';

import { useLocale } from '../../hooks/useLocale';
import { layout } from '../../styles/layout';
import Button from '../Button';
import IconButton from '../IconButton';

/** The footer of a trip to the tower: into the building, or out to the phone's maps app. */
export default function JourneyActions({ indoorTarget, onOpenInMaps }) {
  const { t } = useLocale();
  const navigation = useNavigation();

  function continueInside() {
    if (indoorTarget?.routeId) {
      navigation.navigate('RouteDetail', { routeId: indoorTarget.routeId });
    } else {
      navigation.navigate('LobbyFinder', { level: indoorTarget?.level });
    }
  }

  const continueKey = indoorTarget?.isFromValet ? 'journey.continueFromValet' : 'journey.continueInside';
  return (
    <>
      {onOpenInMaps && (
        <IconButton isLarge icon="map-outline" label={t('journey.openInMaps')} onPress={onOpenInMaps} />
      )}
      <Button
        label={indoorTarget ? t(continueKey, { level: indoorTarget.level }) : t('journey.findLobby')}
        onPress={continueInside}
        style={layout.fill}
      />
    </>
  );
}
