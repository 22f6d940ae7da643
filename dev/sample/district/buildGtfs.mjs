import { strToU8, zipSync } from 'fflate';
import { stops, transitLines } from './transitLines.mjs';

const AGENCY = {
  agency_id: 'sample',
  agency_name: 'Sample Transit',
  agency_url: 'https://example.com',
  agency_timezone: 'Asia/Hong_Kong',
  agency_lang: 'en',
};
const WEEKDAYS = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'];
const CALENDAR = {
  service_id: 'daily',
  ...Object.fromEntries(WEEKDAYS.map((weekday) => [weekday, 1])),
  start_date: '20260101',
  end_date: '20991231',
};
const SERVICE_HOURS = { start_time: '06:00:00', end_time: '24:30:00' };

const formatTime = (minutes) => `06:${String(minutes).padStart(2, '0')}:00`;

/** Formats rows that share their keys. No sample value contains a comma or a quote. */
const formatCsv = (rows) => [Object.keys(rows[0]), ...rows.map(Object.values)].join('\n');

function listTrips(line) {
  const calls = Object.entries(line.minutesByStop);
  const totalMinutes = calls.at(-1)[1];
  const returnCalls = calls.toReversed().map(([stopId, minutes]) => [stopId, totalMinutes - minutes]);
  const shape = line.shape ?? calls.map(([stopId]) => stops[stopId]);
  return [
    { id: `${line.id}-outbound`, line, calls, shape },
    { id: `${line.id}-inbound`, line, calls: returnCalls, shape: shape.toReversed() },
  ].map((trip) => ({ ...trip, headsign: stops[trip.calls.at(-1)[0]].name }));
}

const buildStopRow = ([id, { name, lat, lng }]) => ({
  stop_id: id,
  stop_name: name.en,
  stop_lat: lat,
  stop_lon: lng,
});

const buildRouteRow = (line) => ({
  route_id: line.id,
  agency_id: AGENCY.agency_id,
  route_short_name: line.shortName ?? '',
  route_long_name: line.name.en,
  route_type: line.routeType,
  route_color: line.colour,
});

const buildTripRow = (trip) => ({
  route_id: trip.line.id,
  service_id: CALENDAR.service_id,
  trip_id: trip.id,
  trip_headsign: trip.headsign.en,
  shape_id: trip.id,
});

const buildFrequencyRow = (trip) => ({
  trip_id: trip.id,
  ...SERVICE_HOURS,
  headway_secs: trip.line.headwayMinutes * 60,
});

const buildStopTimeRows = (trip) =>
  trip.calls.map(([stopId, minutes], index) => ({
    trip_id: trip.id,
    arrival_time: formatTime(minutes),
    departure_time: formatTime(minutes),
    stop_id: stopId,
    stop_sequence: index + 1,
  }));

const buildShapeRows = (trip) =>
  trip.shape.map(({ lat, lng }, index) => ({
    shape_id: trip.id,
    shape_pt_lat: lat,
    shape_pt_lon: lng,
    shape_pt_sequence: index + 1,
  }));

const buildTranslationRow = (table, field, recordId, text) => ({
  table_name: table,
  field_name: field,
  language: 'zh-Hant',
  translation: text.zh,
  record_id: recordId,
});

/** Returns the sample district's GTFS feed as zip bytes. */
export function buildGtfs() {
  const trips = transitLines.flatMap(listTrips);
  const rowsByTable = {
    agency: [AGENCY],
    feed_info: [
      { feed_publisher_name: AGENCY.agency_name, feed_publisher_url: AGENCY.agency_url, feed_lang: 'en' },
    ],
    calendar: [CALENDAR],
    stops: Object.entries(stops).map(buildStopRow),
    routes: transitLines.map(buildRouteRow),
    trips: trips.map(buildTripRow),
    stop_times: trips.flatMap(buildStopTimeRows),
    frequencies: trips.map(buildFrequencyRow),
    shapes: trips.flatMap(buildShapeRows),
    translations: [
      ...Object.entries(stops).map(([id, stop]) => buildTranslationRow('stops', 'stop_name', id, stop.name)),
      ...transitLines.map((line) => buildTranslationRow('routes', 'route_long_name', line.id, line.name)),
      ...trips.map((trip) => buildTranslationRow('trips', 'trip_headsign', trip.id, trip.headsign)),
    ],
  };
  const files = Object.entries(rowsByTable).map(([table, rows]) => [
    `${table}.txt`,
    strToU8(formatCsv(rows)),
  ]);
  return zipSync(Object.fromEntries(files));
}
