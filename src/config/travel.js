import { TRANSPORT_ICONS } from './icons';

export const TRAVEL_MODES = ['drive', 'walk', 'transit'];

export const TRANSPORT_POINT_MODES = ['rail', 'bus', 'ferry', 'taxi', 'walk'];

export const TRAVEL_MODE_ICONS = { drive: 'car-outline', walk: 'walk-outline', transit: 'train-outline' };

export const LEG_ICONS = { ...TRANSPORT_ICONS, tram: 'subway-outline', cable: 'git-commit-outline' };

export const MAX_ADDRESS_LENGTH = 200;
