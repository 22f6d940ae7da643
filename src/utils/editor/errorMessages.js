import { formatLevelRange } from '../formatters';
import { getRecordLabel, joinLabels } from './recordLabels';

/** Translates a RequestError. A code from a newer server reads as an internal error. */
export function describeError({ code }, t) {
  return t([`editor.errors.${code}`, 'editor.errors.internal_error']);
}

/** Names the limit or the formats of the `kind` of file. An error without a translation came from the picker. */
export function describeUploadError({ code }, kind, t) {
  return t([`editor.files.${kind}.${code}`, `editor.errors.${code}`, 'editor.files.unreadable']);
}

export function describeImportError({ row, code, value }, t) {
  const cause = t([`editor.importErrors.${code}`, 'editor.importErrors.damaged_file'], { value });
  return row > 0 ? t('editor.imports.rowError', { row, cause }) : cause;
}

function describeZoneOverlap(zone, otherZones, { t, localize }) {
  const other = otherZones.find(
    ({ levelFrom, levelTo }) => levelFrom <= zone.levelTo && zone.levelFrom <= levelTo,
  );
  if (!other) {
    return null;
  }
  const levelFrom = Math.max(zone.levelFrom, other.levelFrom);
  const levelTo = Math.min(zone.levelTo, other.levelTo);
  return t('editor.form.zoneOverlap', {
    count: levelTo - levelFrom + 1,
    levels: formatLevelRange({ levelFrom, levelTo }, t),
    name: localize(other.name),
  });
}

function describeRestaurantLimit(_restaurant, otherRestaurants, locale) {
  const labels = otherRestaurants.filter(({ published }) => published).map(getRecordLabel);
  return labels.length > 0
    ? locale.t('editor.form.restaurantLimit', { names: joinLabels(labels, locale) })
    : null;
}

const DESCRIBERS_BY_CODE = { zone_overlap: describeZoneOverlap, restaurant_limit: describeRestaurantLimit };

/** True if the message of `error` names other records, so that `describeSaveError` needs the list. */
export const namesOtherRecords = (error) => error.code in DESCRIBERS_BY_CODE;

/** Translates the error of saving `values`, naming those of `records` that are in the way. */
export function describeSaveError(error, values, records, locale) {
  const otherRecords = records.filter(({ id }) => id !== values.id);
  return DESCRIBERS_BY_CODE[error.code]?.(values, otherRecords, locale) ?? describeError(error, locale.t);
}
