import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useIsTextLarge } from '../../hooks/useIsTextLarge';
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
  const isTextLarge = useIsTextLarge();
  const name = localize(point.name);
  const walkTime = t('transport.spokenWalkTime', { duration: formatMinutes(point.walkMinutes, t, 'spoken') });
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={joinDetails(name, walkTime, point.lines.map(localize).join(', '))}
        accessibilityHint={t('transport.showOnMap')}
        onPress={() => navigation.navigate('Map', { pointId: point.id })}
        style={[styles.button, isTextLarge && styles.stackedButton]}
      >
        <View style={isTextLarge ? layout.wrappingRow : styles.walk}>
          <AppText variant="title" color="primary" isTabular>
            {point.walkMinutes}
          </AppText>
          <AppText variant="caption" style={styles.walkUnit}>
            {t('transport.walkUnit')}
          </AppText>
        </View>
        <View style={[styles.text, !isTextLarge && layout.fill]}>
          <AppText variant="subtitle">
            {`${name}\u00A0`}
            <Icon name="location-outline" size={16} />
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
  button: { ...layout.row, flex: 1, paddingVertical: 14, paddingLeft: 14 },
  stackedButton: { flexDirection: 'column', alignItems: 'stretch', gap: 0 },
  walk: { minWidth: 52, alignItems: 'center' },
  walkUnit: { fontSize: 12, lineHeight: 14 },
  text: { gap: 6 },
});
