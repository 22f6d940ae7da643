import { useController } from 'react-hook-form';

import { ROLE_ICONS } from '../../../config/editorTypes';
import { useLocale } from '../../../hooks/useLocale';
import ListGroup from '../../ListGroup';
import FieldGroup from '../inputs/FieldGroup';
import OptionRow from '../inputs/OptionRow';

export default function RoleField() {
  const { t } = useLocale();
  const { field } = useController({ name: 'role' });
  return (
    <FieldGroup names={['role']}>
      <ListGroup>
        {Object.entries(ROLE_ICONS).map(([role, icon]) => (
          <OptionRow
            key={role}
            icon={icon}
            title={t(`editor.roles.${role}.title`)}
            subtitle={t(`editor.roles.${role}.hint`)}
            isSelected={role === field.value}
            onPress={() => field.onChange(role)}
          />
        ))}
      </ListGroup>
    </FieldGroup>
  );
}
