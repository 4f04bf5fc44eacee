import {useEffect, useMemo, useRef, useState} from 'react';
import {FlatList, StyleSheet, useWindowDimensions} from 'react-native';

import {DATE_CELL_MARGIN, DateCell} from './DateCell';
import {addDays, countDaysBetween} from '../format/dates';
import {useReducedMotion} from '../hooks/useReducedMotion';
import {GUTTER, TOUCH_TARGET} from '../theme';

const PAGE_DAY_COUNT = 7;

/**
 * A full-width row of the dates from `minDate` to `maxDate`, which scrolls in
 * pages of seven counted from `minDate`: pass a Monday for calendar weeks.
 * `onPageChange` receives the first date of the page in view.
 */
export function DateStrip({
  minDate,
  maxDate,
  today,
  selectedDate,
  isDateUnavailable,
  onSelect,
  onPageChange,
}) {
  const listRef = useRef(null);
  const isReducedMotion = useReducedMotion();
  const {width} = useWindowDimensions();
  const cellWidth = Math.max(
    TOUCH_TARGET,
    Math.floor((width - 2 * (GUTTER - DATE_CELL_MARGIN)) / PAGE_DAY_COUNT),
  );
  const pageWidth = cellWidth * PAGE_DAY_COUNT;
  const dayCount = countDaysBetween(minDate, maxDate) + 1;
  const dayOffsets = useMemo(() => [...Array(dayCount).keys()], [dayCount]);
  const selectedPageIndex = Math.floor(
    Math.max(0, countDaysBetween(minDate, selectedDate ?? minDate)) /
      PAGE_DAY_COUNT,
  );
  const [initialScrollIndex] = useState(selectedPageIndex * PAGE_DAY_COUNT);
  const visiblePageIndex = useRef(selectedPageIndex);

  useEffect(() => {
    const isAdjacent =
      Math.abs(selectedPageIndex - visiblePageIndex.current) === 1;
    listRef.current.scrollToOffset({
      offset: selectedPageIndex * pageWidth,
      animated: isAdjacent && !isReducedMotion,
    });
  }, [selectedDate, selectedPageIndex, pageWidth, isReducedMotion]);

  function handleScroll({nativeEvent}) {
    const pageIndex = Math.max(
      0,
      Math.round(nativeEvent.contentOffset.x / pageWidth),
    );
    if (pageIndex !== visiblePageIndex.current) {
      visiblePageIndex.current = pageIndex;
      onPageChange?.(addDays(minDate, pageIndex * PAGE_DAY_COUNT));
    }
  }

  function renderDate({item: dayOffset}) {
    const date = addDays(minDate, dayOffset);
    return (
      <DateCell
        hasWeekday
        date={date}
        isSelected={date === selectedDate}
        isToday={date === today}
        isUnavailable={isDateUnavailable?.(date)}
        style={{width: cellWidth}}
        onSelect={onSelect}
      />
    );
  }

  return (
    <FlatList
      ref={listRef}
      horizontal
      data={dayOffsets}
      keyExtractor={String}
      renderItem={renderDate}
      getItemLayout={(_, index) => ({
        index,
        length: cellWidth,
        offset: index * cellWidth,
      })}
      initialScrollIndex={initialScrollIndex}
      windowSize={3}
      snapToInterval={pageWidth}
      disableIntervalMomentum
      decelerationRate="fast"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={{paddingHorizontal: (width - pageWidth) / 2}}
      onScroll={handleScroll}
    />
  );
}

const styles = StyleSheet.create({
  strip: {flexGrow: 0, flexShrink: 0},
});
