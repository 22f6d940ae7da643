import { Image } from 'expo-image';

export const imageCache = {
  /** Stores the image on disk, with no download if it is already there. Resolves to whether it is stored. */
  prefetch: (url) => Image.prefetch(url, 'disk').catch(() => false),
};
