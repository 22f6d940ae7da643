import Icon from '../../Icon';
import ListRow from '../../ListRow';

const INDICATOR_ICONS = {
  radio: { selected: 'radio-button-on', unselected: 'radio-button-off' },
  checkbox: { selected: 'checkbox', unselected: 'square-outline' },
};

/** A ListRow that is a `radio` or a `checkbox`. */
export default function OptionRow({ role = 'radio', isSelected, ...rowProps }) {
  const icon = INDICATOR_ICONS[role][isSelected ? 'selected' : 'unselected'];
  return (
    <ListRow
      role={role}
      aria-checked={isSelected}
      hasChevron={false}
      trailing={<Icon name={icon} size={22} color={isSelected ? 'primary' : 'outline'} />}
      {...rowProps}
    />
  );
}
