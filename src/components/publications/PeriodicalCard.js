import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '../../hooks/useLocale';
import { layout } from '../../styles/layout';
import { formatCalendarDate } from '../../utils/formatters';
import AppText from '../AppText';
import Badge from '../Badge';
import Card from '../Card';
import Icon from '../Icon';
import IssueCover from './IssueCover';

const COVER_COUNT = 3;

export default function PeriodicalCard({ periodical: { id, title, entries } }) {
  const { t, localize } = useLocale();
  const navigation = useNavigation();
  const downloadCount = entries.filter((entry) => entry.download).length;
  return (
    <Card onPress={() => navigation.navigate('IssueList', { periodicalId: id })} style={layout.column}>
      <View style={layout.row}>
        <View style={styles.heading}>
          <AppText variant="headline" style={styles.title}>
            {localize(title)}
          </AppText>
          <Badge label={t('publications.issueCount', { count: entries.length })} />
          {downloadCount > 0 && (
            <Badge
              tone="success"
              icon="checkmark-circle"
              label={t('publications.downloadCount', { downloadCount })}
            />
          )}
        </View>
        <Icon name="chevron-forward" />
      </View>
      {entries.length > 0 && (
        <View style={styles.covers}>
          {entries.slice(0, COVER_COUNT).map(({ issue }) => (
            <View key={issue.id} style={styles.coverColumn}>
              <IssueCover issue={issue} />
              <AppText variant="caption" maxFontSizeMultiplier={1.2}>
                {formatCalendarDate(issue.issueDate, 'monthYear', t)}
              </AppText>
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { ...layout.wrappingRow, flex: 1 },
  title: { flexShrink: 1 },
  covers: { flexDirection: 'row', columnGap: '3.5%' },
  coverColumn: { width: '31%', gap: 6 },
});
