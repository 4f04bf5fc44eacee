import {useCallback, useEffect, useRef} from 'react';
import {Keyboard, ScrollView, StyleSheet, TextInput} from 'react-native';

import {GUTTER, SPACING} from '../../theme';

// Leaves room for the message below the field.
const FIELD_CLEARANCE = SPACING.xxl;

/** A padded column of fields that scrolls the focused one clear of the keyboard and the footer. */
export function FormScrollView({contentContainerStyle, ...scrollViewProps}) {
  const scrollViewRef = useRef(null);

  const revealFocusedInput = useCallback(() => {
    const scrollView = scrollViewRef.current;
    const input =
      Keyboard.isVisible() && TextInput.State.currentlyFocusedInput();
    if (!input || !scrollView?.contains(input)) {
      return;
    }
    const viewport = scrollView.getBoundingClientRect();
    const content = scrollView.getInnerViewRef().getBoundingClientRect();
    const overlap =
      input.getBoundingClientRect().bottom + FIELD_CLEARANCE - viewport.bottom;
    if (overlap > 0) {
      scrollView.scrollTo({y: viewport.top - content.top + overlap});
    }
  }, []);

  // The view shrinks before keyboardDidShow on iOS, and after it (onLayout) on Android.
  useEffect(() => {
    const subscription = Keyboard.addListener(
      'keyboardDidShow',
      revealFocusedInput,
    );
    return () => subscription.remove();
  }, [revealFocusedInput]);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentContainerStyle]}
      onLayout={revealFocusedInput}
      onFocus={revealFocusedInput}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {gap: SPACING.lg, padding: GUTTER},
});
