import {useEffect, useEffectEvent, useMemo, useRef, useState} from 'react';
import {Animated, ScrollView, useWindowDimensions, View} from 'react-native';

import {GridColumn} from './GridColumn';
import {GridText} from './GridText';
import {
  calculateColumnWidth,
  calculateHourHeight,
  findInitialMinute,
  HOUR_GUTTER_WIDTH,
} from './layout';
import {formatZoneLabel} from '../../../format/time';
import {createThemedStyles, SPACING, TYPOGRAPHY} from '../../../theme';
import {FLOATING_BUTTONS_HEIGHT} from '../FloatingButtons';

/** Returns the header's style and the `onScroll` that moves it, on the native driver. */
function useHeaderScroll() {
  return useMemo(() => {
    const x = new Animated.Value(0);
    return {
      style: {transform: [{translateX: Animated.multiply(x, -1)}]},
      onScroll: Animated.event([{nativeEvent: {contentOffset: {x}}}], {
        useNativeDriver: true,
      }),
    };
  }, []);
}

/**
 * Hourly rows under `columns`, each a result of layOutColumn with a `key`, a
 * spoken `label` and a `header`. It scrolls whenever the `focus` object changes.
 */
export function TimeGrid({
  calendar,
  columns,
  hourLabels,
  minColumnWidth,
  focus,
  focusedColumnIndex,
  now,
  refreshControl,
  ...columnProps
}) {
  const styles = useStyles();
  const headerScroll = useHeaderScroll();
  const rowScrollViewRef = useRef(null);
  const columnScrollViewRef = useRef(null);
  const [contentHeight, setContentHeight] = useState(0);
  const {timezone} = calendar;
  const hourHeight = calculateHourHeight(calendar.appointments);
  const columnWidth = calculateColumnWidth({
    availableWidth: useWindowDimensions().width - HOUR_GUTTER_WIDTH,
    columnCount: columns.length,
    minWidth: minColumnWidth,
  });

  const scrollToFocus = useEffectEvent(() => {
    const minute = findInitialMinute(columns, focus.start ?? now);
    rowScrollViewRef.current.scrollTo({
      y: (minute / 60) * hourHeight,
      animated: false,
    });
    if (focusedColumnIndex >= 0) {
      columnScrollViewRef.current.scrollTo({
        x: focusedColumnIndex * columnWidth,
        animated: false,
      });
    }
  });
  // A scroll view ignores scrollTo until its content has a size.
  useEffect(() => {
    if (contentHeight > 0) {
      scrollToFocus();
    }
  }, [focus, contentHeight]);

  return (
    <>
      <View style={styles.header}>
        <View style={styles.corner}>
          <GridText color="textMuted" numberOfLines={2} align="center">
            {formatZoneLabel(columns[0].axis.range.end, timezone)}
          </GridText>
        </View>
        <View style={styles.headerViewport}>
          <Animated.View
            style={[
              styles.row,
              {width: columnWidth * columns.length},
              headerScroll.style,
            ]}>
            {columns.map(({key, header}) => (
              <View key={key} style={{width: columnWidth}}>
                {header}
              </View>
            ))}
          </Animated.View>
        </View>
      </View>
      <ScrollView
        ref={rowScrollViewRef}
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
        onContentSizeChange={(width, height) =>
          height > 0 && setContentHeight(height)
        }>
        <View aria-hidden style={styles.gutter}>
          {hourLabels.map(label => (
            <View key={label} style={{height: hourHeight}}>
              <GridText
                color="textMuted"
                align="right"
                numberOfLines={2}
                style={styles.hourLabel}>
                {label}
              </GridText>
            </View>
          ))}
        </View>
        <Animated.ScrollView
          ref={columnScrollViewRef}
          horizontal
          bounces={false}
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={16}
          onScroll={headerScroll.onScroll}>
          {columns.map(column => (
            <GridColumn
              key={column.key}
              column={column}
              width={columnWidth}
              hourCount={hourLabels.length}
              hourHeight={hourHeight}
              timezone={timezone}
              now={now}
              {...columnProps}
            />
          ))}
        </Animated.ScrollView>
      </ScrollView>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: {
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  corner: {justifyContent: 'center', width: HOUR_GUTTER_WIDTH},
  headerViewport: {flex: 1, overflow: 'hidden'},
  row: {flexDirection: 'row'},
  content: {
    flexDirection: 'row',
    paddingTop: SPACING.lg,
    paddingBottom: FLOATING_BUTTONS_HEIGHT,
  },
  gutter: {width: HOUR_GUTTER_WIDTH, paddingRight: SPACING.sm},
  hourLabel: {marginTop: -TYPOGRAPHY.caption.lineHeight / 2},
}));
