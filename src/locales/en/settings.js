export default {
  title: 'Settings',
  access: 'Getting around',
  language: 'Language',
  staffSignIn: 'Staff sign-in',
  stepFree: 'Step-free routes',
  stepFreeHint: 'Avoid stairs and escalators, indoors and out',
  storage: 'Storage',
  theme: 'Theme',
  themeHint: 'Automatic shows the day theme from 06:00 to 18:59.',
  themeModes: { day: 'Day', night: 'Night', auto: 'Automatic' },
  version: 'Ascent · Version {{version}}',
};
