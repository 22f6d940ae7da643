import { DINING_LEVEL } from './tower';

const text = { en: '', zh: '' };
const point = { lat: null, lng: null };
const levelRange = { levelFrom: null, levelTo: null };

export const BLANK_TEXT = text;
export const BLANK_STEP = { text, imageUrl: null, floorLabel: '' };

/** The icon of each content type, and the form values of a new record. */
export const EDITOR_TYPES = {
  building: {
    icon: 'business-outline',
    blankValues: {
      name: text,
      address: text,
      ...point,
      walkEntrance: point,
      driveEntrance: point,
      heroDayUrl: null,
      heroNightUrl: null,
    },
  },
  'building-facts': { icon: 'podium-outline', blankValues: { use: text, ...levelRange, colour: '' } },
  destinations: { icon: 'flag-outline', blankValues: { name: text, kind: null, level: null, routeId: null } },
  holidays: { icon: 'calendar-outline', blankValues: { name: text, date: null } },
  issues: {
    icon: 'newspaper-outline',
    blankValues: { title: text, periodicalId: null, issueDate: null, pdfUrl: null, coverUrl: null },
  },
  'lobby-zones': {
    icon: 'layers-outline',
    blankValues: { name: text, ...levelRange, liftBank: '', routeId: null },
  },
  notices: {
    icon: 'megaphone-outline',
    blankValues: {
      title: text,
      body: text,
      severity: 'info',
      startsAt: null,
      endsAt: null,
      suspendedLineIds: [],
    },
  },
  periodicals: { icon: 'book-outline', blankValues: { title: text, sortOrder: 1 } },
  restaurants: {
    icon: 'restaurant-outline',
    blankValues: {
      name: text,
      cuisine: text,
      hours: text,
      phone: '',
      level: DINING_LEVEL,
      sortOrder: 1,
      photoUrl: null,
      routeFromValetId: null,
      routeFromLobbyId: null,
    },
  },
  routes: {
    icon: 'footsteps-outline',
    blankValues: {
      title: text,
      startLabel: text,
      steps: [BLANK_STEP],
      stepFree: false,
      stepFreeRouteId: null,
    },
  },
  'shuttle-lines': {
    icon: 'bus-outline',
    blankValues: { name: text, fromStop: text, toStop: text, departures: [] },
  },
  'transport-points': {
    icon: 'train-outline',
    blankValues: { name: text, mode: null, walkMinutes: null, ...point, lines: [] },
  },
};

export const ROLE_ICONS = { editor: 'create-outline', admin: 'shield-checkmark-outline' };

/** The content types under each heading of the console's first screen. */
export const EDITOR_SECTIONS = {
  inside: ['routes', 'destinations', 'lobby-zones'],
  travel: ['shuttle-lines', 'holidays', 'transport-points'],
  leisure: ['restaurants', 'periodicals', 'issues'],
  tower: ['notices', 'building', 'building-facts'],
};
