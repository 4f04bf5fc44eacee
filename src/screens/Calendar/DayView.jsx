import {StyleSheet, View} from 'react-native';

import {GridText} from './grid/GridText';
import {layOutColumn} from './grid/layout';
import {createElapsedAxis, listHourLabels} from './grid/timeAxis';
import {TimeGrid} from './grid/TimeGrid';
import {Avatar} from '../../components/Avatar';
import {getStaffName} from '../../format/appointments';
import {formatCount} from '../../format/numbers';
import {getFirstName} from '../../format/text';
import {SPACING} from '../../theme';

const MIN_COLUMN_WIDTH = 88;

function describeWorkload({isActive}, {appointmentBoxes, workingBoxes}) {
  if (!isActive) {
    return 'Left team';
  }
  if (appointmentBoxes.length > 0) {
    return formatCount(appointmentBoxes.length, 'visit');
  }
  return workingBoxes.length > 0 ? 'No visits' : 'Day off';
}

function StaffHeader({member, column}) {
  return (
    <View accessible style={styles.header}>
      <Avatar user={member.user} size={28} />
      <View style={styles.text}>
        <GridText variant="small" weight="semibold">
          {getFirstName(getStaffName(member.user))}
        </GridText>
        <GridText color="textMuted">
          {describeWorkload(member, column)}
        </GridText>
      </View>
    </View>
  );
}

/** The focused date, with a column for each staff member. */
export function DayView({calendar, focus, ...gridProps}) {
  const {timezone, staff} = calendar;
  const axis = createElapsedAxis(focus.date, timezone);
  const columns = staff.flatMap(member => {
    const column = layOutColumn(calendar, member.staffUserId, axis);
    if (!member.isActive && column.appointmentBoxes.length === 0) {
      return [];
    }
    return {
      ...column,
      key: String(member.staffUserId),
      label: `with ${getStaffName(member.user)}`,
      header: <StaffHeader member={member} column={column} />,
    };
  });

  return (
    <TimeGrid
      calendar={calendar}
      columns={columns}
      hourLabels={listHourLabels(focus.date, timezone)}
      minColumnWidth={MIN_COLUMN_WIDTH}
      focus={focus}
      focusedColumnIndex={columns.findIndex(
        ({staffUserId}) => staffUserId === focus.staffUserId,
      )}
      {...gridProps}
    />
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  text: {flex: 1},
});
