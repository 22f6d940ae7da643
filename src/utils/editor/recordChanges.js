import { isPlainObject } from '@reduxjs/toolkit';

const isEqual = (first, second) => JSON.stringify(first) === JSON.stringify(second);

/** Returns the top-level fields of `current` whose values differ from those of `previous`. */
export function listChangedFields(previous, current) {
  return Object.keys(current).filter((field) => !isEqual(previous[field], current[field]));
}

/**
 * A three-way merge: `latest`, with every value that `edited` changed from `base`.
 * An array is one value, because its items have no identity to merge by.
 */
export function mergeChanges(base, edited, latest) {
  if (![base, edited, latest].every(isPlainObject)) {
    return isEqual(base, edited) ? latest : edited;
  }
  const entries = Object.keys(latest).map((key) => [key, mergeChanges(base[key], edited[key], latest[key])]);
  return Object.fromEntries(entries);
}
