export default {
  title: 'Building Facts',
  levelsOfTotal: '{{levels}} of {{total}}',
  showRoute: 'Show me the way',
  summary: '{{total}} levels in all',
};
