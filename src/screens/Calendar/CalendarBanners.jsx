import {StyleSheet} from 'react-native';

import {ListingBanner} from '../../components/business/ListingBanner';
import {TeamInviteBanner} from '../../components/business/TeamInviteBanner';
import {ReassignmentBanner} from '../../components/calendar/ReassignmentBanner';
import {ReminderBanner} from '../../components/ReminderBanner';
import {GUTTER, SPACING} from '../../theme';

export function CalendarBanners({business}) {
  return (
    <>
      <ListingBanner style={styles.banner} />
      {business.isOwner ? (
        <ReassignmentBanner businessId={business.id} style={styles.banner} />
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
