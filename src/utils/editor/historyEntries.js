import { BAND_COLOURS } from '../../styles/bandColours';
import { formatCalendarDate, formatFileSize } from '../formatters';
import { toHongKongTime } from '../hongKongTime';
import { DAY_TYPES } from '../serviceDays';
import { listChangedFields } from './recordChanges';
import { joinLabels } from './recordLabels';
import { listDayTimes } from './timetableTimes';

const joinLines = (lines) => lines.filter(Boolean).join('\n');

const formatText = ({ en, zh }) => joinLines([en, zh]);
const formatPoint = ({ lat, lng }) => `${lat}, ${lng}`;
const formatDate = (date, { t }) => formatCalendarDate(date, 'date', t);
const formatInstant = (instant, { t }) => toHongKongTime(instant).format(t('formats.dateTime'));
const formatBoolean = (value, { t }) => t(value ? 'editor.history.yes' : 'editor.history.no');
const formatChoice = (value, { t, field }) => t(`editor.choices.${field}.${value}`);
const formatImage = (_url, { t }) => t('editor.history.uploaded');

function formatReferences(ids, context) {
  const labels = [ids]
    .flat()
    .map((id) => context.labelsById.get(id) ?? { en: context.t('editor.form.unknownReference') });
  return joinLabels(labels, context);
}

function formatColour(colour, { t }) {
  const name = Object.keys(BAND_COLOURS).find((key) => BAND_COLOURS[key] === colour.toUpperCase());
  return name ? t(`editor.choices.colour.${name}`) : colour;
}

function formatDepartures(departures, { t }) {
  return joinLines(
    DAY_TYPES.map((dayType) => {
      const times = listDayTimes(departures, dayType).join(t('editor.listSeparator'));
      return times && t('editor.history.dayTimes', { dayName: t(`shuttle.dayTypes.${dayType}`), times });
    }),
  );
}

const FORMATTERS_BY_FIELD = {
  colour: formatColour,
  coverUrl: formatImage,
  date: formatDate,
  departures: formatDepartures,
  driveEntrance: formatPoint,
  endsAt: formatInstant,
  heroDayUrl: formatImage,
  heroNightUrl: formatImage,
  issueDate: formatDate,
  kind: formatChoice,
  lines: joinLabels,
  mode: formatChoice,
  pdfUrl: (_url, { snapshot }) => formatFileSize(snapshot.sizeBytes),
  periodicalId: formatReferences,
  photoUrl: formatImage,
  routeFromLobbyId: formatReferences,
  routeFromValetId: formatReferences,
  routeId: formatReferences,
  severity: formatChoice,
  startsAt: formatInstant,
  stepFree: formatBoolean,
  stepFreeRouteId: formatReferences,
  steps: (steps, { localize }) =>
    joinLines(steps.map(({ text }, index) => `${index + 1}. ${localize(text)}`)),
  suspendedLineIds: formatReferences,
  walkEntrance: formatPoint,
};

function formatField(context) {
  const value = context.snapshot[context.field] ?? null;
  const formatValue = FORMATTERS_BY_FIELD[context.field] ?? (value?.en === undefined ? String : formatText);
  return (value !== null && formatValue(value, context)) || context.t('editor.form.none');
}

/**
 * Returns `[{field, text, isChanged}]` for the `fields` of a history entry's `snapshot`.
 * `context` is `{t, localize, labelsById}`; `labelsById` maps the id of a referenced record to its name.
 */
export function describeSnapshot(fields, snapshot, previousSnapshot, context) {
  const changedFields = previousSnapshot ? listChangedFields(previousSnapshot, snapshot) : [];
  return fields.map((field) => ({
    field,
    text: formatField({ ...context, field, snapshot }),
    isChanged: changedFields.includes(field),
  }));
}
