import {useRef, useState} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';

import {roundDownToTapStep, TAP_STEP_MINUTES} from './layout';
import {createThemedStyles, RADIUS} from '../../../theme';

/** Fills a column and calls `onPress(minute)`. Screen readers use the add button instead. */
export function EmptyTimeTarget({hourHeight, onPress}) {
  const styles = useStyles();
  const pressedMinute = useRef(0);
  const [highlightedMinute, setHighlightedMinute] = useState(null);
  const minuteHeight = hourHeight / 60;

  function handlePressIn({nativeEvent}) {
    pressedMinute.current = nativeEvent.locationY / minuteHeight;
    setHighlightedMinute(roundDownToTapStep(pressedMinute.current));
  }

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      style={StyleSheet.absoluteFill}
      onPressIn={handlePressIn}
      onPressOut={() => setHighlightedMinute(null)}
      onPress={() => onPress(pressedMinute.current)}>
      {highlightedMinute !== null && (
        <View
          style={[
            styles.highlight,
            {
              top: highlightedMinute * minuteHeight,
              height: TAP_STEP_MINUTES * minuteHeight,
            },
          ]}
        />
      )}
    </Pressable>
  );
}

const useStyles = createThemedStyles(colors => ({
  highlight: {
    borderRadius: RADIUS.tag,
    backgroundColor: colors.brandHighlight,
    opacity: 0.2,
    pointerEvents: 'none',
  },
}));
