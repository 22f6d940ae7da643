import { MAX_PUBLISHED_RESTAURANT_COUNT } from '../../config/editorLimits';
import { formatCalendarDate, joinDetails } from '../formatters';

/** True while a type that the guide needs has nothing published: the list is then the set-up checklist. */
export const isSetUpIncomplete = (items) => items.some(({ code }) => code === 'nothing_published');

/** Returns `{title, hint}` for an item of GET /editor/attention. */
export function describeAttentionItem(item, { t, localize }) {
  if (item.code === 'nothing_published') {
    return { title: t(`editor.types.${item.type}.setUp`), hint: t(`editor.types.${item.type}.purpose`) };
  }
  const values = {
    ...item,
    context: item.levelFrom && item.levelFrom === item.levelTo ? 'single' : undefined,
    name: localize(item.label),
    date: item.date && formatCalendarDate(item.date, 'date', t),
    field: item.field && t(`editor.fields.${item.field.split('.')[0]}`),
    limit: MAX_PUBLISHED_RESTAURANT_COUNT,
  };
  const translate = (part) =>
    t([`editor.attention.codes.${item.code}.${part}`, `editor.attention.codes.unknown.${part}`], values);
  // A zone, a destination and a route often share one name.
  const typeName = item.recordId && t(`editor.types.${item.type}.title`);
  return { title: translate('title'), hint: joinDetails(typeName, translate('hint')) };
}

/** Returns the arguments of `navigate` for the screen where `item` is fixed, or null if the console has none. */
export function getAttentionTarget({ code, type: contentType, recordId, levelFrom, levelTo }) {
  if (!contentType) {
    return null;
  }
  if (recordId) {
    return ['EditorRecord', { contentType, id: recordId }];
  }
  if (levelFrom) {
    return ['EditorRecord', { contentType, initialValues: { levelFrom, levelTo } }];
  }
  return code === 'holidays_ending' ? ['EditorHolidayImport'] : ['EditorRecordList', { contentType }];
}
