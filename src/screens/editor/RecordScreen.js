import { skipToken } from '@reduxjs/toolkit/query/react';

import EditorScreen from '../../components/editor/EditorScreen';
import RecordForm from '../../components/editor/form/RecordForm';
import QueryResult from '../../components/editor/QueryResult';
import ScrollBody from '../../components/ScrollBody';
import { EDITOR_TYPES } from '../../config/editorTypes';
import { useLocale } from '../../hooks/useLocale';
import { useGetRecordQuery } from '../../services/editor/recordsApi';

/** The form of the record `id`, or without an id, of a new record that starts from `initialValues`. */
export default function RecordScreen({ route }) {
  const { contentType, id, initialValues } = route.params;
  const { t } = useLocale();
  const query = useGetRecordQuery(id ? { contentType, id } : skipToken);
  const record = id
    ? query.data
    : { ...EDITOR_TYPES[contentType].blankValues, published: false, ...initialValues };

  if (record) {
    return <RecordForm contentType={contentType} record={record} />;
  }
  return (
    <EditorScreen title={t(`editor.types.${contentType}.edit`)}>
      <ScrollBody>
        <QueryResult query={query} />
      </ScrollBody>
    </EditorScreen>
  );
}
