export default {
  title: '設定',
  access: '出行',
  language: '語言',
  staffSignIn: '職員登入',
  stepFree: '無障礙路線',
  stepFreeHint: '室內外均避開樓梯及扶手電梯',
  storage: '儲存空間',
  theme: '主題',
  themeHint: '選擇「自動」後，06:00 至 18:59 會顯示日間主題。',
  themeModes: { day: '日間', night: '夜間', auto: '自動' },
  version: '雲程 · 版本 {{version}}',
};
