import { StyleSheet } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLocale } from '../../hooks/useLocale';
import { spacing } from '../../styles/metrics';
import { formatGuideName, formatLevelsAndLiftBank } from '../../utils/formatters';
import AppText from '../AppText';
import Card from '../Card';
import Divider from '../Divider';
import ListRow from '../ListRow';
import LiftBankTile, { MAX_TILE_LABEL_LENGTH } from './LiftBankTile';
import StepTimeline from './StepTimeline';

function getTileProps({ kind, liftBank }) {
  if (liftBank && liftBank.length <= MAX_TILE_LABEL_LENGTH) {
    return { leading: <LiftBankTile liftBank={liftBank} /> };
  }
  return { icon: kind === 'destination' ? 'flag-outline' : 'layers-outline' };
}

/** What serves a level: `guide` is a result of findLevelGuide, and `route` is its route, if published. */
export default function LevelGuideCard({ guide, route }) {
  const locale = useLocale();
  const { t } = locale;
  const name = formatGuideName(guide, locale);
  const details = formatLevelsAndLiftBank(guide, t);
  useAnnouncement(`${name}. ${details}`);
  return (
    <Card isHighlighted style={styles.card}>
      <ListRow {...getTileProps(guide)} title={name} subtitle={details} />
      <Divider />
      {route ? (
        <StepTimeline steps={route.steps} />
      ) : (
        <AppText variant="caption" style={styles.noRoute}>
          {t('routes.finder.noRoute')}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.small, gap: 4 },
  noRoute: { paddingVertical: spacing.small },
});
