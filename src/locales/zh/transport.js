export default {
  title: '交通',
  modeLabel: '交通工具',
  modes: { rail: '鐵路', bus: '巴士', ferry: '渡輪', taxi: '的士', walk: '步行', drive: '私家車' },
  walkUnit: '分鐘步程',
  spokenWalkTime: '步行 {{duration}}',
  showOnMap: '在地圖上顯示步行路線',
  nearTower: '大廈附近的交通',
  usualWalk: '由大廈步行約 {{duration}}',
  map: '地圖',
  walkFromTower: '由大廈步行前往',
  emissions: {
    title: '綠色出行',
    subtitle: '每人行程 {{kilometers}} 公里的碳排放',
    source: '按英國政府 2025 年的排放系數估算。',
  },
};
