import { useState } from 'react';
import { StyleSheet } from 'react-native';

import Button from '../components/Button';
import ComingSoon from '../components/ComingSoon';
import ContentScreen from '../components/ContentScreen';
import EmptyState from '../components/EmptyState';
import ListGroup from '../components/ListGroup';
import ListRow from '../components/ListRow';
import LevelGuideCard from '../components/routes/LevelGuideCard';
import LevelInput from '../components/routes/LevelInput';
import StepFreeWarning from '../components/routes/StepFreeWarning';
import RowCard from '../components/RowCard';
import ShareButton from '../components/ShareButton';
import { useContent } from '../hooks/useContent';
import { useIndoorRoute } from '../hooks/useIndoorRoute';
import { useLocale } from '../hooks/useLocale';
import { formatLevelsAndLiftBank } from '../utils/formatters';
import { findLevelGuide, parseLevel } from '../utils/levels';

const CONTENT_TYPES = ['lobby-zones', 'destinations', 'routes'];

/** Takes an optional `level` param. The key restarts the finder when a link changes it. */
export default function LobbyFinderScreen({ navigation, route: { params } }) {
  const initialText = String(params?.level ?? '');
  return <LobbyFinder key={initialText} initialText={initialText} navigation={navigation} />;
}

function LobbyFinder({ initialText, navigation }) {
  const { t } = useLocale();
  const zones = useContent('lobby-zones');
  const destinations = useContent('destinations');
  const [text, setText] = useState(initialText);
  const level = parseLevel(text);
  const guide = level && findLevelGuide(level, zones, destinations);
  const { route, isStepFreeMissing } = useIndoorRoute(guide?.routeId);
  const isServed = Boolean(guide) && guide.kind !== 'none';

  const footer = route && (
    <>
      <ShareButton isLarge name={t('common.level', { level })} guidePath={`levels/${level}`} />
      <Button
        icon="footsteps"
        label={t('routes.finder.start')}
        onPress={() => navigation.navigate('RouteDetail', guide.params)}
        style={styles.start}
      />
    </>
  );

  return (
    <ContentScreen title={t('routes.finder.title')} contentTypes={CONTENT_TYPES} footer={footer}>
      <LevelInput text={text} onChangeText={setText} level={level} levelRange={isServed ? guide : null} />
      {!guide && (
        <ZoneList
          zones={zones}
          onSelect={(zone) => navigation.navigate('RouteDetail', { zoneId: zone.id })}
        />
      )}
      {isStepFreeMissing && <StepFreeWarning />}
      {isServed && <LevelGuideCard guide={guide} route={route} />}
      {guide?.kind === 'none' && zones.length === 0 && <ComingSoon icon="layers-outline" />}
      {guide?.kind === 'none' && zones.length > 0 && (
        <EmptyState
          icon="help-buoy-outline"
          title={t('routes.finder.noLobby', { level })}
          message={t('common.askConcierge')}
        />
      )}
      {guide && (
        <RowCard
          icon="navigate-outline"
          title={t('common.takeMeThere')}
          subtitle={t('routes.takeMeThereHint')}
          onPress={() => navigation.navigate('Navigate', { level })}
        />
      )}
    </ContentScreen>
  );
}

function ZoneList({ zones, onSelect }) {
  const { t, localize } = useLocale();
  if (zones.length === 0) {
    return <ComingSoon icon="layers-outline" />;
  }
  return (
    <ListGroup>
      {zones.map((zone) => (
        <ListRow
          key={zone.id}
          icon="layers-outline"
          title={localize(zone.name)}
          subtitle={formatLevelsAndLiftBank(zone, t)}
          onPress={() => onSelect(zone)}
        />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  start: { flexGrow: 1 },
});
