export default {
  title: 'Transport',
  modeLabel: 'Type of transport',
  modes: { rail: 'Rail', bus: 'Bus', ferry: 'Ferry', taxi: 'Taxi', walk: 'Walking', drive: 'Car' },
  walkUnit: 'min walk',
  spokenWalkTime: '{{duration}} on foot',
  showOnMap: 'Shows the walking route on the map',
  nearTower: 'Transport near the tower',
  usualWalk: 'About {{duration}} on foot from the tower',
  map: 'Map',
  walkFromTower: 'Walk from the tower',
  emissions: {
    title: 'The greener way here',
    subtitle: 'CO₂e for one person over {{kilometers}}\u00A0km',
    source: 'Estimates from the UK government’s 2025 conversion factors.',
  },
};
