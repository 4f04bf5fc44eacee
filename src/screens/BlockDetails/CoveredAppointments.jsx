import {StyleSheet} from 'react-native';

import {AppointmentRow} from '../../components/calendar/AppointmentRow';
import {AppointmentSheet} from '../../components/calendar/AppointmentSheet';
import {Notice} from '../../components/Notice';
import {formatCount} from '../../format/numbers';
import {useSheet} from '../../hooks/useSheet';
import {GUTTER, SPACING} from '../../theme';

export function CoveredAppointments({appointments, staff, timezone}) {
  const sheet = useSheet();
  return (
    <>
      {appointments.length > 0 ? (
        <Notice
          tone="warning"
          icon="warning-outline"
          title={`${formatCount(appointments.length, 'appointment is', 'appointments are')} still booked`}
          message="Blocking time cancels nothing. Tap an appointment to move or cancel it."
          style={styles.notice}
        />
      ) : (
        <Notice
          icon="checkmark-circle-outline"
          message="Nothing is booked in this time, and clients can't book it."
          style={styles.notice}
        />
      )}
      {appointments.map(appointment => (
        <AppointmentRow
          key={appointment.id}
          appointment={appointment}
          timezone={timezone}
          onPress={() => sheet.openWith({...appointment, staff})}
        />
      ))}
      <AppointmentSheet
        {...sheet.props}
        summary={sheet.subject}
        timezone={timezone}
      />
    </>
  );
}

const styles = StyleSheet.create({
  notice: {marginHorizontal: GUTTER, marginVertical: SPACING.xs},
});
