import { TRANSPORT_ICONS } from './icons';

export const TRAVEL_MODES = ['drive', 'walk', 'transit'];

export const TRANSPORT_POINT_MODES = ['rail', 'bus', 'ferry', 'taxi', 'walk'];

export const TRAVEL_MODE_ICONS = { drive: 'car-outline', walk: 'walk-outline', transit: 'train-outline' };

export const LEG_ICONS = { ...TRANSPORT_ICONS, tram: 'subway-outline', cable: 'git-commit-outline' };

export const MAX_ADDRESS_LENGTH = 200;

const createArrow = (rotationDegrees) => ({ name: 'arrow-up', rotationDegrees });

export const MANEUVER_ICONS = {
  depart: createArrow(0),
  straight: createArrow(0),
  slight_left: createArrow(-45),
  left: createArrow(-90),
  sharp_left: createArrow(-135),
  slight_right: createArrow(45),
  right: createArrow(90),
  sharp_right: createArrow(135),
  keep_left: createArrow(-25),
  keep_right: createArrow(25),
  u_turn: { name: 'return-down-forward', rotationDegrees: 90 },
  roundabout: { name: 'refresh' },
  stairs: { name: 'footsteps-outline' },
  escalator: { name: 'trending-up' },
  lift: { name: 'chevron-expand' },
  arrive: { name: 'flag' },
};
