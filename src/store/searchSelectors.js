import { createSelector } from '@reduxjs/toolkit';

import { DESTINATION_ICONS, TRANSPORT_ICONS } from '../config/icons';
import { translators } from '../locales/translators';
import { formatCalendarDate, formatRouteEntry, joinDetails } from '../utils/formatters';
import { createSearchIndex } from '../utils/textSearch';
import { createItemSelectors } from './contentSlice';
import { selectRouteEntries } from './routeSelectors';

// An entry is `{id, icon, name, keywords, formatSubtitle(locale), screen, params}`.

function translateToBoth(key) {
  return { en: translators.en(key), zh: translators.zh(key) };
}

function toRouteResult(entry) {
  return {
    id: entry.id,
    icon: DESTINATION_ICONS[entry.kind],
    name: entry.name,
    keywords: [translateToBoth(`search.keywords.${entry.kind}`)],
    formatSubtitle: (locale) => formatRouteEntry(entry, locale),
    screen: 'RouteDetail',
    params: entry.params,
  };
}

function toRestaurantResult({ id, name, cuisine, level }) {
  return {
    id,
    icon: 'restaurant-outline',
    name,
    keywords: [cuisine, translateToBoth('search.keywords.dining')],
    formatSubtitle: ({ t, localize }) => joinDetails(localize(cuisine), t('common.level', { level })),
    screen: 'Restaurant',
    params: { restaurantId: id },
  };
}

function toTransportResult({ id, mode, name, lines }) {
  return {
    id,
    icon: TRANSPORT_ICONS[mode],
    name,
    keywords: [...lines, translateToBoth(`search.keywords.${mode}`)],
    formatSubtitle: ({ localize }) => joinDetails(...lines.map(localize)),
    screen: 'Map',
    params: { pointId: id },
  };
}

function toShuttleResult({ id, name, fromStop, toStop }) {
  return {
    id,
    icon: 'bus-outline',
    name,
    keywords: [fromStop, toStop, translateToBoth('shuttle.title')],
    formatSubtitle: ({ t, localize }) => joinDetails(t('shuttle.title'), localize(toStop)),
    screen: 'Shuttle',
  };
}

function toIssueResult({ id, title, issueDate, periodicalId }, periodicals) {
  const periodicalTitle = periodicals.find((periodical) => periodical.id === periodicalId)?.title;
  return {
    id,
    icon: 'book-outline',
    name: title,
    keywords: [periodicalTitle, translateToBoth('search.keywords.issue')].filter(Boolean),
    formatSubtitle: ({ t, localize }) =>
      joinDetails(localize(periodicalTitle), formatCalendarDate(issueDate, 'monthYear', t)),
    screen: 'IssueList',
    params: { periodicalId },
  };
}

export const SEARCHED_TYPES = ['restaurants', 'transport-points', 'shuttle-lines', 'issues', 'periodicals'];

export const selectSearchIndex = createSelector(
  [selectRouteEntries, ...createItemSelectors(SEARCHED_TYPES)],
  (routeEntries, restaurants, transportPoints, shuttleLines, issues, periodicals) =>
    createSearchIndex([
      ...routeEntries.map(toRouteResult),
      ...restaurants.map(toRestaurantResult),
      ...transportPoints.map(toTransportResult),
      ...shuttleLines.map(toShuttleResult),
      ...issues.map((issue) => toIssueResult(issue, periodicals)),
    ]),
);
