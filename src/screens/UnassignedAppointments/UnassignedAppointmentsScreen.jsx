import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';

import {AppointmentList} from '../../components/calendar/AppointmentList';
import {StaffScreen} from '../../components/calendar/StaffScreen';
import {EmptyState} from '../../components/EmptyState';
import {Notice} from '../../components/Notice';
import {useUnassignedAppointmentsQuery} from '../../queries/calendar';
import {GUTTER, SPACING} from '../../theme';

function UnassignedAppointments({business}) {
  const navigation = useNavigation();
  const unassignedQuery = useUnassignedAppointmentsQuery(business.id);
  return (
    <AppointmentList
      query={unassignedQuery}
      timezone={business.timezone}
      ListHeaderComponent={
        unassignedQuery.data?.length > 0 ? (
          <Notice
            tone="warning"
            icon="people-outline"
            message="These are booked with someone who has left the team. Tap each one to reassign or cancel it."
            style={styles.notice}
          />
        ) : null
      }
      emptyState={
        <EmptyState
          icon="checkmark-done-outline"
          title="All reassigned"
          message="Every upcoming appointment has someone to take it."
          actionLabel="Back to the calendar"
          onActionPress={() => navigation.goBack()}
        />
      }
    />
  );
}

export function UnassignedAppointmentsScreen() {
  return (
    <StaffScreen title="To reassign">
      {business => <UnassignedAppointments business={business} />}
    </StaffScreen>
  );
}

const styles = StyleSheet.create({
  notice: {marginHorizontal: GUTTER, marginVertical: SPACING.sm},
});
