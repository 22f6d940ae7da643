import { configure } from '@testing-library/react-native';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The real component loads its font asynchronously and sets state after the test has ended.
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');

// FlashList renders no row until native layout reports a size.
jest.mock('@shopify/flash-list', () => ({ FlashList: require('react-native').FlatList }));

// Screen tests run on fake timers, so this is simulated time and does not depend on the machine.
configure({ asyncUtilTimeout: 3000 });

afterEach(() => {
  jest.useRealTimers();
});

// The preset reports version 1000.0, for which React Navigation takes a deprecated path and warns.
Object.defineProperty(require('react-native').Platform, 'constants', {
  value: {
    ...require('react-native').Platform.constants,
    reactNativeVersion: { major: 0, minor: 86, patch: 3 },
    // Other Android versions fade a screen in, and the mocked native driver leaves its opacity at 0.
    Version: 28,
  },
});
