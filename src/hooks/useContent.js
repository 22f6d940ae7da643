import { useSelector } from 'react-redux';

import { selectContentItems } from '../store/contentSlice';

/** Returns the cached published records of one type; an empty array before the first fetch. */
export function useContent(contentType) {
  return useSelector((state) => selectContentItems(state, contentType));
}

/** Returns one published record, or undefined. */
export function useContentRecord(contentType, id) {
  return useContent(contentType).find((record) => record.id === id);
}

/** Returns the published building, or undefined. */
export function useBuilding() {
  return useContent('building')[0];
}
