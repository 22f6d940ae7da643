import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '../../hooks/useLocale';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/metrics';
import { formatMinutes, joinDetails } from '../../utils/formatters';
import AppText from '../AppText';
import Card from '../Card';
import Icon from '../Icon';
import SaveButton from '../SaveButton';
import Touchable from '../Touchable';
import PointLines from './PointLines';

/** Opens the point on the Map. Save sits beside that button, so a screen reader reaches both. */
export default function TransportPointCard({ point }) {
  const { t, localize } = useLocale();
  const navigation = useNavigation();
  const name = localize(point.name);
  const walkTime = t('transport.spokenWalkTime', { duration: formatMinutes(point.walkMinutes, t, 'spoken') });
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={joinDetails(name, walkTime, point.lines.map(localize).join(', '))}
        accessibilityHint={t('transport.showOnMap')}
        onPress={() => navigation.navigate('Map', { pointId: point.id })}
        style={styles.button}
      >
        <View style={styles.walk}>
          <AppText variant="title" color="primary" isTabular>
            {point.walkMinutes}
          </AppText>
          <AppText variant="caption" style={styles.walkUnit}>
            {t('transport.walkUnit')}
          </AppText>
        </View>
        <View style={styles.text}>
          <AppText variant="subtitle">
            {name} <Icon name="location-outline" size={16} />
          </AppText>
          <PointLines lines={point.lines} />
        </View>
      </Touchable>
      <SaveButton refType="transport" refId={point.id} title={point.name} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { ...layout.row, padding: 0, paddingRight: 14, gap: spacing.small },
  button: { ...layout.wrappingRow, flex: 1, paddingVertical: 14, paddingLeft: 14, columnGap: 14 },
  walk: { minWidth: 52, alignItems: 'center' },
  walkUnit: { fontSize: 12, lineHeight: 14 },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 120, gap: 6 },
});
