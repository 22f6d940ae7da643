import { useWatch } from 'react-hook-form';

import { useRecordOptions } from '../../../hooks/editor/useRecordOptions';
import { useLocale } from '../../../hooks/useLocale';
import QueryResult from '../QueryResult';
import NoRecords from '../NoRecords';
import ChoiceField from './ChoiceField';

/** The id of a record of `contentType`, chosen by name. */
export default function ReferenceField({ name, contentType, isOptional = false, hint }) {
  const { t } = useLocale();
  const [ownId, selectedId] = useWatch({ name: ['id', name] });
  const { query, options } = useRecordOptions(contentType);
  const otherOptions = options.filter(({ value }) => value !== ownId);
  const isDraftSelected = query.data?.some(({ id, published }) => id === selectedId && !published);
  const unresolvedText = t(query.isLoading ? 'common.loading' : 'editor.form.unknownReference');

  return (
    <ChoiceField
      name={name}
      options={isOptional ? [{ value: null, title: t('editor.form.none') }, ...otherOptions] : otherOptions}
      isOptional={isOptional}
      placeholder={selectedId ? unresolvedText : undefined}
      hint={isDraftSelected ? t('editor.hints.draftReference') : hint}
      sheetHeader={
        <QueryResult query={query}>
          {() => otherOptions.length === 0 && <NoRecords contentType={contentType} />}
        </QueryResult>
      }
    />
  );
}
