import { useController } from 'react-hook-form';

import { useLocale } from '../../../hooks/useLocale';
import ListGroup from '../../ListGroup';
import SwitchRow from '../../SwitchRow';

/** A boolean field. `offHint` replaces `hint` while it is false. */
export default function SwitchField({ name, hint, offHint = hint }) {
  const { t } = useLocale();
  const { field } = useController({ name });
  return (
    <ListGroup>
      <SwitchRow
        title={t(`editor.fields.${name}`)}
        subtitle={field.value ? hint : offHint}
        value={field.value}
        onChange={field.onChange}
      />
    </ListGroup>
  );
}
