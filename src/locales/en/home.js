export default {
  title: 'Home',
  greeting: { morning: 'Good morning', afternoon: 'Good afternoon', evening: 'Good evening' },
  navigateHint: 'To and from here',
  routeHint: 'Inside the tower',
  switchToDay: 'Switch to day theme',
  switchToNight: 'Switch to night theme',
};
