import { StyleSheet, View } from 'react-native';

import { useRemovalToast } from '../../../hooks/editor/useRemovalToast';
import { useLocale } from '../../../hooks/useLocale';
import { layout } from '../../../styles/layout';
import { spacing } from '../../../styles/metrics';
import AppText from '../../AppText';
import Button from '../../Button';
import Card from '../../Card';
import TimeChips from './TimeChips';

/** The departures of one day type. `onAdd(times)` and `onRemove(times)` change them. */
export default function DayTimesCard({ dayName, times, onAdd, onRemove }) {
  const { t } = useLocale();
  const showRemovalToast = useRemovalToast();

  function removeTimes(removedTimes, label) {
    onRemove(removedTimes);
    showRemovalToast(label, () => onAdd(removedTimes));
  }

  if (times.length === 0) {
    return (
      <Card>
        <AppText variant="subtitle">{t('editor.timetable.empty', { dayName })}</AppText>
        <AppText variant="caption">{t('editor.timetable.emptyHint')}</AppText>
      </Card>
    );
  }
  const countText = t('editor.timetable.count', { count: times.length });
  return (
    <Card style={styles.card}>
      <View style={[layout.wrappingRow, styles.header]}>
        <AppText variant="subtitle">{countText}</AppText>
        <Button
          variant="text"
          label={t('editor.timetable.removeAll')}
          onPress={() => removeTimes(times, countText)}
        />
      </View>
      <TimeChips times={times} onRemove={(time) => removeTimes([time], time)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.small, gap: 4 },
  header: { justifyContent: 'space-between' },
});
