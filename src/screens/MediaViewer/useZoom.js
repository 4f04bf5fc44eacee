import {useRef, useState} from 'react';
import {Animated} from 'react-native';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';

import {
  clampTransform,
  IDENTITY_TRANSFORM,
  zoomAroundPoint,
} from './zoomTransform';
import {useReducedMotion} from '../../hooks/useReducedMotion';

const DOUBLE_TAP_SCALE = 2.5;
const ZOOM_DURATION_MS = 220;
const MAX_TAP_DISTANCE = 24;

/** Pinch, double-tap and pan for content of `size` that is centred in `viewport`. */
export function useZoom({size, viewport, isZoomed, onZoomChange}) {
  const duration = useReducedMotion() ? 0 : ZOOM_DURATION_MS;
  const transformRef = useRef(IDENTITY_TRANSFORM);
  const [values] = useState(() => ({
    scale: new Animated.Value(1),
    x: new Animated.Value(0),
    y: new Animated.Value(0),
  }));

  function setTransform(transform, {isAnimated} = {}) {
    transformRef.current = clampTransform(transform, {size, viewport});
    for (const [name, toValue] of Object.entries(transformRef.current)) {
      if (isAnimated) {
        Animated.timing(values[name], {
          toValue,
          duration,
          useNativeDriver: true,
        }).start();
      } else {
        values[name].setValue(toValue);
      }
    }
  }

  const getZoomedTransform = (factor, point) =>
    zoomAroundPoint(transformRef.current, {factor, point, viewport});

  const pinchGesture = usePinchGesture({
    onUpdate: ({scaleChange, focalX, focalY}) =>
      setTransform(getZoomedTransform(scaleChange, {x: focalX, y: focalY})),
    onDeactivate: () => onZoomChange(transformRef.current.scale > 1),
  });
  const panGesture = usePanGesture({
    enabled: isZoomed,
    averageTouches: true,
    onUpdate({changeX, changeY}) {
      const {scale, x, y} = transformRef.current;
      setTransform({scale, x: x + changeX, y: y + changeY});
    },
  });
  const doubleTapGesture = useTapGesture({
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate({x, y}) {
      setTransform(
        isZoomed
          ? IDENTITY_TRANSFORM
          : getZoomedTransform(DOUBLE_TAP_SCALE, {x, y}),
        {isAnimated: true},
      );
      onZoomChange(!isZoomed);
    },
  });

  return {
    gesture: useSimultaneousGestures(
      pinchGesture,
      panGesture,
      doubleTapGesture,
    ),
    transform: [
      {translateX: values.x},
      {translateY: values.y},
      {scale: values.scale},
    ],
  };
}
