import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {DaySlots} from './DaySlots';
import {addDays, formatDate, getToday, isSameYear} from '../../format/dates';
import {useSheet} from '../../hooks/useSheet';
import {getLastBookableDate} from '../../queries/slots';
import {GUTTER, SPACING} from '../../theme';
import {DateStrip} from '../DateStrip';
import {IconButton} from '../IconButton';
import {MonthPickerSheet} from '../MonthPickerSheet';
import {SectionHeader} from '../SectionHeader';

const STRIP_LOOKAHEAD_DAYS = 13;
const MONTH_LOOKAHEAD_DAYS = 31;

/** Loads pages until they reach `lastVisibleDate`, and the selected day or a later one has a free time. */
function useSlotPaging({slotsQuery, slots, nextFreeDate}, lastVisibleDate) {
  const {data, hasNextPage, isFetching, isError, fetchNextPage} = slotsQuery;
  const lastLoadedDate = data?.at(-1).date;
  const needsNextPage =
    lastLoadedDate < lastVisibleDate || (!slots?.length && !nextFreeDate);
  const shouldFetch = needsNextPage && hasNextPage && !isFetching && !isError;
  useEffect(() => {
    if (shouldFetch) {
      fetchNextPage();
    }
  }, [shouldFetch, lastLoadedDate, fetchNextPage]);
}

/** Picks a day and one of its free times. `selection` comes from useSlotSelection. */
export function SlotPicker({selection}) {
  const {slotsQuery, timezone, date} = selection;
  const today = getToday(timezone);
  const monthSheet = useSheet();
  const [monthDate, setMonthDate] = useState(today);
  const [pageDate, setPageDate] = useState(null);
  const isSelectionInView =
    !pageDate || (date >= pageDate && date <= addDays(pageDate, 6));
  const visibleDate = isSelectionInView ? (date ?? today) : pageDate;
  const isCurrentYear = isSameYear(visibleDate, today);
  useSlotPaging(
    selection,
    monthSheet.props.isOpen
      ? addDays(monthDate, MONTH_LOOKAHEAD_DAYS)
      : addDays(visibleDate, STRIP_LOOKAHEAD_DAYS),
  );

  const fullDates = new Set(
    slotsQuery.data?.filter(day => day.slots.length === 0).map(day => day.date),
  );
  const dateProps = {
    today,
    minDate: today,
    maxDate: getLastBookableDate(timezone),
    selectedDate: date,
    isDateUnavailable: candidateDate => fullDates.has(candidateDate),
    onSelect: selection.selectDate,
  };

  function openMonthSheet() {
    setMonthDate(date ?? today);
    monthSheet.open();
  }

  return (
    <View>
      <SectionHeader
        title={formatDate(visibleDate, isCurrentYear ? 'month' : 'monthYear')}
        style={styles.header}>
        <IconButton
          icon="calendar-outline"
          label="Pick a date"
          color="brand"
          onPress={openMonthSheet}
        />
      </SectionHeader>
      <DateStrip {...dateProps} onPageChange={setPageDate} />
      <View style={styles.slots}>
        <DaySlots selection={selection} />
      </View>
      <MonthPickerSheet
        {...monthSheet.props}
        {...dateProps}
        onMonthChange={setMonthDate}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {paddingRight: SPACING.sm},
  slots: {paddingHorizontal: GUTTER, paddingTop: SPACING.lg},
});
