import {createContext, useContext} from 'react';
import {StyleSheet, View} from 'react-native';
import {Calendar} from 'react-native-calendars';

import {BottomSheet} from './BottomSheet';
import {DateCell} from './DateCell';
import {IconButton} from './IconButton';
import {Text} from './Text';
import {formatDate, formatWeekday, WEEKDAYS} from '../format/dates';
import {COMPACT_FONT_SCALE, SPACING, useColors} from '../theme';

// Calendar passes no custom props to its header and day components.
const PickerPropsContext = createContext(null);

function MonthHeader({month, addMonth}) {
  const {minDate, maxDate} = useContext(PickerPropsContext);
  const yearMonth = month.toString('yyyy-MM');
  return (
    <View>
      <View style={styles.row}>
        <IconButton
          icon="chevron-back"
          label="Previous month"
          isDisabled={minDate?.startsWith(yearMonth)}
          onPress={() => addMonth(-1)}
        />
        <Text variant="heading" align="center" style={styles.cell}>
          {formatDate(`${yearMonth}-01`, 'monthYear')}
        </Text>
        <IconButton
          icon="chevron-forward"
          label="Next month"
          isDisabled={maxDate?.startsWith(yearMonth)}
          onPress={() => addMonth(1)}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {WEEKDAYS.map(weekday => (
          <Text
            key={weekday}
            variant="caption"
            color="textMuted"
            align="center"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.cell}>
            {formatWeekday(weekday, 'shortWeekday')}
          </Text>
        ))}
      </View>
    </View>
  );
}

function MonthDay({date: {dateString: date}}) {
  const {minDate, maxDate, today, selectedDate, isDateUnavailable, onSelect} =
    useContext(PickerPropsContext);
  const isDisabled = date < (minDate ?? date) || date > (maxDate ?? date);
  return (
    <DateCell
      date={date}
      isSelected={date === selectedDate}
      isToday={date === today}
      isDisabled={isDisabled}
      isUnavailable={!isDisabled && isDateUnavailable?.(date)}
      onSelect={onSelect}
    />
  );
}

/**
 * Picks a date and closes. It takes DateStrip's props, with `minDate` and
 * `maxDate` optional. `onMonthChange` receives a date in the month in view.
 */
export function MonthPickerSheet({
  isOpen,
  title = 'Pick a date',
  onSelect,
  onMonthChange,
  onClose,
  ...pickerProps
}) {
  const colors = useColors();

  function selectDate(date) {
    onClose();
    onSelect(date);
  }

  return (
    <BottomSheet isFullWidth isOpen={isOpen} title={title} onClose={onClose}>
      <PickerPropsContext value={{...pickerProps, onSelect: selectDate}}>
        <Calendar
          hideExtraDays
          initialDate={pickerProps.selectedDate ?? pickerProps.today}
          firstDay={WEEKDAYS[0]}
          customHeader={MonthHeader}
          dayComponent={MonthDay}
          theme={{
            calendarBackground: colors.transparent,
            weekVerticalMargin: 2,
          }}
          style={styles.calendar}
          onMonthChange={({dateString}) => onMonthChange?.(dateString)}
        />
      </PickerPropsContext>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  // Fits six weeks, so that the month buttons stay in position from month to month.
  calendar: {minHeight: 364},
  row: {flexDirection: 'row', alignItems: 'center', marginBottom: SPACING.sm},
  cell: {flex: 1},
});
