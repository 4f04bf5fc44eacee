import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';

import {ListingChecklist} from '../../components/business/ListingChecklist';
import {TeamInviteBanner} from '../../components/business/TeamInviteBanner';
import {Notice} from '../../components/Notice';
import {ReminderBanner} from '../../components/ReminderBanner';
import {formatCount} from '../../format/numbers';
import {useUnassignedAppointmentsQuery} from '../../queries/calendar';
import {GUTTER, SPACING} from '../../theme';

function ReassignmentBanner({businessId}) {
  const navigation = useNavigation();
  const {data: appointments = [], hasNextPage} =
    useUnassignedAppointmentsQuery(businessId);
  if (appointments.length === 0) {
    return null;
  }
  const subject = formatCount(
    appointments.length,
    'appointment needs',
    'appointments need',
  );
  return (
    <Notice
      tone="warning"
      icon="people-outline"
      message={`${hasNextPage ? 'Over ' : ''}${subject} reassigning.`}
      actionLabel="Review"
      style={styles.banner}
      onActionPress={() => navigation.navigate('UnassignedAppointments')}
    />
  );
}

export function CalendarBanners({business}) {
  return (
    <>
      <ListingChecklist style={styles.banner} />
      {business.isOwner ? (
        <ReassignmentBanner businessId={business.id} />
      ) : (
        <TeamInviteBanner style={styles.banner} />
      )}
      <ReminderBanner style={styles.banner} />
    </>
  );
}

const styles = StyleSheet.create({
  banner: {marginHorizontal: GUTTER, marginTop: SPACING.sm},
});
