import {
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import {flushSync} from 'react-dom';
import {View} from 'react-native';

import {drawStreetMap} from './drawStreetMap';
import {FakeMarker} from './FakeMarker';
import {createProjection} from './projection';
import {usePointerGesture} from './usePointerGesture';
import {useIsDarkTheme} from '../../../src/theme';

const MIN_RADIUS_KM = 0.05;
const MAX_RADIUS_KM = 60;
const WHEEL_DELTA_PER_ZOOM_LEVEL = 300;

const VIEWPORT_STYLE = {
  position: 'absolute',
  inset: 0,
  overflow: 'clip',
  isolation: 'isolate',
  touchAction: 'none',
  userSelect: 'none',
};
const CANVAS_STYLE = {width: '100%', height: '100%', cursor: 'grab'};

/** NativeMap's interface on a canvas. A drag pans, and the wheel or a pinch zooms. */
export function FakeMap({
  ref,
  initialArea,
  markers,
  isInteractive = true,
  style,
  onPress,
  onUserMove,
}) {
  const canvasRef = useRef(null);
  const isDarkTheme = useIsDarkTheme();
  const [area, setArea] = useState(initialArea);
  const [size, setSize] = useState(null);
  const projection = useMemo(
    () => size && createProjection(area, size),
    [area, size],
  );

  useImperativeHandle(ref, () => ({showArea: setArea}));
  useLayoutEffect(() => {
    if (projection) {
      drawStreetMap(canvasRef.current, {projection, isDarkTheme});
    }
  }, [projection, isDarkTheme]);

  function updateArea(changes) {
    const nextArea = {...area, ...changes};
    // Synchronous, so that the next pointer event reads the new area.
    flushSync(() => setArea(nextArea));
    return nextArea;
  }

  function zoomMap(scale) {
    const radiusKm = Math.max(MIN_RADIUS_KM, area.radiusKm / scale);
    return updateArea({radiusKm: Math.min(MAX_RADIUS_KM, radiusKm)});
  }

  function handleTap({target, nativeEvent: {offsetX: x, offsetY: y}}) {
    const markerId = target.closest('[data-marker-id]')?.dataset.markerId;
    if (markerId) {
      markers.find(({id}) => id === markerId).onPress();
    } else {
      onPress?.(projection.getPosition({x, y}));
    }
  }

  const gestureHandlers = {
    ...usePointerGesture({
      onDrag: ({x, y}) =>
        updateArea(
          projection.getPosition({
            x: size.width / 2 - x,
            y: size.height / 2 - y,
          }),
        ),
      onPinch: zoomMap,
      onDragEnd: () => onUserMove?.(area),
      onTap: handleTap,
    }),
    onWheel({deltaY}) {
      const nextArea = zoomMap(2 ** (-deltaY / WHEEL_DELTA_PER_ZOOM_LEVEL));
      onUserMove?.(nextArea);
    },
  };

  function handleLayout({nativeEvent: {layout}}) {
    // A screen behind another one has no size.
    if (layout.width > 0 && layout.height > 0) {
      setSize(layout);
    }
  }

  return (
    <View testID="map" style={style} onLayout={handleLayout}>
      {projection && (
        <div style={VIEWPORT_STYLE} {...(isInteractive && gestureHandlers)}>
          <canvas ref={canvasRef} style={CANVAS_STYLE} />
          {markers.map(marker => (
            <FakeMarker
              key={marker.id}
              marker={marker}
              projection={projection}
            />
          ))}
        </div>
      )}
    </View>
  );
}
