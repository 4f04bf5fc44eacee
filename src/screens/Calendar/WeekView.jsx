import {DayHeader} from './DayHeader';
import {layOutColumn} from './grid/layout';
import {createWallClockAxis, listHourLabels} from './grid/timeAxis';
import {TimeGrid} from './grid/TimeGrid';
import {
  formatDate,
  getToday,
  getWeekStart,
  listDates,
} from '../../format/dates';
import {TOUCH_TARGET} from '../../theme';

/** The focused week of `staffUserId`, with a column for each day. */
export function WeekView({
  calendar,
  focus,
  staffUserId,
  onDayPress,
  ...gridProps
}) {
  const {timezone} = calendar;
  const columns = listDates(getWeekStart(focus.date), 7).map(date => ({
    ...layOutColumn(calendar, staffUserId, createWallClockAxis(date, timezone)),
    key: date,
    label: formatDate(date, 'long'),
    header: (
      <DayHeader
        date={date}
        isToday={date === getToday(timezone)}
        onPress={() => onDayPress({date, staffUserId})}
      />
    ),
  }));

  return (
    <TimeGrid
      calendar={calendar}
      columns={columns}
      hourLabels={listHourLabels(focus.date, 'UTC')}
      minColumnWidth={TOUCH_TARGET}
      focusedColumnIndex={columns.findIndex(({key}) => key === focus.date)}
      focus={focus}
      {...gridProps}
    />
  );
}
