export default {
  listSeparator: '、',
  readLess: '收起',
  readMore: '閱讀全文',
  suspendedLines: '暫停服務：{{lines}}',
};
