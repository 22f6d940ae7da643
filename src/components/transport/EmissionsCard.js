import { View } from 'react-native';

import { useLocale } from '../../hooks/useLocale';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/metrics';
import { estimateEmissions, formatKilograms } from '../../utils/emissions';
import { joinDetails } from '../../utils/formatters';
import AppText from '../AppText';
import Card from '../Card';
import IconTile from '../IconTile';

const TRIP_KILOMETERS = 10;
const SHARED_MODES = ['ferry', 'rail', 'bus'];
const PRIVATE_MODES = ['taxi', 'drive'];

const estimateTrip = (mode) => estimateEmissions([{ mode, distanceMeters: TRIP_KILOMETERS * 1000 }]);

/** Compares the emissions of one trip by each mode. */
export default function EmissionsCard() {
  const { t } = useLocale();
  const styles = useStyles();
  return (
    <Card style={layout.column}>
      <View style={layout.row}>
        <IconTile icon="leaf" tone="success" />
        <View style={layout.fill}>
          <AppText variant="subtitle" role="heading">
            {t('transport.emissions.title')}
          </AppText>
          <AppText variant="caption">
            {t('transport.emissions.subtitle', { kilometers: TRIP_KILOMETERS })}
          </AppText>
        </View>
      </View>
      {SHARED_MODES.map((mode) => (
        <EmissionsBar key={mode} mode={mode} style={styles.sharedBar} />
      ))}
      {PRIVATE_MODES.map((mode) => (
        <EmissionsBar key={mode} mode={mode} style={styles.privateBar} />
      ))}
      <AppText variant="caption" color="onSurfaceSubtle">
        {t('transport.emissions.source')}
      </AppText>
    </Card>
  );
}

function EmissionsBar({ mode, style }) {
  const { t } = useLocale();
  const styles = useStyles();
  const name = t(`transport.modes.${mode}`);
  const kg = estimateTrip(mode);
  return (
    <View accessible aria-label={joinDetails(name, formatKilograms(kg, t, 'spoken'))} style={styles.row}>
      <View style={styles.labels}>
        <AppText>{name}</AppText>
        <AppText variant="caption" isTabular>
          {formatKilograms(kg, t)}
        </AppText>
      </View>
      <View style={styles.track}>
        <View style={[styles.bar, style, { width: `${(100 * kg) / estimateTrip('drive')}%` }]} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { gap: 3 },
  labels: { ...layout.wrappingRow, justifyContent: 'space-between', rowGap: 0 },
  track: { borderRadius: spacing.small, backgroundColor: colors.surfaceVariant },
  bar: { height: spacing.small, borderRadius: spacing.small },
  sharedBar: { backgroundColor: colors.success },
  privateBar: { backgroundColor: colors.onSurfaceSubtle },
}));
