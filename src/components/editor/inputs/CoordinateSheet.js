import { useEffect, useState } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';

import { MAX_TEXT_LENGTH } from '../../../config/editorLimits';
import { useBuilding } from '../../../hooks/useContent';
import { useLocale } from '../../../hooks/useLocale';
import { useServices } from '../../../hooks/useServices';
import { selectIsOnline } from '../../../store/deviceSlice';
import { layout } from '../../../styles/layout';
import { radii } from '../../../styles/metrics';
import AppText from '../../AppText';
import Button from '../../Button';
import FieldError from '../../FieldError';
import PlaceSuggestions from '../../journey/PlaceSuggestions';
import MapCredit from '../../map/MapCredit';
import EditorSheet from '../EditorSheet';
import OutlinedInput from './OutlinedInput';

/** Two corners of the view over Victoria Harbour that the map opens at when nothing has a position yet. */
const HARBOUR_BOUNDS = [
  { lat: 22.285, lng: 114.15 },
  { lat: 22.315, lng: 114.18 },
];

const MAP_HEIGHT_FRACTION = 0.34;

/** Picks a point by searching for a place, by tapping the map, or by one after the other. */
export default function CoordinateSheet({ title, initialPoint, onSelect, onClose }) {
  const { t } = useLocale();
  const { MapView } = useServices();
  const isOnline = useSelector(selectIsOnline);
  const building = useBuilding();
  const { height } = useWindowDimensions();
  const [isSearchFocused, setIsSearchFocused] = useState(false);
  const [query, setQuery] = useState('');
  const [point, setPoint] = useState(initialPoint);
  const [center, setCenter] = useState(initialPoint ?? building);
  const isSearching = query.trim() !== '';

  // Android's back button hides the keyboard but leaves the input focused, and so the map hidden.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', () => Keyboard.dismiss());
    return () => subscription.remove();
  }, []);

  function selectPlace({ lat, lng }) {
    Keyboard.dismiss();
    setQuery('');
    setPoint({ lat, lng });
    setCenter({ lat, lng });
  }

  // The map is in the footer, because inside the sheet's scroll view it would not receive drags on Android.
  // It gives its room to the keyboard during a search.
  const footer = !isSearching && !isSearchFocused && (
    <>
      {MapView && (
        <View style={[styles.map, { height: height * MAP_HEIGHT_FRACTION }]}>
          <MapView
            markers={point ? [{ id: 'selection', kind: 'point', label: title, ...point }] : []}
            focusPoints={center ? [center] : HARBOUR_BOUNDS}
            onPressCoordinate={setPoint}
            style={layout.fill}
          />
        </View>
      )}

      <Button label={t('editor.coordinates.confirm')} disabled={!point} onPress={() => onSelect(point)} />
    </>
  );

  return (
    <EditorSheet title={title} onClose={onClose} footer={footer}>
      <OutlinedInput
        label={t('editor.coordinates.search')}
        value={query}
        onChangeText={setQuery}
        onFocusChange={setIsSearchFocused}
        maxLength={MAX_TEXT_LENGTH.standard}
        autoCorrect={false}
        returnKeyType="search"
      />
      {isSearching && !isOnline && <FieldError message={t('editor.errors.offline')} />}
      {isSearching && isOnline && (
        <>
          <PlaceSuggestions query={query.trim()} onSelect={selectPlace} />
          <MapCredit />
        </>
      )}
      {footer && (
        <AppText variant="caption">
          {t(MapView ? 'editor.coordinates.tapHint' : 'editor.coordinates.noMap')}
        </AppText>
      )}
    </EditorSheet>
  );
}

const styles = StyleSheet.create({
  map: { borderRadius: radii.card, overflow: 'hidden' },
});
