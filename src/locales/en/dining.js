export default {
  title: 'Dining',
  call: 'Call {{name}}',
  cannotCall: 'This device can’t make calls. The number is {{phone}}.',
  fromLobby: 'Directions from main lobby',
  fromValet: 'Directions from valet parking',
  hours: 'Opening hours',
  inside: 'Already at the tower?',
  reservations: 'Reservations',
  restaurantCount_one: '{{count}} restaurant',
  restaurantCount_other: '{{count}} restaurants',
};
