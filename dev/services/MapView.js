import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { G, Polyline } from 'react-native-svg';

import MapMarker, { MARKER_SIZE } from '../../src/components/map/MapMarker';
import { mapPalettes, routeStroke } from '../../src/styles/mapStyles';
import { fitCamera, formatSvgPoints, toCoordinate, toPixel } from './map/camera';
import DistrictLabels from './map/DistrictLabels';
import DistrictShapes from './map/DistrictShapes';

const TOWER = { lat: 22.30339, lng: 114.16017 };
const ZOOM_PER_WHEEL_PIXEL = 0.002;

/** Draws the sample district, with the props of the phone's MapView. Drag to pan and scroll to zoom. */
export function MapView({
  markers = [],
  lines = [],
  focusPoints = [],
  edgePadding,
  onPan,
  onPressCoordinate,
  style,
}) {
  const palette = mapPalettes[useTheme().name];
  const [size, setSize] = useState(null);
  const [view, setView] = useState({ fitKey: null, camera: null, isDragged: false });

  const fittedCamera = fitCamera(focusPoints, size, edgePadding);
  const fitKey = JSON.stringify(fittedCamera);
  const camera = view.camera ?? fitCamera([TOWER], size, edgePadding);
  if (fitKey !== view.fitKey) {
    setView({ ...view, fitKey, camera: fittedCamera ?? view.camera });
  }

  function moveCamera(changes) {
    setView({ ...view, camera: { ...camera, ...changes }, isDragged: true });
    onPan?.();
  }

  function handlePointerMove({ buttons, movementX, movementY }) {
    if (buttons && (movementX || movementY)) {
      moveCamera({ x: camera.x + movementX, y: camera.y + movementY });
    }
  }

  function handleClick({ currentTarget, clientX, clientY }) {
    const { left, top } = currentTarget.getBoundingClientRect();
    if (!view.isDragged) {
      onPressCoordinate?.(toCoordinate({ x: clientX - left, y: clientY - top }, camera));
    }
  }

  return (
    <View
      testID="map"
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      onPointerDown={() => setView({ ...view, isDragged: false })}
      onPointerMove={handlePointerMove}
      onClick={handleClick}
      onWheel={({ deltaY }) => moveCamera({ scale: camera.scale * Math.exp(-deltaY * ZOOM_PER_WHEEL_PIXEL) })}
      style={[styles.map, { backgroundColor: palette.land }, style]}
    >
      {camera && <MapLayers {...{ camera, palette, lines, markers }} />}
    </View>
  );
}

function MapLayers({ camera, palette, lines, markers }) {
  return (
    <>
      <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <DistrictShapes camera={camera} palette={palette} />
        <DistrictLabels camera={camera} palette={palette} />
        {lines.map(({ id, points, color = palette.route, isDashed }) => {
          const svgPoints = formatSvgPoints(points, camera);
          return (
            <G key={id} fill="none" strokeLinecap="round" strokeLinejoin="round">
              {!isDashed && (
                <Polyline
                  points={svgPoints}
                  stroke={palette.routeCasing}
                  strokeWidth={routeStroke.casingWidth}
                />
              )}
              <Polyline
                points={svgPoints}
                stroke={color}
                strokeWidth={routeStroke.width}
                strokeDasharray={isDashed ? routeStroke.dashPattern : undefined}
              />
            </G>
          );
        })}
      </Svg>
      {markers.map((marker) => {
        const { x, y } = toPixel(marker, camera);
        return (
          <View
            key={marker.id}
            role="img"
            aria-label={marker.label}
            style={[styles.marker, { left: x, top: y }]}
          >
            <MapMarker kind={marker.kind} />
          </View>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden', userSelect: 'none', touchAction: 'none' },
  marker: { position: 'absolute', margin: -MARKER_SIZE / 2, pointerEvents: 'none' },
});
