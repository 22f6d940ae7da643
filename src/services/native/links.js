import * as Linking from 'expo-linking';
import { Share } from 'react-native';

export const links = {
  getInitialUrl: () => Linking.getInitialURL(),
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
  /** Rejects when no app handles `url`. */
  openUrl: (url) => Linking.openURL(url),
  shareText: (message) => Share.share({ message }),
};
