import {StyleSheet, View} from 'react-native';

import {EVERYONE} from './useStaffFilter';
import {buildStaffOptions} from '../../components/business/buildStaffOptions';
import {
  findStaffUser,
  listActiveUsers,
} from '../../components/calendar/schedule';
import {Chip} from '../../components/Chip';
import {Icon} from '../../components/Icon';
import {OptionSheet} from '../../components/OptionSheet';
import {Stepper} from '../../components/Stepper';
import {addDays, formatDate, getWeekStart} from '../../format/dates';
import {getFirstName} from '../../format/text';
import {useSheet} from '../../hooks/useSheet';
import {GUTTER, SPACING} from '../../theme';

function StaffFilter({calendar, value, onChange}) {
  const sheet = useSheet();
  const label =
    value === EVERYONE
      ? 'All'
      : getFirstName(findStaffUser(calendar, value).displayName);
  const everyoneOption = {
    value: EVERYONE,
    title: 'Everyone',
    leading: <Icon name="people" color="brand" style={styles.everyoneIcon} />,
  };
  return (
    <>
      <Chip
        role="button"
        aria-label={`Team member, ${label}`}
        icon="people-outline"
        label={label}
        style={styles.filter}
        onPress={sheet.open}
      />
      <OptionSheet
        {...sheet.props}
        title="Whose week?"
        options={[
          everyoneOption,
          ...buildStaffOptions(listActiveUsers(calendar)),
        ]}
        selectedValue={value}
        onSelect={onChange}
      />
    </>
  );
}

export function WeekToolbar({
  date,
  calendar,
  staffFilter,
  onDateChange,
  onStaffFilterChange,
}) {
  const weekStart = getWeekStart(date);
  return (
    <View style={styles.toolbar}>
      <Stepper
        itemName="week"
        label={`${formatDate(weekStart, 'monthDay')} – ${formatDate(addDays(weekStart, 6), 'monthDay')}`}
        style={styles.stepper}
        onStep={step => onDateChange(addDays(date, 7 * step))}
      />
      {calendar?.staff.length > 1 && (
        <StaffFilter
          calendar={calendar}
          value={staffFilter}
          onChange={onStaffFilterChange}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingRight: GUTTER,
  },
  stepper: {flexShrink: 1},
  filter: {maxWidth: 132},
  everyoneIcon: {margin: SPACING.xs},
});
