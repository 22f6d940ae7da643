export function createText(en, zh = '') {
  return { en, zh };
}

export function createRecord(id, fields) {
  return { id, published: true, version: 1, updatedAt: '2027-01-08T09:40:00Z', ...fields };
}

export function createRoute(id, title, stepTexts, fields) {
  return createRecord(id, {
    title: createText(title),
    startLabel: createText('Main entrance', '正門'),
    stepFree: false,
    stepFreeRouteId: null,
    steps: stepTexts.map((text, index) => ({
      order: index + 1,
      text: createText(text),
      imageUrl: `/files/${id}-${index + 1}.jpg`,
      floorLabel: 'L1',
    })),
    ...fields,
  });
}

function createZone(id, name, levelFrom, levelTo, liftBank) {
  return createRecord(id, { name, levelFrom, levelTo, liftBank, routeId: `route-${id}` });
}

function createFact(id, use, levelFrom, levelTo, colour) {
  return createRecord(id, { use, levelFrom, levelTo, colour });
}

const createDepartures = (dayType, times) => times.map((time) => ({ dayType, time }));

/** Published content by type, small enough to read whole. */
export const sampleContent = {
  building: [
    createRecord('building', {
      name: createText('Harbour Crest', '海冠中心'),
      address: createText('1 Crest Road, West Kowloon', '西九龍海冠道1號'),
      lat: 22.30339,
      lng: 114.16017,
      walkEntrance: { lat: 22.3035, lng: 114.16003 },
      driveEntrance: { lat: 22.30353, lng: 114.15975 },
      heroDayUrl: null,
      heroNightUrl: null,
    }),
  ],
  routes: [
    createRoute('route-low', 'To lift bank A', ['Enter by the north doors', 'Ride lift bank A']),
    createRoute(
      'route-mid',
      'To lift bank B',
      ['Enter by the north doors', 'Take the escalator up', 'Ride lift bank B'],
      {
        stepFreeRouteId: 'route-mid-step-free',
      },
    ),
    createRoute(
      'route-mid-step-free',
      'To lift bank B, step-free',
      ['Take the lobby lift', 'Ride lift bank B'],
      {
        stepFree: true,
      },
    ),
    createRoute('route-high', 'To lift bank C', ['Enter by the north doors', 'Ride lift bank C']),
    createRoute('route-deck', 'To the observation deck', ['Buy a ticket', 'Ride the express lift']),
    createRoute('route-valet', 'Valet parking to dining', [
      'Leave your keys at the desk',
      'Ride the dining lift',
    ]),
    createRoute('route-dining', 'Main lobby to dining', ['Cross the main lobby', 'Ride the dining lift']),
  ],
  'lobby-zones': [
    createZone('low', createText('Low Zone Lobby', '低層區大堂'), 10, 39, 'A'),
    createZone('mid', createText('Mid Zone Lobby', '中層區大堂'), 40, 69, 'B'),
    createZone('high', createText('High Zone Lobby', '高層區大堂'), 70, 99, 'C'),
  ],
  destinations: [
    createRecord('deck', {
      kind: 'observation',
      name: createText('Sky Deck', '天際觀景台'),
      level: 100,
      routeId: 'route-deck',
    }),
    createRecord('dining', {
      kind: 'dining',
      name: createText('Sky Dining', '天際食府'),
      level: 101,
      routeId: 'route-dining',
    }),
  ],
  'shuttle-lines': [
    createRecord('central', {
      name: createText('Central Express', '中環快線'),
      fromStop: createText('Tower, level 1', '大廈1樓'),
      toStop: createText('Central', '中環'),
      tenantOnly: true,
      departures: [
        ...createDepartures('weekday', ['08:00', '08:30']),
        ...createDepartures('saturday', ['09:00']),
        ...createDepartures('sunday_holiday', ['10:00']),
      ],
    }),
  ],
  holidays: [
    createRecord('good-friday', { date: '2027-03-26', name: createText('Good Friday', '耶穌受難節') }),
  ],
  'transport-points': [
    createRecord('kowloon', {
      mode: 'rail',
      name: createText('Kowloon Station', '九龍站'),
      lines: [createText('Tung Chung Line', '東涌綫'), createText('Airport Express', '機場快綫')],
      lat: 22.30426,
      lng: 114.16144,
      walkMinutes: 4,
    }),
    createRecord('terminus', {
      mode: 'bus',
      name: createText('Bus terminus', '巴士總站'),
      lines: [createText('215X'), createText('281A')],
      lat: 22.30507,
      lng: 114.16267,
      walkMinutes: 6,
    }),
  ],
  restaurants: [
    createRecord('jade', {
      name: createText('Jade Terrace', '翠臺'),
      cuisine: createText('Cantonese', '粵菜'),
      hours: createText('11:30–22:30'),
      phone: '+852 5550 0101',
      photoUrl: '/files/jade.jpg',
      level: 101,
      routeFromValetId: 'route-valet',
      routeFromLobbyId: 'route-dining',
      sortOrder: 1,
    }),
  ],
  periodicals: [createRecord('skyline', { title: createText('Skyline', '天際線'), sortOrder: 1 })],
  issues: [
    createRecord('winter', {
      periodicalId: 'skyline',
      title: createText('The Winter Issue', '冬季號'),
      issueDate: '2027-01-01',
      coverUrl: '/files/winter.jpg',
      pdfUrl: '/files/winter.pdf',
      sizeBytes: 18_000_000,
    }),
  ],
  'building-facts': [
    createFact('offices', createText('Offices', '寫字樓'), 10, 99, '#5B93CC'),
    createFact('gym', createText('Gym', '健身中心'), 20, 20, '#2FA866'),
    createFact('observation', createText('Observation deck', '觀景台'), 100, 100, '#E8C76B'),
    createFact('hotel', createText('Hotel', '酒店'), 102, 118, '#8E6BBF'),
  ],
  notices: [],
};
