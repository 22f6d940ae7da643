import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { ThemeProvider } from 'react-native-paper';

import { googleMapStyles } from '../../styles/mapStyles';
import { themes } from '../../styles/themes';
import { MapView } from './MapView';

const mockAnimateToRegion = jest.fn();

jest.mock('expo-constants', () => ({ expoConfig: { extra: { hasGoogleMapsKey: true } } }));
jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  function NativeMap({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    return <View testID="native-map" {...props} />;
  }
  return { __esModule: true, default: NativeMap, Marker: 'Marker', Polyline: 'Polyline' };
});

const TOWER = { lat: 22.3, lng: 114.16 };
const STATION = { lat: 22.31, lng: 114.17 };

function createMap(props, themeName = 'day') {
  return (
    <ThemeProvider theme={themes[themeName]}>
      <MapView {...props} />
    </ThemeProvider>
  );
}

const getNativeMap = () => screen.getByTestId('native-map');

function renderReadyMap(props) {
  render(createMap(props));
  fireEvent(getNativeMap(), 'mapReady');
  mockAnimateToRegion.mockClear();
}

test('the night theme styles both Apple Maps and Google Maps', () => {
  render(createMap({}, 'night'));

  expect(getNativeMap().props).toMatchObject({
    userInterfaceStyle: 'dark',
    customMapStyle: googleMapStyles.night,
  });
});

test("markers and lines take the library's coordinates", () => {
  const markers = [{ id: 'tower', kind: 'tower', label: 'Harbour Crest', ...TOWER }];
  render(createMap({ markers, lines: [{ id: 'walk', points: [TOWER], isDashed: true }] }));

  const expected = { latitude: 22.3, longitude: 114.16 };
  expect(screen.UNSAFE_getByType('Marker').props.coordinate).toEqual(expected);
  expect(screen.UNSAFE_getByType('Polyline').props.coordinates).toEqual([expected]);
});

test('padding is withheld until the map is ready', () => {
  const edgePadding = { top: 1, right: 2, bottom: 3, left: 4 };
  render(createMap({ edgePadding }));
  expect(getNativeMap().props.mapPadding).toBeUndefined();

  fireEvent(getNativeMap(), 'mapReady');

  expect(getNativeMap().props.mapPadding).toEqual(edgePadding);
});

test('the camera moves to new focus points', () => {
  renderReadyMap({ focusPoints: [TOWER] });

  screen.rerender(createMap({ focusPoints: [STATION] }));

  expect(mockAnimateToRegion.mock.calls[0][0]).toMatchObject({ latitude: 22.31, longitude: 114.17 });
});

test.each([
  ['equal', [{ ...TOWER }]],
  ['empty', []],
])('the camera stays put for %s focus points', (_, focusPoints) => {
  renderReadyMap({ focusPoints: [TOWER] });

  screen.rerender(createMap({ focusPoints }));

  expect(mockAnimateToRegion).not.toHaveBeenCalled();
});

test.each(['press', 'poiClick'])('a %s event reports its coordinate', (eventName) => {
  const onPressCoordinate = jest.fn();
  render(createMap({ onPressCoordinate }));

  fireEvent(getNativeMap(), eventName, {
    nativeEvent: { coordinate: { latitude: 22.3, longitude: 114.16 } },
  });

  expect(onPressCoordinate).toHaveBeenCalledWith(TOWER);
});

test('a map that picks a coordinate has no custom marker to intercept presses', () => {
  const markers = [{ id: 'selection', kind: 'point', label: 'Position', ...TOWER }];

  render(createMap({ markers, onPressCoordinate: jest.fn() }));

  expect(screen.UNSAFE_getByType('Marker').children).toEqual([]);
});

test('a dashed line that turns solid is mounted again, above its casing', () => {
  render(createMap({ lines: [{ id: 'leg', points: [TOWER, STATION], isDashed: true }] }));
  const dashedLine = screen.UNSAFE_getByType('Polyline');

  screen.rerender(createMap({ lines: [{ id: 'leg', points: [TOWER, STATION] }] }));

  expect(screen.UNSAFE_getAllByType('Polyline').includes(dashedLine)).toBe(false);
});

test('without a Google Maps key there is no map on Android, and still one on iOS', () => {
  jest.resetModules();
  jest.doMock('expo-constants', () => ({ expoConfig: { extra: { hasGoogleMapsKey: false } } }));

  const actual = require('./MapView').MapView;

  expect(actual).toEqual(Platform.OS === 'android' ? null : expect.any(Function));
});
