import { formatCalendarDate, formatFileSize, formatLevelRange, joinDetails } from '../formatters';

export const getRecordLabel = (record) => record.name ?? record.title ?? record.use;

/** Joins `{en, zh}` values into a list in a sentence. */
export function joinLabels(labels, { t, localize }) {
  return labels.map(localize).join(t('editor.listSeparator'));
}

const DETAILS_BY_TYPE = {
  building: ({ address }, { localize }) => [localize(address)],
  'building-facts': (fact, { t }) => [formatLevelRange(fact, t)],
  destinations: ({ kind, level }, { t }) => [t(`editor.choices.kind.${kind}`), t('common.level', { level })],
  holidays: ({ date }, { t }) => [formatCalendarDate(date, 'date', t)],
  issues: ({ issueDate, sizeBytes }, { t }) => [
    formatCalendarDate(issueDate, 'date', t),
    formatFileSize(sizeBytes),
  ],
  'lobby-zones': (zone, { t }) => [
    formatLevelRange(zone, t),
    `${t('editor.fields.liftBank')} ${zone.liftBank}`,
  ],
  notices: ({ severity, suspendedLineIds }, { t }) => [
    t(`editor.choices.severity.${severity}`),
    suspendedLineIds.length > 0 && t('editor.suspension.lineCount', { count: suspendedLineIds.length }),
  ],
  periodicals: ({ sortOrder }, { t }) => [t('editor.list.position', { sortOrder })],
  restaurants: ({ cuisine }, { localize }) => [localize(cuisine)],
  routes: ({ steps, stepFree }, { t }) => [
    t('editor.steps.count', { count: steps.length }),
    stepFree && t('editor.fields.stepFree'),
  ],
  'shuttle-lines': ({ departures }, { t }) => [t('editor.timetable.count', { count: departures.length })],
  'transport-points': ({ mode, walkMinutes }, { t }) => [
    t(`editor.choices.mode.${mode}`),
    t('editor.list.walkTime', { count: walkMinutes }),
  ],
};

/** Returns the subtitle of a record in a list. `locale` is `{t, localize}`. */
export function describeRecord(contentType, record, locale) {
  return joinDetails(...DETAILS_BY_TYPE[contentType](record, locale));
}
