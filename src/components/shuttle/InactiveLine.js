import { StyleSheet } from 'react-native';

import { useLocale } from '../../hooks/useLocale';
import { describeInactiveLine } from '../../utils/departureText';
import ListRow from '../ListRow';

const STATUS_STYLES = {
  ended: { icon: 'moon-outline', tone: 'neutral' },
  suspended: { icon: 'pause-circle-outline', tone: 'error' },
};

/** Says why a line has no next departure today, and when it runs again. */
export default function InactiveLine({ status }) {
  const { t } = useLocale();
  const { title, detail } = describeInactiveLine(status, t);
  return <ListRow {...STATUS_STYLES[status.kind]} title={title} subtitle={detail} style={styles.row} />;
}

const styles = StyleSheet.create({
  row: { minHeight: 0, paddingVertical: 0 },
});
