import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { HIGHEST_LEVEL } from '../../config/tower';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useContent } from '../../hooks/useContent';
import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import { useLocale } from '../../hooks/useLocale';
import { radii, sizes, spacing } from '../../styles/metrics';
import { formatLevelRange } from '../../utils/formatters';
import { findRangeRouteParams } from '../../utils/levels';
import Button from '../Button';
import Card from '../Card';
import ListRow from '../ListRow';

/** A band's detail. A band that several lobbies serve leads to the finder, any other to its route. */
export default function FactDetail({ fact }) {
  const { t, localize } = useLocale();
  const navigation = useNavigation();
  // The selected label shows the same text, and a tall footer would hide the diagram.
  const isTextLarge = useIsTextLarge();
  const routeParams = findRangeRouteParams(fact, useContent('lobby-zones'), useContent('destinations'));
  const levels = t('facts.levelsOfTotal', { levels: formatLevelRange(fact, t), total: HIGHEST_LEVEL });
  useAnnouncement(`${localize(fact.use)}. ${levels}`);

  return (
    <Card style={styles.card}>
      {!isTextLarge && (
        <ListRow
          leading={<View style={[styles.swatch, { backgroundColor: fact.colour }]} />}
          title={localize(fact.use)}
          subtitle={levels}
          style={styles.summary}
        />
      )}
      {routeParams ? (
        <Button
          icon="footsteps"
          label={t('facts.showRoute')}
          onPress={() => navigation.navigate('RouteDetail', routeParams)}
        />
      ) : (
        <Button
          icon="keypad"
          label={t('routes.finder.title')}
          onPress={() => navigation.navigate('LobbyFinder')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, paddingVertical: spacing.gap, gap: spacing.gap },
  summary: { minHeight: 0, paddingVertical: 0 },
  swatch: { width: 10, height: sizes.iconTile, borderRadius: radii.badge },
});
