import { array, nullable, number, optional, pattern, string, type } from 'superstruct';

// Each schema lists the fields without which a screen could not render the record.
// Other fields are allowed, so that a newer server or a cache from an older release stays valid.
const localizedText = type({ en: string() });
const levelRange = { levelFrom: number(), levelTo: number() };
const coordinate = { lat: number(), lng: number() };
const optionalUrl = optional(nullable(string()));
const departure = type({ dayType: string(), time: pattern(string(), /^\d\d:\d\d$/) });

function createListSchema(fields) {
  return array(type({ id: string(), ...fields }));
}

export const contentSchemas = {
  building: createListSchema({ name: localizedText, address: localizedText, ...coordinate }),
  destinations: createListSchema({ kind: string(), name: localizedText, level: number() }),
  'lobby-zones': createListSchema({ name: localizedText, ...levelRange }),
  routes: createListSchema({
    title: localizedText,
    steps: array(type({ text: localizedText, imageUrl: optionalUrl })),
  }),
  'shuttle-lines': createListSchema({ name: localizedText, departures: array(departure) }),
  holidays: createListSchema({ date: string(), name: localizedText }),
  'transport-points': createListSchema({
    mode: string(),
    name: localizedText,
    lines: array(localizedText),
    ...coordinate,
  }),
  restaurants: createListSchema({ name: localizedText, photoUrl: optionalUrl }),
  periodicals: createListSchema({ title: localizedText }),
  issues: createListSchema({ title: localizedText, periodicalId: string(), pdfUrl: string() }),
  'building-facts': createListSchema({ use: localizedText, colour: string(), ...levelRange }),
  notices: createListSchema({ title: localizedText, severity: string(), suspendedLineIds: array(string()) }),
};

export const CONTENT_TYPES = Object.keys(contentSchemas);
