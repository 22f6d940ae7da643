import Constants from 'expo-constants';
import { useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import NativeMap, { Marker, Polyline } from 'react-native-maps';
import { useTheme } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';

import MapMarker from '../../components/map/MapMarker';
import { googleMapStyles, mapPalettes, routeStroke } from '../../styles/mapStyles';
import { computeRegion } from '../../utils/geometry';

const CAMERA_DURATION_MS = 450;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

const toCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

/**
 * `markers` is `[{id, kind, lat, lng, label}]` and `lines` is `[{id, points, color?, isDashed?}]`.
 * The camera moves when `focusPoints` or `edgePadding` change, and stays put while `focusPoints` is empty.
 * `onPan` reports that the user dragged the map.
 */
function PlatformMapView({
  markers = [],
  lines = [],
  focusPoints = [],
  edgePadding,
  onPan,
  onPressCoordinate,
  style,
}) {
  const theme = useTheme();
  const isMotionReduced = useReducedMotion();
  const mapRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const region = computeRegion(focusPoints);
  const cameraKey = JSON.stringify({ region, edgePadding });

  useEffect(() => {
    const camera = JSON.parse(cameraKey);
    if (isReady && camera.region) {
      mapRef.current.animateToRegion(camera.region, isMotionReduced ? 0 : CAMERA_DURATION_MS);
    }
  }, [cameraKey, isReady, isMotionReduced]);

  function handlePress({ nativeEvent: { coordinate } }) {
    onPressCoordinate?.({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  return (
    <NativeMap
      ref={mapRef}
      style={style}
      initialRegion={region ?? undefined}
      // Android applies the padding to a map object that is null until onMapReady.
      mapPadding={isReady ? edgePadding : undefined}
      // Apple Maps follows userInterfaceStyle. Google Maps reads it once, but follows customMapStyle.
      userInterfaceStyle={theme.dark ? 'dark' : 'light'}
      customMapStyle={googleMapStyles[theme.name]}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      onMapReady={() => setIsReady(true)}
      onPanDrag={onPan}
      onPress={handlePress}
      // Google Maps reports a press on a labelled place, such as a station, through this event alone.
      onPoiClick={handlePress}
    >
      {lines.map((line) => (
        // Apple Maps ignores zIndex and draws in the order of mounting, so a casing cannot be added later.
        <RouteLine
          key={`${line.id} ${Boolean(line.isDashed)}`}
          line={line}
          palette={mapPalettes[theme.name]}
        />
      ))}
      {markers.map((marker) => (
        <PlaceMarker key={marker.id} marker={marker} isSystemPin={Boolean(onPressCoordinate)} />
      ))}
    </NativeMap>
  );
}

/** The transparent frame of a MapMarker takes presses, so a map that picks a coordinate uses the system's pin. */
function PlaceMarker({ marker, isSystemPin }) {
  const coordinate = toCoordinate(marker);
  if (isSystemPin) {
    return <Marker coordinate={coordinate} accessibilityLabel={marker.label} />;
  }
  return (
    <Marker coordinate={coordinate} anchor={CENTER_ANCHOR} title={marker.label}>
      <MapMarker kind={marker.kind} />
    </Marker>
  );
}

function RouteLine({ line, palette }) {
  const coordinates = line.points.map(toCoordinate);
  return (
    <>
      {!line.isDashed && (
        <Polyline
          coordinates={coordinates}
          strokeColor={palette.routeCasing}
          strokeWidth={routeStroke.casingWidth}
          zIndex={1}
        />
      )}
      <Polyline
        coordinates={coordinates}
        strokeColor={line.color ?? palette.route}
        strokeWidth={routeStroke.width}
        lineCap="round"
        lineDashPattern={line.isDashed ? routeStroke.dashPattern : undefined}
        zIndex={2}
      />
    </>
  );
}

// Google's SDK crashes the app when a map is created without an API key.
const isMapSupported = Platform.OS !== 'android' || Boolean(Constants.expoConfig?.extra?.hasGoogleMapsKey);

export const MapView = isMapSupported ? PlatformMapView : null;
