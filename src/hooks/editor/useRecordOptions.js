import { useListRecordsQuery } from '../../services/editor/recordsApi';
import { joinDetails } from '../../utils/formatters';
import { describeRecord, getRecordLabel } from '../../utils/editor/recordLabels';
import { useLocale } from '../useLocale';

/** Returns the list query of a type, and its records as `options`, each `{value, title, subtitle}`. */
export function useRecordOptions(contentType) {
  const locale = useLocale();
  const query = useListRecordsQuery(contentType);
  const options = (query.data ?? []).map((record) => ({
    value: record.id,
    title: locale.localize(getRecordLabel(record)),
    subtitle: joinDetails(
      !record.published && locale.t('editor.list.draft'),
      describeRecord(contentType, record, locale),
    ),
  }));
  return { query, options };
}
