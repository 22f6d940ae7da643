// The building and its levels. `route` is a key of the routes in routes.mjs.

export const building = {
  name: { en: 'Harbour Crest', zh: '海冠中心' },
  address: { en: '8 Nga Cheung Road, West Kowloon', zh: '西九龍雅翔道 8 號' },
  lat: 22.30339,
  lng: 114.16017,
  walkEntrance: { lat: 22.3035, lng: 114.16003 },
  driveEntrance: { lat: 22.30353, lng: 114.15975 },
};

export const officeZones = [
  {
    name: { en: 'Low Zone Lobby', zh: '低層區大堂' },
    levelFrom: 10,
    levelTo: 39,
    liftBank: 'A',
    route: 'lowZone',
  },
  {
    name: { en: 'Mid Zone Lobby', zh: '中層區大堂' },
    levelFrom: 40,
    levelTo: 69,
    liftBank: 'B',
    route: 'midZone',
  },
  {
    name: { en: 'High Zone Lobby', zh: '高層區大堂' },
    levelFrom: 70,
    levelTo: 99,
    liftBank: 'C',
    route: 'highZone',
  },
];

export const lobbyZones = [
  ...officeZones,
  {
    name: { en: 'Hotel Lobby', zh: '酒店大堂' },
    levelFrom: 102,
    levelTo: 118,
    liftBank: 'H',
    route: 'hotel',
  },
];

export const destinations = [
  { kind: 'observation', name: { en: 'Observation Deck', zh: '觀景台' }, level: 100, route: 'deck' },
  { kind: 'dining', name: { en: 'Dining Floor', zh: '餐飲樓層' }, level: 101, route: 'diningFromLobby' },
  { kind: 'parking', name: { en: 'Valet Parking', zh: '代客泊車' }, level: 1, route: 'valet' },
  { kind: 'facility', name: { en: 'Main Lobby', zh: '主大堂' }, level: 3, route: 'mainLobby' },
  { kind: 'facility', name: { en: 'Gym', zh: '健身中心' }, level: 20, route: 'gym' },
  ...lobbyZones.map(({ name, levelFrom, route }) => ({ kind: 'lobby_zone', name, level: levelFrom, route })),
];

export const buildingFacts = [
  { levelFrom: 1, levelTo: 9, use: { en: 'Lobbies', zh: '大堂' }, colour: '#A39B8B' },
  { levelFrom: 10, levelTo: 99, use: { en: 'Offices', zh: '寫字樓' }, colour: '#5B93C9' },
  { levelFrom: 20, levelTo: 20, use: { en: 'Gym', zh: '健身中心' }, colour: '#2FA66A' },
  { levelFrom: 100, levelTo: 100, use: { en: 'Observation deck', zh: '觀景台' }, colour: '#E8C76B' },
  { levelFrom: 101, levelTo: 101, use: { en: 'Dining', zh: '餐飲' }, colour: '#D95D43' },
  { levelFrom: 102, levelTo: 118, use: { en: 'Hotel', zh: '酒店' }, colour: '#8E6BBF' },
];

export const notices = [
  {
    title: { en: 'Observation deck open late', zh: '觀景台延長開放' },
    body: {
      en: 'The deck stays open until 22:30 on Fridays and Saturdays. Last entry is at 22:00.',
      zh: '觀景台逢星期五及六開放至晚上 10 時 30 分，最後入場時間為晚上 10 時。',
    },
    severity: 'info',
  },
];
