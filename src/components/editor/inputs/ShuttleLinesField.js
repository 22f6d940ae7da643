import { useController } from 'react-hook-form';

import { useRecordOptions } from '../../../hooks/editor/useRecordOptions';
import ListGroup from '../../ListGroup';
import NoRecords from '../NoRecords';
import QueryResult from '../QueryResult';
import FieldGroup from './FieldGroup';
import OptionRow from './OptionRow';

/** A checkbox for each shuttle line. `rules` are react-hook-form's. */
export default function ShuttleLinesField({ name, rules, hint }) {
  const { field } = useController({ name, rules });
  const { query, options } = useRecordOptions('shuttle-lines');

  function toggleLine(lineId) {
    const lineIds = options.map(({ value }) => value);
    field.onChange(lineIds.filter((id) => field.value.includes(id) !== (id === lineId)));
  }

  return (
    <FieldGroup names={[name]} hint={hint}>
      <QueryResult query={query} skeletonCount={1}>
        {() =>
          options.length === 0 ? (
            <NoRecords contentType="shuttle-lines" />
          ) : (
            <ListGroup>
              {options.map(({ value, title }) => (
                <OptionRow
                  key={value}
                  role="checkbox"
                  title={title}
                  isSelected={field.value.includes(value)}
                  onPress={() => toggleLine(value)}
                />
              ))}
            </ListGroup>
          )
        }
      </QueryResult>
    </FieldGroup>
  );
}
