// The pages of the sample periodicals. An article can run in several issues.
import { drawDimSum, drawPasta, drawSteak, drawSushi } from '../artwork/dishes.mjs';
import { drawFerryCrossing } from '../artwork/harbour.mjs';
import { steps } from './steps.mjs';

export const articles = {
  winterLights: {
    picture: drawFerryCrossing('night'),
    heading: { en: 'The harbour in winter', zh: '冬日維港' },
    body: {
      en: 'Dry northerly winds make January the clearest month of the year. Come up half an hour before sunset, take a seat on the south side and watch Hong Kong Island light up, one tower at a time.',
      zh: '乾爽的北風令一月成為全年景觀最清晰的月份。不妨在日落前半小時登上觀景台，在南面找個座位，靜看港島的大廈逐一亮燈。',
    },
  },
  deck: {
    picture: steps.deck.picture,
    heading: { en: 'A morning on level 100', zh: '100 樓的早晨' },
    body: {
      en: 'On spring mornings the cloud can lie below the deck, and only the hilltops show. The telescopes are free to use, and a guided tour in Cantonese and English starts at 11:00 every day.',
      zh: '春天的清晨，雲層有時比觀景台還要低，只露出一個個山頂。場內望遠鏡免費使用，每日上午 11 時設有廣東話及英語導賞團。',
    },
  },
  lifts: {
    picture: steps.deckLift.picture,
    heading: { en: 'Sixty seconds to the top', zh: '六十秒直達頂層' },
    body: {
      en: 'Each office zone has its own bank of lifts, so nobody stops thirty times on the way up. Enter your level in the lobby finder before you arrive and it will name your gate and lift bank.',
      zh: '每個寫字樓分區都有專用的升降機組，上樓途中毋須層層停站。出發前只要輸入樓層，便可查到應使用的閘口及升降機。',
    },
  },
  gym: {
    picture: steps.gym.picture,
    heading: { en: 'Running with a view', zh: '對着海景跑步' },
    body: {
      en: 'The gym on level 20 opens at 06:30 on weekdays. Tenants can book a lunchtime class with the concierge, and showers and lockers are free for anyone who walks or cycles to work.',
      zh: '位於 20 樓的健身中心平日早上 6 時 30 分開放。租戶可向禮賓處預約午間課程；步行或踏單車上班的同事，更可免費使用淋浴間及儲物櫃。',
    },
  },
  dimSum: {
    picture: drawDimSum(),
    heading: { en: 'Thirteen pleats', zh: '蝦餃十三摺' },
    body: {
      en: 'The dim sum kitchen at Jade Terrace starts work at five. Every prawn dumpling is folded by hand and steamed to order, so the skin reaches the table clear, warm and just firm enough to lift.',
      zh: '翠臺的點心師傅每朝五時開工。每隻蝦餃均由人手包製，即叫即蒸，上枱時外皮晶瑩通透，夾起不穿不爛。',
    },
  },
  sushi: {
    picture: drawSushi(),
    heading: { en: 'Ten seats at the counter', zh: '十個吧枱座位' },
    body: {
      en: "Kumo writes its menu each morning, once the day's fish has arrived. Sit at the counter and leave the choice to the chef: twelve pieces, served one at a time, from the lightest to the richest.",
      zh: '「雲」每朝待鮮魚送到才決定當日餐單。坐在吧枱，把選擇交給師傅：十二件壽司逐一奉上，味道由淡至濃。',
    },
  },
  pasta: {
    picture: drawPasta(),
    heading: { en: 'Flour, eggs and tomatoes', zh: '麵粉、雞蛋與番茄' },
    body: {
      en: 'Altura rolls its pasta twice a day. The best-loved dish is also the simplest: tagliolini with slow-cooked tomatoes and basil from a farm in the New Territories.',
      zh: '凌峰每日兩次即場製作意粉。最受歡迎的一道菜也最簡單：幼麵配慢煮番茄，再加上新界農場出產的羅勒。',
    },
  },
  grill: {
    picture: drawSteak(),
    heading: { en: 'Cooked over lychee wood', zh: '荔枝木炭燒' },
    body: {
      en: 'Ember ages its beef for four weeks and grills it over lychee wood. If you drive, leave the car with the valet on level 1: lift bank E goes straight to the dining floor.',
      zh: '炭焰的牛扒經四星期熟成，再以荔枝木燒烤。駕車前來的客人可在 1 樓使用代客泊車，再乘 E 組升降機直達餐飲樓層。',
    },
  },
  commute: {
    picture: drawFerryCrossing('day'),
    heading: { en: 'Leave the car at home', zh: '少開一天車' },
    body: {
      en: 'Kowloon Station is four minutes from the lobby, under cover all the way. A trip by rail emits about a sixth as much as driving alone, and the ferry even less, with the better view.',
      zh: '由大堂步行到九龍站只需四分鐘，全程有蓋。乘搭鐵路的碳排放約為獨自駕車的六分之一；坐渡輪排放更少，還可欣賞海景。',
    },
  },
  energy: {
    picture: steps.northDoors.picture,
    heading: { en: 'A cooler glass tower', zh: '玻璃幕牆也慳電' },
    body: {
      en: 'Coated glass turns away most of the afternoon sun, and the lifts feed power back as they brake. You can help too: lower the west blinds after lunch and switch off meeting rooms as you leave.',
      zh: '鍍膜玻璃阻擋大部分西斜陽光，升降機減速時更會回收電力。你也可以出一分力：午飯後放下向西的窗簾，離開會議室時順手關燈。',
    },
  },
  concierge: {
    picture: steps.concierge.picture,
    heading: { en: 'Ask the concierge', zh: '禮賓處為你服務' },
    body: {
      en: 'The desk on level 3 is open from 07:00 to 23:00 every day. The team books tables and taxis, lends umbrellas and wheelchairs, and welcomes your ideas for the next issue.',
      zh: '3 樓禮賓處每日早上 7 時至晚上 11 時開放，可代訂餐廳及的士、借用雨傘及輪椅，亦歡迎你為下一期提供意見。',
    },
  },
};
