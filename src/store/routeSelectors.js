import { createSelector } from '@reduxjs/toolkit';

import { listRouteEntries } from '../utils/routeEntries';
import { createItemSelectors } from './contentSlice';

export const selectRouteEntries = createSelector(
  createItemSelectors(['destinations', 'lobby-zones', 'routes', 'restaurants']),
  (destinations, zones, routes, restaurants) =>
    listRouteEntries({ destinations, zones, routes, restaurants }),
);
