// Lines of the sample district. The names are real; the stops, times and headways are simplified.
import { parsePoints } from './parsePoints.mjs';

const ROUTE_TYPE = { metro: 1, bus: 3, ferry: 4 };

const STOP_ROWS = {
  hongKong: ['Hong Kong', '香港', 22.2846, 114.1582],
  kowloon: ['Kowloon', '九龍', 22.30426, 114.16144],
  olympic: ['Olympic', '奧運', 22.3178, 114.161],
  austin: ['Austin', '柯士甸', 22.30342, 114.16673],
  eastTsimShaTsui: ['East Tsim Sha Tsui', '尖東', 22.2953, 114.1746],
  central: ['Central', '中環', 22.2822, 114.1588],
  tsimShaTsui: ['Tsim Sha Tsui', '尖沙咀', 22.2973, 114.1721],
  jordan: ['Jordan', '佐敦', 22.3049, 114.1719],
  yauMaTei: ['Yau Ma Tei', '油麻地', 22.313, 114.1705],
  mongKok: ['Mong Kok', '旺角', 22.3191, 114.1699],
  centralPier: ['Central Pier', '中環碼頭', 22.287, 114.161],
  starFerryPier: ['Tsim Sha Tsui Pier', '尖沙咀碼頭', 22.2943, 114.16911],
  starFerry: ['Star Ferry', '天星碼頭', 22.2948, 114.1694],
  cantonRoad: ['China Ferry Terminal', '中港碼頭', 22.3002, 114.1684],
  terminus: ['Kowloon Station Bus Terminus', '九龍站巴士總站', 22.30507, 114.16267],
  jordanRoad: ['Jordan Road', '佐敦道', 22.3055, 114.1705],
  kowloonPark: ['Kowloon Park', '九龍公園', 22.3008, 114.172],
  publicSquare: ['Public Square Street', '眾坊街', 22.311, 114.1712],
  langhamPlace: ['Langham Place', '朗豪坊', 22.3182, 114.17],
  princeEdward: ['Prince Edward Road West', '太子道西', 22.3225, 114.17],
  historyMuseum: ['Museum of History', '歷史博物館', 22.3025, 114.177],
};

export const stops = Object.fromEntries(
  Object.entries(STOP_ROWS).map(([id, [en, zh, lat, lng]]) => [id, { name: { en, zh }, lat, lng }]),
);

const TERMINUS_TO_JORDAN_ROAD = '22.30507,114.16267 22.30505,114.1636 22.3055,114.1636 22.3055,114.1678';

const CANTON_ROAD_BUS = {
  routeType: ROUTE_TYPE.bus,
  colour: 'C8102E',
  name: { en: 'Kowloon Station – Star Ferry', zh: '九龍站 – 天星碼頭' },
  minutesByStop: { terminus: 0, cantonRoad: 4, starFerry: 7 },
  shape: parsePoints(`${TERMINUS_TO_JORDAN_ROAD} 22.3025,114.1678 22.3002,114.1684 22.2985,114.1688
    22.2948,114.1698 22.2948,114.1694`),
};

/** Each line runs in both directions. `minutesByStop` lists its stops in order, with the time from the first. */
export const transitLines = [
  {
    id: 'TCL',
    routeType: ROUTE_TYPE.metro,
    colour: 'F7943E',
    name: { en: 'Tung Chung Line', zh: '東涌綫' },
    headwayMinutes: 6,
    minutesByStop: { hongKong: 0, kowloon: 3, olympic: 6 },
  },
  {
    id: 'AEL',
    routeType: ROUTE_TYPE.metro,
    colour: '00777A',
    name: { en: 'Airport Express', zh: '機場快綫' },
    headwayMinutes: 10,
    minutesByStop: { hongKong: 0, kowloon: 3 },
  },
  {
    id: 'TML',
    routeType: ROUTE_TYPE.metro,
    colour: '923011',
    name: { en: 'Tuen Ma Line', zh: '屯馬綫' },
    headwayMinutes: 5,
    minutesByStop: { austin: 0, eastTsimShaTsui: 3 },
  },
  {
    id: 'TWL',
    routeType: ROUTE_TYPE.metro,
    colour: 'D7191F',
    name: { en: 'Tsuen Wan Line', zh: '荃灣綫' },
    headwayMinutes: 3,
    minutesByStop: { central: 0, tsimShaTsui: 5, jordan: 7, yauMaTei: 9, mongKok: 11 },
  },
  {
    id: 'SF',
    routeType: ROUTE_TYPE.ferry,
    colour: '0B6B3A',
    name: { en: 'Star Ferry', zh: '天星小輪' },
    headwayMinutes: 8,
    minutesByStop: { centralPier: 0, starFerryPier: 9 },
  },
  { ...CANTON_ROAD_BUS, id: '215X', shortName: '215X', headwayMinutes: 8 },
  { ...CANTON_ROAD_BUS, id: '281A', shortName: '281A', headwayMinutes: 12 },
  {
    ...CANTON_ROAD_BUS,
    id: '8',
    shortName: '8',
    headwayMinutes: 15,
    minutesByStop: { terminus: 0, jordanRoad: 5, kowloonPark: 9, historyMuseum: 15, starFerry: 24 },
    shape: parsePoints(`${TERMINUS_TO_JORDAN_ROAD} 22.3055,114.172 22.3003,114.172 22.3003,114.1759
      22.3025,114.177 22.2985,114.175 22.2948,114.175 22.2948,114.1694`),
  },
  {
    id: '203E',
    shortName: '203E',
    routeType: ROUTE_TYPE.bus,
    colour: 'C8102E',
    name: { en: 'Kowloon Station – Prince Edward', zh: '九龍站 – 太子' },
    headwayMinutes: 10,
    minutesByStop: { terminus: 0, jordanRoad: 4, publicSquare: 7, langhamPlace: 11, princeEdward: 14 },
    shape: parsePoints(
      `${TERMINUS_TO_JORDAN_ROAD} 22.3055,114.172 22.309,114.172 22.314,114.17 22.3225,114.17`,
    ),
  },
];
