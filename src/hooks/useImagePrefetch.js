import { createSelector } from '@reduxjs/toolkit';
import { useEffect, useRef } from 'react';
import { useSelector } from 'react-redux';

import { createItemSelectors } from '../store/contentSlice';
import { selectCanSync, selectNow } from '../store/deviceSlice';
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

/**
 * Stores content images ahead of need, because the car park and the lifts have no signal.
 * A failed image is retried each minute. A stored one is not requested again, because Android decodes it each time.
 */
export function useImagePrefetch() {
  const { apiUrl, imageCache } = useServices();
  const imagePaths = useSelector(selectImagePaths);
  const now = useSelector(selectNow);
  const canSync = useSelector(selectCanSync);
  const requestedPaths = useRef(new Set());

  useEffect(() => {
    async function prefetchImage(path) {
      requestedPaths.current.add(path);
      if (!(await imageCache.prefetch(apiUrl + path))) {
        requestedPaths.current.delete(path);
      }
    }

    if (canSync) {
      imagePaths.filter((path) => !requestedPaths.current.has(path)).forEach(prefetchImage);
    }
  }, [canSync, imagePaths, now, apiUrl, imageCache]);
}
