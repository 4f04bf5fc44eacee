import {useEffect, useState} from 'react';
import {Animated, View} from 'react-native';

import {useReducedMotion} from '../../hooks/useReducedMotion';
import {RADIUS, useColors} from '../../theme';

const PULSE_DURATION_MS = 1400;

export function SkeletonBox({
  width = '100%',
  height = 16,
  radius = RADIUS.control,
  style,
}) {
  return (
    <View
      style={[
        {
          width,
          height,
          borderRadius: radius,
          backgroundColor: useColors().surface,
        },
        style,
      ]}
    />
  );
}

/** Pulses its SkeletonBox children, and announces them as one loading indicator. */
export function Skeleton({style, children}) {
  const isReducedMotion = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (isReducedMotion) {
      return undefined;
    }
    const animation = Animated.loop(
      Animated.timing(progress, {
        toValue: 1,
        duration: PULSE_DURATION_MS,
        useNativeDriver: true,
      }),
    );
    animation.start();
    return () => animation.stop();
  }, [progress, isReducedMotion]);

  const opacity = progress.interpolate({
    inputRange: [0, 0.5, 1],
    outputRange: [1, 0.5, 1],
  });
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[{opacity}, style]}>
      {children}
    </Animated.View>
  );
}
