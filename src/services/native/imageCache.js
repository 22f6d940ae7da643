import { Image } from 'expo-image';

export const imageCache = {
  /** Stores the images on disk, skipping those already there. Resolves to false if one fails. */
  prefetch: (urls) => Image.prefetch(urls, 'disk'),
};
