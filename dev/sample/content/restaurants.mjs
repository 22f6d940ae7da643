import { drawDimSum, drawPasta, drawSteak, drawSushi } from '../artwork/dishes.mjs';

// No Hong Kong subscriber number starts with 0, so these phone numbers reach nobody.
export const restaurants = [
  {
    name: { en: 'Jade Terrace', zh: '翠臺' },
    cuisine: { en: 'Cantonese', zh: '粵菜' },
    hours: { en: '11:30–15:00, 18:00–22:30', zh: '11:30–15:00、18:00–22:30' },
    phone: '+852 0555 0101',
    picture: drawDimSum(),
  },
  {
    name: { en: 'Kumo', zh: '雲' },
    cuisine: { en: 'Japanese', zh: '日本料理' },
    hours: { en: '12:00–14:30, 18:00–23:00', zh: '12:00–14:30、18:00–23:00' },
    phone: '+852 0555 0102',
    picture: drawSushi(),
  },
  {
    name: { en: 'Altura', zh: '凌峰' },
    cuisine: { en: 'Italian', zh: '意大利菜' },
    hours: { en: '12:00–23:00', zh: '12:00–23:00' },
    phone: '+852 0555 0103',
    picture: drawPasta(),
  },
  {
    name: { en: 'Ember', zh: '炭焰' },
    cuisine: { en: 'Grill', zh: '扒房' },
    hours: { en: '17:30–23:30, closed Mondays', zh: '17:30–23:30，逢星期一休息' },
    phone: '+852 0555 0104',
    picture: drawSteak(),
  },
];
