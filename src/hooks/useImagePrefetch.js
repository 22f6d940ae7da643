import { createSelector } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';

import { createItemSelectors } from '../store/contentSlice';
import { selectIsForeground, selectIsOnline } from '../store/deviceSlice';
import { useServices } from './useServices';

const selectImagePaths = createSelector(
  createItemSelectors(['routes', 'restaurants', 'issues', 'building']),
  (routes, restaurants, issues, buildings) => {
    const paths = [
      ...routes.flatMap((route) => route.steps.map((step) => step.imageUrl)),
      ...restaurants.map((restaurant) => restaurant.photoUrl),
      ...issues.map((issue) => issue.coverUrl),
      ...buildings.flatMap((building) => [building.heroDayUrl, building.heroNightUrl]),
    ];
    return [...new Set(paths.filter(Boolean))];
  },
);

/** Stores content images ahead of need, because the car park and the lifts have no signal. */
export function useImagePrefetch() {
  const { apiUrl, imageCache } = useServices();
  const imagePaths = useSelector(selectImagePaths);
  const isActive = useSelector((state) => selectIsOnline(state) && selectIsForeground(state));

  useEffect(() => {
    if (isActive && imagePaths.length > 0) {
      imageCache.prefetch(imagePaths.map((path) => apiUrl + path));
    }
  }, [isActive, imagePaths, apiUrl, imageCache]);
}
