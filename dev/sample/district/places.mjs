const SUBURB = { place: 'suburb' };
const STATION = { railway: 'station' };
const FERRY_TERMINAL = { amenity: 'ferry_terminal' };
const MALL = { shop: 'mall' };
const MUSEUM = { tourism: 'museum' };
const ATTRACTION = { tourism: 'attraction' };
const PARK = { leisure: 'park' };

const ROWS = [
  ['Tsim Sha Tsui', '尖沙咀', 22.2978, 114.1712, SUBURB],
  ['Jordan', '佐敦', 22.3048, 114.1708, SUBURB],
  ['Yau Ma Tei', '油麻地', 22.312, 114.1695, SUBURB],
  ['Mong Kok', '旺角', 22.3198, 114.1696, SUBURB],
  ['Tai Kok Tsui', '大角咀', 22.319, 114.162, SUBURB],
  ['West Kowloon', '西九龍', 22.3032, 114.1625, SUBURB],
  ['Central', '中環', 22.283, 114.159, SUBURB],
  ['Kowloon Station', '九龍站', 22.30426, 114.16144, STATION],
  ['West Kowloon Station', '香港西九龍站', 22.3038, 114.1655, STATION],
  ['Austin Station', '柯士甸站', 22.30342, 114.16673, STATION],
  ['Olympic Station', '奧運站', 22.3178, 114.161, STATION],
  ['Hong Kong Station', '香港站', 22.2846, 114.1582, STATION],
  ['Central Station', '中環站', 22.2822, 114.1588, STATION],
  ['Tsim Sha Tsui Station', '尖沙咀站', 22.2973, 114.1721, STATION],
  ['East Tsim Sha Tsui Station', '尖東站', 22.2953, 114.1746, STATION],
  ['Jordan Station', '佐敦站', 22.3049, 114.1719, STATION],
  ['Yau Ma Tei Station', '油麻地站', 22.313, 114.1705, STATION],
  ['Mong Kok Station', '旺角站', 22.3191, 114.1699, STATION],
  ['Star Ferry', '天星碼頭', 22.2943, 114.16911, FERRY_TERMINAL],
  ['China Ferry Terminal', '中港碼頭', 22.30023, 114.16783, FERRY_TERMINAL],
  ['Central Pier', '中環碼頭', 22.287, 114.161, FERRY_TERMINAL],
  ['Langham Place', '朗豪坊', 22.3182, 114.1687, MALL],
  ['Harbour City', '海港城', 22.2972, 114.1686, MALL],
  ['Elements', '圓方', 22.3048, 114.1612, MALL],
  ['Hong Kong Palace Museum', '香港故宮文化博物館', 22.3016, 114.1553, MUSEUM],
  ['Hong Kong Space Museum', '香港太空館', 22.2943, 114.1719, MUSEUM],
  ['Hong Kong Museum of History', '香港歷史博物館', 22.3018, 114.1772, MUSEUM],
  ['Xiqu Centre', '戲曲中心', 22.3019, 114.1672, ATTRACTION],
  ['Clock Tower', '尖沙咀鐘樓', 22.2936, 114.1694, ATTRACTION],
  ['Jade Market', '玉器市場', 22.3092, 114.1695, ATTRACTION],
  ['Temple Street Night Market', '廟街夜市', 22.3066, 114.1709, ATTRACTION],
  ["Ladies' Market", '女人街', 22.3182, 114.1715, ATTRACTION],
  ['Kowloon Park', '九龍公園', 22.301, 114.1703, PARK],
  ['West Kowloon Art Park', '西九藝術公園', 22.3002, 114.1565, PARK],
];

export const places = ROWS.map(([en, zh, lat, lng, tags]) => ({ name: { en, zh }, lat, lng, tags }));
