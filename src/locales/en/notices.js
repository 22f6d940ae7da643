export default {
  listSeparator: ', ',
  readLess: 'Show less',
  readMore: 'Read more',
  suspendedLines: 'Suspended: {{lines}}',
};
