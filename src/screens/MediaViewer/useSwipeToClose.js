import {useState} from 'react';
import {Animated} from 'react-native';
import {usePanGesture} from 'react-native-gesture-handler';

import {useReducedMotion} from '../../hooks/useReducedMotion';

const ACTIVATION_OFFSETS = [-16, 16];
const CLOSE_DISTANCE = 120;
const CLOSE_VELOCITY = 900;
const FADE_DISTANCE = 400;
const RETURN_DURATION_MS = 180;

/** A vertical drag that moves the content, fades the backdrop and ends in `onClose`. */
export function useSwipeToClose({isEnabled, onClose}) {
  const duration = useReducedMotion() ? 0 : RETURN_DURATION_MS;
  const [translateY] = useState(() => new Animated.Value(0));

  const gesture = usePanGesture({
    enabled: isEnabled,
    maxPointers: 1,
    activeOffsetY: ACTIVATION_OFFSETS,
    failOffsetX: ACTIVATION_OFFSETS,
    onUpdate: ({translationY}) => translateY.setValue(translationY),
    onDeactivate({translationY, velocityY, canceled}) {
      const isPastThreshold =
        Math.abs(translationY) > CLOSE_DISTANCE ||
        Math.abs(velocityY) > CLOSE_VELOCITY;
      if (isPastThreshold && !canceled) {
        onClose();
      } else {
        Animated.timing(translateY, {
          toValue: 0,
          duration,
          useNativeDriver: true,
        }).start();
      }
    },
  });

  const opacity = translateY.interpolate({
    inputRange: [-FADE_DISTANCE, 0, FADE_DISTANCE],
    outputRange: [0, 1, 0],
    extrapolate: 'clamp',
  });
  return {gesture, translateY, opacity};
}
