import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '../../hooks/useLocale';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/metrics';
import { formatCalendarDate } from '../../utils/formatters';
import AppText from '../AppText';
import Badge from '../Badge';
import Card from '../Card';
import CoverRow from './CoverRow';
import CoverStack from './CoverStack';

export default function PeriodicalCard({ periodical: { id, title, entries } }) {
  const { t, localize } = useLocale();
  const navigation = useNavigation();
  const latestIssue = entries[0]?.issue;
  const downloadCount = entries.filter((entry) => entry.download).length;
  return (
    <Card onPress={() => navigation.navigate('IssueList', { periodicalId: id })}>
      <CoverRow cover={<CoverStack coverUrls={entries.map(({ issue }) => issue.coverUrl)} />}>
        <AppText variant="headline">{localize(title)}</AppText>
        {latestIssue && (
          <>
            <AppText style={styles.latestTitle}>{localize(latestIssue.title)}</AppText>
            <AppText variant="caption">{formatCalendarDate(latestIssue.issueDate, 'monthYear', t)}</AppText>
          </>
        )}
        <View style={styles.badges}>
          <Badge tone="primary" label={t('publications.issueCount', { count: entries.length })} />
          {downloadCount > 0 && (
            <Badge
              tone="success"
              icon="checkmark-circle"
              label={t('publications.downloadCount', { downloadCount })}
            />
          )}
        </View>
      </CoverRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  latestTitle: { marginTop: 4 },
  badges: { ...layout.wrappingRow, marginTop: spacing.gap },
});
