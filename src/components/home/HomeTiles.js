import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '../../hooks/useLocale';
import { spacing } from '../../styles/metrics';
import AppText from '../AppText';
import Card from '../Card';
import Icon from '../Icon';
import IconTile from '../IconTile';

const TILE_GAP = 10;

export default function HomeTiles() {
  const { t } = useLocale();
  return (
    <View style={styles.grid}>
      <View style={styles.row}>
        <LargeTile
          screen="RouteList"
          icon="footsteps-outline"
          title={t('routes.title')}
          hint={t('home.routeHint')}
        />
        <LargeTile
          screen="Navigate"
          icon="navigate-outline"
          title={t('journey.title')}
          hint={t('home.navigateHint')}
        />
      </View>
      <View style={styles.row}>
        <SmallTile screen="Shuttle" icon="bus-outline" title={t('shuttle.title')} />
        <SmallTile screen="Transport" icon="train-outline" title={t('transport.title')} />
        <SmallTile screen="Dining" icon="restaurant-outline" title={t('dining.title')} />
      </View>
      <View style={styles.row}>
        <SmallTile screen="Publications" icon="book-outline" title={t('publications.title')} isWide />
        <SmallTile screen="BuildingFacts" icon="business-outline" title={t('facts.title')} isWide />
      </View>
    </View>
  );
}

function LargeTile({ screen, icon, title, hint }) {
  const navigation = useNavigation();
  return (
    <Card
      aria-label={title}
      accessibilityHint={hint}
      onPress={() => navigation.navigate(screen)}
      style={styles.tile}
    >
      <IconTile icon={icon} />
      <AppText variant="subtitle" style={styles.largeTitle}>
        {title}
      </AppText>
      <AppText variant="caption">{hint}</AppText>
    </Card>
  );
}

function SmallTile({ screen, icon, title, isWide = false }) {
  const navigation = useNavigation();
  return (
    <Card
      aria-label={title}
      onPress={() => navigation.navigate(screen)}
      style={[styles.tile, isWide ? styles.wideTile : styles.smallTile]}
    >
      <Icon name={icon} size={24} />
      <AppText variant="strong">{title}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { gap: TILE_GAP },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP },
  // The minimum widths equalise a row; a tile whose text needs more grows and wraps to its own row.
  tile: { flexGrow: 1, minWidth: '47%', maxWidth: '100%', padding: 14 },
  largeTitle: { marginTop: spacing.small },
  smallTile: { minWidth: '30%', paddingHorizontal: 6, alignItems: 'center', gap: 6 },
  wideTile: {
    minHeight: 60,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: TILE_GAP,
  },
});
