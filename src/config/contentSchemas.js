import { array, nullable, number, optional, pattern, string, type } from 'superstruct';

export const localizedTextSchema = type({ en: string() });

// Each schema lists the fields without which a screen could not render the record.
// Other fields are allowed, so that a newer server or a cache from an older release stays valid.
const levelRange = { levelFrom: number(), levelTo: number() };
const coordinate = { lat: number(), lng: number() };
const optionalUrl = optional(nullable(string()));
const departure = type({ dayType: string(), time: pattern(string(), /^\d\d:\d\d$/) });

function createListSchema(fields) {
  return array(type({ id: string(), ...fields }));
}

export const contentSchemas = {
  building: createListSchema({ name: localizedTextSchema, address: localizedTextSchema, ...coordinate }),
  destinations: createListSchema({ kind: string(), name: localizedTextSchema, level: number() }),
  'lobby-zones': createListSchema({ name: localizedTextSchema, ...levelRange }),
  routes: createListSchema({
    title: localizedTextSchema,
    steps: array(type({ text: localizedTextSchema, imageUrl: optionalUrl })),
  }),
  'shuttle-lines': createListSchema({ name: localizedTextSchema, departures: array(departure) }),
  holidays: createListSchema({ date: string(), name: localizedTextSchema }),
  'transport-points': createListSchema({
    mode: string(),
    name: localizedTextSchema,
    lines: array(localizedTextSchema),
    ...coordinate,
  }),
  restaurants: createListSchema({ name: localizedTextSchema, photoUrl: optionalUrl }),
  periodicals: createListSchema({ title: localizedTextSchema }),
  issues: createListSchema({ title: localizedTextSchema, periodicalId: string(), pdfUrl: string() }),
  'building-facts': createListSchema({ use: localizedTextSchema, colour: string(), ...levelRange }),
  notices: createListSchema({
    title: localizedTextSchema,
    severity: string(),
    suspendedLineIds: array(string()),
  }),
};

export const CONTENT_TYPES = Object.keys(contentSchemas);
