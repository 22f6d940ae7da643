export default {
  title: '大廈資料',
  levelsOfTotal: '{{levels}}（共 {{total}} 層）',
  showRoute: '查看路線',
  summary: '樓高 {{total}} 層',
};
