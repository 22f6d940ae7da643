import { StyleSheet, View } from 'react-native';

import { EDITOR_TYPES } from '../../../config/editorTypes';
import { useLocale } from '../../../hooks/useLocale';
import { useListRecordsQuery } from '../../../services/editor/recordsApi';
import { layout } from '../../../styles/layout';
import { describeSnapshot } from '../../../utils/editor/historyEntries';
import { getRecordLabel } from '../../../utils/editor/recordLabels';
import AppText from '../../AppText';
import Badge from '../../Badge';
import ListGroup from '../../ListGroup';

/** The type that a record can refer to. Every other type that has references refers to routes. */
const REFERENCED_TYPES = { issues: 'periodicals', notices: 'shuttle-lines' };

/** The fields of a `snapshot`, with a badge on those that differ from `previousSnapshot`. */
export default function SnapshotFields({ contentType, snapshot, previousSnapshot }) {
  const { t, localize } = useLocale();
  const { data: referencedRecords = [] } = useListRecordsQuery(REFERENCED_TYPES[contentType] ?? 'routes');
  const labelsById = new Map(referencedRecords.map((record) => [record.id, getRecordLabel(record)]));
  const fields = Object.keys(EDITOR_TYPES[contentType].blankValues);
  const rows = describeSnapshot(fields, snapshot, previousSnapshot, { t, localize, labelsById });
  return (
    <ListGroup>
      {rows.map((row) => (
        <SnapshotField key={row.field} {...row} />
      ))}
    </ListGroup>
  );
}

function SnapshotField({ field, text, isChanged }) {
  const { t } = useLocale();
  const label = t(`editor.fields.${field}`);
  const badge = t('editor.history.changed');
  return (
    <View accessible aria-label={`${isChanged ? `${label}, ${badge}` : label}: ${text}`} style={styles.field}>
      <View style={layout.wrappingRow}>
        <AppText variant="caption">{label}</AppText>
        {isChanged && <Badge tone="primary" label={badge} />}
      </View>
      <AppText>{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingVertical: 10, gap: 2 },
});
