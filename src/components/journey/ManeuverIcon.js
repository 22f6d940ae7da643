import { MANEUVER_ICONS } from '../../config/travel';
import Icon from '../Icon';

export default function ManeuverIcon({ maneuver, ...iconProps }) {
  const { name, rotationDegrees = 0 } = MANEUVER_ICONS[maneuver];
  return <Icon name={name} style={{ transform: [{ rotate: `${rotationDegrees}deg` }] }} {...iconProps} />;
}
