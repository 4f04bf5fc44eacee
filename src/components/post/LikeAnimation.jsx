import {useEffect, useEffectEvent, useState} from 'react';
import {Animated, Easing, StyleSheet} from 'react-native';

import {useReducedMotion} from '../../hooks/useReducedMotion';
import {Icon} from '../Icon';

const DURATION_MS = 900;
const KEYFRAMES = [0, 0.18, 0.32, 0.75, 1];

/** A heart that appears once over a post's media, then calls `onEnd`. */
export function LikeAnimation({onEnd}) {
  const isReducedMotion = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(0));
  const handleEnd = useEffectEvent(onEnd);

  useEffect(() => {
    Animated.timing(progress, {
      toValue: 1,
      duration: DURATION_MS,
      easing: Easing.linear,
      useNativeDriver: true,
    }).start(({finished}) => finished && handleEnd());
    return () => progress.stopAnimation();
  }, [progress]);

  const interpolateKeyframes = outputRange =>
    progress.interpolate({inputRange: KEYFRAMES, outputRange});
  const opacity = interpolateKeyframes([0, 1, 1, 1, 0]);
  const scale = isReducedMotion
    ? 1
    : interpolateKeyframes([0.3, 1.2, 1, 1, 1.3]);
  return (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        styles.overlay,
        {opacity, transform: [{scale}]},
      ]}>
      <Icon name="heart" size={112} color="onMedia" />
      <Icon name="heart" size={96} color="badge" style={styles.innerHeart} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  innerHeart: {position: 'absolute'},
});
