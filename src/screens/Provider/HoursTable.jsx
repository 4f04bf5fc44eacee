import {View} from 'react-native';

import {formatDayHours} from './openingHours';
import {Text} from '../../components/Text';
import {formatWeekday, moment, WEEKDAYS} from '../../format/dates';
import {joinDetails} from '../../format/text';
import {formatZoneLabel, MINUTE_MS} from '../../format/time';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {createThemedStyles, RADIUS, SPACING} from '../../theme';

function DayRow({weekday, intervals, isToday}) {
  const styles = useStyles();
  const textProps = isToday
    ? {color: 'brand', weight: 'semibold'}
    : {color: intervals?.length ? 'text' : 'textMuted'};
  return (
    <View accessible style={[styles.row, isToday && styles.todayRow]}>
      <Text {...textProps}>
        {isToday
          ? joinDetails('Today', formatWeekday(weekday, 'shortWeekday'))
          : formatWeekday(weekday)}
      </Text>
      <Text {...textProps} align="right">
        {formatDayHours(intervals)}
      </Text>
    </View>
  );
}

export function HoursTable({hours, timezone}) {
  const styles = useStyles();
  const now = useCurrentTime(MINUTE_MS);
  const currentWeekday = moment.tz(now, timezone).day();
  const zoneLabel = formatZoneLabel(now, timezone);
  return (
    <View style={styles.table}>
      {WEEKDAYS.map(weekday => (
        <DayRow
          key={weekday}
          weekday={weekday}
          intervals={hours[weekday]}
          isToday={weekday === currentWeekday}
        />
      ))}
      {zoneLabel !== '' && (
        <Text variant="small" color="textMuted" style={styles.zoneNote}>
          {`Times are in ${zoneLabel}.`}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  table: {paddingHorizontal: SPACING.sm},
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    padding: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  todayRow: {backgroundColor: colors.brandSurface},
  zoneNote: {padding: SPACING.sm},
}));
