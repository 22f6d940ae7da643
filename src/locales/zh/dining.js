export default {
  title: '餐飲',
  call: '致電{{name}}',
  cannotCall: '此裝置無法撥打電話。電話號碼為 {{phone}}。',
  fromLobby: '由主大堂前往',
  fromValet: '由代客泊車處前往',
  hours: '營業時間',
  inside: '已到達大廈？',
  reservations: '訂座電話',
  restaurantCount_one: '{{count}} 間餐廳',
  restaurantCount_other: '{{count}} 間餐廳',
};
