import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {AppointmentStatusTag} from './AppointmentStatusTag';
import {CustomerRow} from './CustomerRow';
import {DepositSummary} from './DepositSummary';
import {StaffActions} from './StaffActions';
import {getStaffName} from '../../format/appointments';
import {formatDate, getLocalDate} from '../../format/dates';
import {joinDetails} from '../../format/text';
import {formatDuration, formatTimeRange} from '../../format/time';
import {RADIUS, SPACING} from '../../theme';
import {DetailRow} from '../DetailRow';
import {Divider} from '../Divider';
import {Notice} from '../Notice';
import {Photo} from '../Photo';
import {Touchable} from '../Touchable';

function LookButton({lookPhoto}) {
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label="View the booked look"
      onPress={() =>
        navigation.navigate('MediaViewer', {
          items: [{type: 'photo', url: lookPhoto.full}],
          initialIndex: 0,
        })
      }>
      <Photo uri={lookPhoto.thumbnail} style={styles.look} />
    </Touchable>
  );
}

/** What staff see of an appointment. Without `allowedActions` it shows no actions. */
export function StaffAppointmentPanel({appointment, style}) {
  const {start, end, serviceName, durationMin, staff, lookPhoto, note} =
    appointment;
  const {timezone} = appointment.business;
  return (
    <View style={[styles.panel, style]}>
      <CustomerRow appointment={appointment} />
      <Divider />
      <DetailRow
        icon="calendar-outline"
        title={formatDate(getLocalDate(start, timezone))}
        subtitle={formatTimeRange(start, end, timezone)}
        trailing={<AppointmentStatusTag appointment={appointment} />}
      />
      <DetailRow
        icon="sparkles-outline"
        title={serviceName}
        subtitle={joinDetails(formatDuration(durationMin), getStaffName(staff))}
        trailing={lookPhoto && <LookButton lookPhoto={lookPhoto} />}
      />
      {Boolean(note) && (
        <Notice tone="neutral" icon="document-text-outline" message={note} />
      )}
      <Divider />
      <DepositSummary appointment={appointment} />
      {appointment.allowedActions && <StaffActions appointment={appointment} />}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {gap: SPACING.md},
  look: {width: 64, height: 64, borderRadius: RADIUS.control},
});
