import {useEffect, useImperativeHandle, useRef, useState} from 'react';
import MapView, {Marker, PROVIDER_GOOGLE} from 'react-native-maps';

import {useReducedMotion} from '../../hooks/useReducedMotion';
import {useIsDarkTheme} from '../../theme';
import {getKmPerLongitudeDegree, KM_PER_LATITUDE_DEGREE} from '../mapGeometry';
import {DARK_MAP_STYLE, LIGHT_MAP_STYLE} from './googleMapStyles';

const CAMERA_DURATION_MS = 350;
const MARKER_TRACKING_DURATION_MS = 500;

/**
 * @typedef {object} MapMarker
 * @property {string} id
 * @property {number} lat
 * @property {number} lng
 * @property {string} label For screen readers.
 * @property {import('react').ReactNode} content Redrawn when `label`, `isSelected` or the theme changes.
 * @property {number} [anchorY] The coordinate's position in `content`, from 0 (top) to 1 (bottom, the default).
 * @property {boolean} [isSelected]
 * @property {number} [zIndex]
 * @property {() => void} [onPress]
 * @property {(position: {lat: number, lng: number}) => void} [onDragEnd] Makes the marker draggable.
 */

function convertAreaToRegion({lat, lng, radiusKm}) {
  return {
    latitude: lat,
    longitude: lng,
    latitudeDelta: (2 * radiusKm) / KM_PER_LATITUDE_DEGREE,
    longitudeDelta: (2 * radiusKm) / getKmPerLongitudeDegree(lat),
  };
}

function convertRegionToArea(region) {
  const {latitude: lat, longitude: lng} = region;
  const heightKm = region.latitudeDelta * KM_PER_LATITUDE_DEGREE;
  // longitudeDelta is negative when the region spans the 180th meridian.
  const widthKm =
    ((region.longitudeDelta + 360) % 360) * getKmPerLongitudeDegree(lat);
  return {lat, lng, radiusKm: Math.min(widthKm, heightKm) / 2};
}

function readEventPosition({nativeEvent: {coordinate}}) {
  return {lat: coordinate.latitude, lng: coordinate.longitude};
}

/** @param {{marker: MapMarker}} props */
function NativeMarker({marker}) {
  const {lat, lng, label, anchorY = 1, isSelected, onPress, onDragEnd} = marker;
  // Google Maps rasterizes a tracked marker on every frame, so tracking is on only after a change.
  const contentKey = `${label}:${isSelected}:${useIsDarkTheme()}`;
  const [drawnContentKey, setDrawnContentKey] = useState(null);
  useEffect(() => {
    const timer = setTimeout(
      () => setDrawnContentKey(contentKey),
      MARKER_TRACKING_DURATION_MS,
    );
    return () => {
      clearTimeout(timer);
      setDrawnContentKey(null);
    };
  }, [contentKey]);

  return (
    <Marker
      accessibilityLabel={label}
      coordinate={{latitude: lat, longitude: lng}}
      anchor={{x: 0.5, y: anchorY}}
      zIndex={marker.zIndex}
      draggable={Boolean(onDragEnd)}
      tracksViewChanges={contentKey !== drawnContentKey}
      stopPropagation
      onPress={() => onPress?.()}
      onDragEnd={event => onDragEnd(readEventPosition(event))}>
      {marker.content}
    </Marker>
  );
}

/**
 * A street map of `initialArea` with `markers`. `ref.showArea(area)` moves it,
 * `onUserMove(area)` follows a pan or zoom, and `onPress({lat, lng})` follows a
 * tap outside the markers. An area is a MapArea.
 */
export function NativeMap({
  ref,
  initialArea,
  markers,
  isInteractive = true,
  style,
  onPress,
  onUserMove,
}) {
  const mapRef = useRef(null);
  const durationMs = useReducedMotion() ? 0 : CAMERA_DURATION_MS;
  // The native view ignores camera commands until onMapReady.
  const cameraRef = useRef({isReady: false, requestedArea: null});

  function updateCamera(changes) {
    const {isReady, requestedArea} = Object.assign(cameraRef.current, changes);
    if (isReady && requestedArea) {
      cameraRef.current.requestedArea = null;
      mapRef.current.animateToRegion(
        convertAreaToRegion(requestedArea),
        durationMs,
      );
    }
  }

  useImperativeHandle(ref, () => ({
    showArea: requestedArea => updateCamera({requestedArea}),
  }));

  function handlePress(event) {
    if (event.nativeEvent.action !== 'marker-press') {
      onPress?.(readEventPosition(event));
    }
  }

  function handleRegionChange(region, {isGesture}) {
    if (isGesture) {
      onUserMove?.(convertRegionToArea(region));
    }
  }

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      initialRegion={convertAreaToRegion(initialArea)}
      customMapStyle={useIsDarkTheme() ? DARK_MAP_STYLE : LIGHT_MAP_STYLE}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      showsIndoors={false}
      moveOnMarkerPress={false}
      style={style}
      onMapReady={() => updateCamera({isReady: true})}
      onPress={handlePress}
      onRegionChangeComplete={handleRegionChange}>
      {markers.map(marker => (
        <NativeMarker key={marker.id} marker={marker} />
      ))}
    </MapView>
  );
}
