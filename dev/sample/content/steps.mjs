// The steps that the sample routes are made of. `picture` is an SVG document.
import { drawDiningFloor, drawGym, drawObservationDeck } from '../artwork/arrivalScenes.mjs';
import { drawAccessibleLift, drawEscalator, drawLiftBank, drawLiftCar } from '../artwork/liftScenes.mjs';
import { drawDesk, drawEntrance, drawGates, drawTurn, drawValetDesk } from '../artwork/lobbyScenes.mjs';
import { FINISHES } from '../artwork/room.mjs';

const createStep = (floorLabel, en, zh, picture) => ({ floorLabel, text: { en, zh }, picture });

const DINING_LIFT_SIGN = { badge: 'E', en: 'Dining lifts · 101', zh: '餐飲樓層升降機' };
const SKY_LIFT_LEVELS = [1, 3, 8, 100, 101, 103];

function createLiftRide(level, en, zh) {
  const picture = drawLiftCar({ display: String(level), levels: SKY_LIFT_LEVELS, selectedLevel: level });
  return createStep(`L${level}`, en, zh, picture);
}

export function createGateStep({ liftBank, name }, isWide) {
  const picture = drawGates({ badge: liftBank, ...name }, isWide);
  return isWide
    ? createStep(
        'L8',
        `Go through the wide lane at gate ${liftBank}`,
        `使用 ${liftBank} 閘口的闊閘機`,
        picture,
      )
    : createStep('L8', `Go through gate ${liftBank}`, `通過 ${liftBank} 閘口`, picture);
}

export function createLiftBankStep({ liftBank, levelFrom, levelTo }) {
  const levels = `${levelFrom}–${levelTo}`;
  const picture = drawLiftBank({
    badge: liftBank,
    en: `Levels ${levels}`,
    zh: `${levelFrom} 至 ${levelTo} 樓`,
  });
  return createStep(`L${levels}`, `Ride lift bank ${liftBank}`, `乘搭 ${liftBank} 組升降機`, picture);
}

export const steps = {
  stationConcourse: createStep(
    'L3',
    'Leave Kowloon Station by exit C and turn left',
    '由九龍站 C 出口出閘後轉左',
    drawTurn({ badge: '←', en: 'Harbour Crest', zh: '海冠中心' }, 'left', FINISHES.slate),
  ),
  northDoors: createStep(
    'L3',
    'Enter by the north doors',
    '由北門進入大廈',
    drawEntrance({ badge: 'N', en: 'Harbour Crest', zh: '海冠中心 北門' }),
  ),
  concierge: createStep(
    'L3',
    'The concierge desk is straight ahead',
    '禮賓處就在正前方',
    drawDesk({ badge: 'i', en: 'Concierge', zh: '禮賓處' }),
  ),
  escalator: createStep(
    'L3',
    'Take the escalator up to level 8',
    '乘扶手電梯上 8 樓',
    drawEscalator({ badge: '↑', en: 'Lift lobbies · 8', zh: '8 樓升降機大堂' }),
  ),
  accessibleLift: createStep(
    'L3',
    'Take the lift beside the concierge to level 8',
    '乘禮賓處旁的升降機上 8 樓',
    drawAccessibleLift({ badge: '8', en: 'Lift to the lobbies', zh: '往各區大堂升降機' }),
  ),
  ticketDesk: createStep(
    'L8',
    'Show your ticket at the deck counter',
    '在觀景台櫃位出示門票',
    drawDesk({ badge: 'D', en: 'Deck tickets', zh: '觀景台票務處' }, FINISHES.slate),
  ),
  deckLift: createLiftRide(100, 'Ride express lift D to level 100', '乘 D 組特快升降機直達 100 樓'),
  deck: createStep(
    'L100',
    'Step out onto the observation deck',
    '步出升降機即達觀景台',
    drawObservationDeck({ badge: '100', en: 'Observation deck', zh: '觀景台' }),
  ),
  diningLiftsAtLobby: createStep(
    'L8',
    'Go to lift bank E, past the office gates',
    '經過寫字樓閘口，前往 E 組升降機',
    drawLiftBank(DINING_LIFT_SIGN, FINISHES.timber),
  ),
  diningLiftsAtValet: createStep(
    'L1',
    'Call a lift at bank E',
    '在 E 組升降機大堂候乘',
    drawLiftBank(DINING_LIFT_SIGN, FINISHES.concrete),
  ),
  diningLift: createLiftRide(101, 'Ride the lift to level 101', '乘升降機直達 101 樓'),
  diningFloor: createStep(
    'L101',
    'The host will show you to your restaurant',
    '接待員會帶你前往餐廳',
    drawDiningFloor({ badge: '101', en: 'Dining floor', zh: '餐飲樓層' }),
  ),
  valetDropOff: createStep(
    'L1',
    'Leave your key at the valet desk',
    '在代客泊車櫃位交下車匙',
    drawValetDesk({ badge: 'P', en: 'Valet parking', zh: '代客泊車' }),
  ),
  valetCorridor: createStep(
    'L1',
    'Turn right and follow the gold signs',
    '轉右，沿金色指示牌前行',
    drawTurn({ ...DINING_LIFT_SIGN, badge: '→' }, 'right', FINISHES.concrete),
  ),
  parkingCorridor: createStep(
    'L3',
    'Turn right at the concierge desk',
    '在禮賓處轉右',
    drawTurn({ badge: '→', en: 'Car park lifts', zh: '停車場升降機' }, 'right'),
  ),
  parkingLift: createLiftRide(1, 'Take the lift down to level 1', '乘升降機落 1 樓'),
  valetPickUp: createStep(
    'L1',
    'Show your ticket at the valet desk',
    '在代客泊車櫃位出示泊車票',
    drawValetDesk({ badge: 'P', en: 'Car collection', zh: '取車處' }),
  ),
  hotelCorridor: createStep(
    'L3',
    'Turn left for the hotel lifts, bank H',
    '轉左前往 H 組酒店升降機',
    drawTurn({ badge: '←', en: 'Hotel lifts', zh: '酒店升降機' }, 'left'),
  ),
  hotelLift: createLiftRide(103, 'Ride the lift to level 103', '乘升降機直達 103 樓'),
  hotelReception: createStep(
    'L103',
    'Check in at the hotel reception',
    '到酒店接待處辦理入住',
    drawDesk({ badge: 'H', en: 'Hotel reception', zh: '酒店接待處' }, FINISHES.timber),
  ),
  gymLift: createStep(
    'L20',
    'Ride lift bank A to level 20',
    '乘 A 組升降機到 20 樓',
    drawLiftCar({ display: '20', levels: [8, 18, 19, 20, 21, 22], selectedLevel: 20 }),
  ),
  gym: createStep(
    'L20',
    'The gym is up three steps, on your right',
    '健身中心在右方，須上三級樓梯',
    drawGym({ badge: '20', en: 'Gym', zh: '健身中心' }),
  ),
};
