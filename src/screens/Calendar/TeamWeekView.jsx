import {ScrollView, View} from 'react-native';

import {DayHeader} from './DayHeader';
import {FLOATING_BUTTONS_HEIGHT} from './FloatingButtons';
import {GridText} from './grid/GridText';
import {summarizeDay} from './summarizeDay';
import {Avatar} from '../../components/Avatar';
import {getDayInterval} from '../../components/calendar/intervals';
import {ProgressBar} from '../../components/ProgressBar';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {getStaffName} from '../../format/appointments';
import {
  formatDate,
  getToday,
  getWeekStart,
  listDates,
} from '../../format/dates';
import {formatCount} from '../../format/numbers';
import {
  CONTROL_HEIGHT,
  createThemedStyles,
  GUTTER,
  RADIUS,
  SPACING,
} from '../../theme';

function WorkloadCell({calendar, member, date, onPress}) {
  const styles = useStyles();
  const {appointmentCount, bookedRatio} = summarizeDay(
    calendar,
    member.staffUserId,
    getDayInterval(date, calendar.timezone),
  );
  const isOff = bookedRatio === null;
  const percentage = `${Math.round(bookedRatio * 100)}%`;
  const summary = isOff
    ? 'off'
    : `${formatCount(appointmentCount, 'visit')}, ${percentage} booked`;
  return (
    <Touchable
      aria-label={`${getStaffName(member.user)}, ${formatDate(date, 'long')}, ${summary}`}
      style={[styles.cell, isOff && styles.offCell]}
      onPress={onPress}>
      {isOff ? (
        <GridText color="textMuted">Off</GridText>
      ) : (
        <>
          <GridText variant="heading">{appointmentCount}</GridText>
          <ProgressBar fraction={bookedRatio} style={styles.bar} />
        </>
      )}
    </Touchable>
  );
}

/** How full each staff member is on each day of the focused week. */
export function TeamWeekView({calendar, focus, refreshControl, onDayPress}) {
  const styles = useStyles();
  const dates = listDates(getWeekStart(focus.date), 7);
  const countAppointments = member =>
    calendar.appointments.filter(
      ({staffUserId}) => staffUserId === member.staffUserId,
    ).length;

  return (
    <>
      <View style={[styles.row, styles.header]}>
        {dates.map(date => (
          <DayHeader
            key={date}
            date={date}
            isToday={date === getToday(calendar.timezone)}
            style={styles.flexible}
            onPress={() => onDayPress({date})}
          />
        ))}
      </View>
      <ScrollView
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}>
        {calendar.staff.map(member => (
          <View key={String(member.staffUserId)}>
            <View style={[styles.row, styles.memberRow]}>
              <Avatar user={member.user} size={28} />
              <Text weight="semibold" numberOfLines={1} style={styles.flexible}>
                {getStaffName(member.user)}
              </Text>
              <Text variant="small" color="textMuted">
                {formatCount(countAppointments(member), 'visit')}
              </Text>
            </View>
            <View style={styles.row}>
              {dates.map(date => (
                <WorkloadCell
                  key={date}
                  calendar={calendar}
                  member={member}
                  date={date}
                  onPress={() =>
                    onDayPress({date, staffUserId: member.staffUserId})
                  }
                />
              ))}
            </View>
          </View>
        ))}
      </ScrollView>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: {borderBottomWidth: 1, borderColor: colors.divider},
  content: {paddingBottom: FLOATING_BUTTONS_HEIGHT},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: GUTTER,
  },
  memberRow: {gap: SPACING.sm, marginTop: SPACING.lg, marginBottom: SPACING.sm},
  flexible: {flex: 1},
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    height: CONTROL_HEIGHT,
    borderRadius: RADIUS.control,
    backgroundColor: colors.brandSurface,
  },
  offCell: {backgroundColor: colors.surface},
  bar: {
    alignSelf: 'stretch',
    height: 4,
    marginHorizontal: SPACING.sm,
    backgroundColor: colors.background,
  },
}));
