export const DESTINATION_ICONS = {
  observation: 'telescope-outline',
  dining: 'restaurant-outline',
  lobby_zone: 'layers-outline',
  parking: 'car-outline',
  facility: 'sparkles-outline',
  route: 'footsteps-outline',
};

export const TRANSPORT_ICONS = {
  rail: 'train-outline',
  bus: 'bus-outline',
  ferry: 'boat-outline',
  taxi: 'car-outline',
  walk: 'walk-outline',
};
