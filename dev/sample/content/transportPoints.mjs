// Rows are [English name, Chinese name, lat, lng, walking minutes, lines], by mode.
// A line is a route number or an [English, Chinese] pair.
// prettier-ignore
const ROWS_BY_MODE = {
  rail: [
    ['Kowloon Station', '九龍站', 22.30426, 114.16144, 4, [['Tung Chung Line', '東涌綫'], ['Airport Express', '機場快綫']]],
    ['West Kowloon Station', '香港西九龍站', 22.3038, 114.1655, 10, [['High Speed Rail', '高速鐵路']]],
    ['Austin Station', '柯士甸站', 22.30342, 114.16673, 11, [['Tuen Ma Line', '屯馬綫']]],
  ],
  bus: [
    ['Kowloon Station bus terminus', '九龍站巴士總站', 22.30507, 114.16267, 6, ['8', '11', '203E', '215X', '261B', '281A', '296D']],
    ['Minibus terminus', '專線小巴總站', 22.30501, 114.16291, 6, ['26', '74', '77M']],
  ],
  ferry: [
    ['China Ferry Terminal', '中港碼頭', 22.30023, 114.16783, 15, []],
    ['Star Ferry', '天星碼頭', 22.2943, 114.16911, 25, [['Central', '中環'], ['Wan Chai', '灣仔']]],
  ],
  taxi: [
    ['Nga Cheung Road taxi stand', '雅翔道的士站', 22.3041, 114.15975, 1, [['Urban taxis', '市區的士']]],
    ['Kowloon Station taxi stand', '九龍站的士站', 22.3047, 114.16144, 4, [['Urban taxis', '市區的士'], ['Cross-harbour taxis', '過海的士']]],
  ],
  walk: [
    ['Jordan Road Footbridge', '佐敦道行人天橋', 22.30426, 114.1628, 5, [['To Jordan', '往佐敦']]],
    ['West Kowloon Art Park', '西九藝術公園', 22.3002, 114.1565, 13, [['Waterfront promenade', '海濱長廊']]],
    ['Kowloon Park', '九龍公園', 22.301, 114.1703, 17, [['To Tsim Sha Tsui', '往尖沙咀']]],
  ],
};

const parseLine = (line) => (Array.isArray(line) ? { en: line[0], zh: line[1] } : { en: line, zh: line });

export const transportPoints = Object.entries(ROWS_BY_MODE).flatMap(([mode, rows]) =>
  rows.map(([en, zh, lat, lng, walkMinutes, lines]) => ({
    mode,
    name: { en, zh },
    lat,
    lng,
    walkMinutes,
    lines: lines.map(parseLine),
  })),
);
