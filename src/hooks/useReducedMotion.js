import {useSyncExternalStore} from 'react';
import {AccessibilityInfo} from 'react-native';

// Read once for the whole app, so that a component knows it on its first render.
let isReducedMotion = false;
const listeners = new Set();

function setReducedMotion(isEnabled) {
  isReducedMotion = isEnabled;
  listeners.forEach(listener => listener());
}

function addListener(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

AccessibilityInfo.isReduceMotionEnabled().then(setReducedMotion);
AccessibilityInfo.addEventListener('reduceMotionChanged', setReducedMotion);

export function useReducedMotion() {
  return useSyncExternalStore(addListener, () => isReducedMotion);
}
