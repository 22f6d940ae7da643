import { createThemedStyles } from '../styles/createThemedStyles';
import { radii, sizes } from '../styles/metrics';
import Icon from './Icon';
import Touchable from './Touchable';

/** A square button. `label` is what a screen reader says; `isLarge` matches the height of a Button. */
export default function IconButton({
  icon,
  label,
  color = 'onSurface',
  isLarge = false,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={[styles.button, isLarge && styles.large, style]} {...touchableProps}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: sizes.headerButton,
    height: sizes.headerButton,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surfaceVariant,
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: { width: sizes.button, height: sizes.button, borderRadius: radii.button },
}));
