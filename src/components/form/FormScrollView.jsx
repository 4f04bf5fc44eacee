import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {Keyboard, ScrollView, StyleSheet, TextInput} from 'react-native';

import {GUTTER, SPACING} from '../../theme';

// Leaves room for the message below the field.
const FIELD_CLEARANCE = SPACING.xxl;

function measureBottomEdge(element) {
  return new Promise(resolve =>
    element.measureInWindow((x, y, width, height) => resolve(y + height)),
  );
}

/** A padded column of fields that scrolls the focused one clear of the keyboard and the footer. */
export function FormScrollView({contentContainerStyle, ...scrollViewProps}) {
  const scrollViewRef = useRef(null);
  const scrollOffset = useRef(0);
  const isFocused = useIsFocused();

  useEffect(() => {
    async function revealFocusedInput() {
      const input = TextInput.State.currentlyFocusedInput();
      const scrollView = scrollViewRef.current;
      if (!input || !isFocused) {
        return;
      }
      const overlap =
        (await measureBottomEdge(input)) +
        FIELD_CLEARANCE -
        (await measureBottomEdge(scrollView));
      if (overlap > 0) {
        scrollView.scrollTo({y: scrollOffset.current + overlap});
      }
    }
    const subscription = Keyboard.addListener(
      'keyboardDidShow',
      revealFocusedInput,
    );
    return () => subscription.remove();
  }, [isFocused]);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      contentContainerStyle={[styles.content, contentContainerStyle]}
      onScroll={({nativeEvent}) => {
        scrollOffset.current = nativeEvent.contentOffset.y;
      }}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {gap: SPACING.lg, padding: GUTTER},
});
