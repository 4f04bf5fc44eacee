import {useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {GridText} from './grid/GridText';
import {ActivityButton} from '../../components/ActivityButton';
import {Chip} from '../../components/Chip';
import {DateStrip} from '../../components/DateStrip';
import {Icon} from '../../components/Icon';
import {MonthPickerSheet} from '../../components/MonthPickerSheet';
import {Touchable} from '../../components/Touchable';
import {
  addDays,
  formatDate,
  getWeekStart,
  isSameYear,
  moment,
} from '../../format/dates';
import {useSheet} from '../../hooks/useSheet';
import {GUTTER, SPACING, TOUCH_TARGET} from '../../theme';

// Whole weeks, so that the date strip's pages start on a Monday.
const BROWSABLE_DAY_COUNT = 3 * 52 * 7;
const MIN_WIDTH_FOR_BOTH_CHIPS = 375;

function ViewSwitch({isWeekView, onChange}) {
  const {width, fontScale} = useWindowDimensions();
  if (width / fontScale < MIN_WIDTH_FOR_BOTH_CHIPS) {
    return (
      <Chip
        role="button"
        label={isWeekView ? 'Day' : 'Week'}
        onPress={() => onChange(!isWeekView)}
      />
    );
  }
  return (
    <View role="radiogroup" aria-label="View" style={styles.viewSwitch}>
      <Chip
        label="Day"
        isSelected={!isWeekView}
        onPress={() => onChange(false)}
      />
      <Chip
        label="Week"
        isSelected={isWeekView}
        onPress={() => onChange(true)}
      />
    </View>
  );
}

export function CalendarHeader({
  date,
  today,
  isWeekView,
  menu,
  onDateChange,
  onWeekViewChange,
}) {
  const monthSheet = useSheet();
  // The week to which the strip was scrolled while `date` was selected.
  const [stripPage, setStripPage] = useState(null);
  const isDateInView =
    isWeekView ||
    stripPage?.date !== date ||
    stripPage.weekStart === getWeekStart(date);
  const titleDate = isDateInView ? date : stripPage.weekStart;
  const pickerProps = {
    today,
    selectedDate: date,
    minDate: addDays(getWeekStart(today), -BROWSABLE_DAY_COUNT),
    maxDate: addDays(getWeekStart(today), BROWSABLE_DAY_COUNT - 1),
    onSelect: onDateChange,
  };

  function changeView(isNextWeekView) {
    setStripPage(null);
    onWeekViewChange(isNextWeekView);
  }

  return (
    <>
      <View style={styles.header}>
        <Touchable
          aria-label={`${formatDate(titleDate, 'monthYear')}, pick a date`}
          style={styles.monthButton}
          onPress={monthSheet.open}>
          <View style={styles.title}>
            <GridText variant="title">
              {formatDate(titleDate, 'month')}
            </GridText>
            {!isSameYear(titleDate, today) && (
              <GridText color="textMuted">
                {moment.utc(titleDate).year()}
              </GridText>
            )}
          </View>
          <Icon name="chevron-down" size={16} />
        </Touchable>
        <ViewSwitch isWeekView={isWeekView} onChange={changeView} />
        <ActivityButton />
        {menu}
      </View>
      {!isWeekView && (
        <DateStrip
          onPageChange={weekStart => setStripPage({date, weekStart})}
          {...pickerProps}
        />
      )}
      <MonthPickerSheet {...monthSheet.props} {...pickerProps} />
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: GUTTER,
    paddingRight: SPACING.xs,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  monthButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: TOUCH_TARGET,
  },
  title: {flexShrink: 1},
  viewSwitch: {flexDirection: 'row', gap: SPACING.sm, marginRight: SPACING.xs},
});
