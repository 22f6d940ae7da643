export default {
  title: '主頁',
  greeting: { morning: '早晨', afternoon: '午安', evening: '晚上好' },
  navigateHint: '往返大廈',
  routeHint: '大廈內指引',
  switchToDay: '切換至日間主題',
  switchToNight: '切換至夜間主題',
};
