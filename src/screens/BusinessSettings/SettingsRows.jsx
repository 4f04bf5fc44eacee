import {useNavigation} from '@react-navigation/native';

import {PayoutsSheet} from '../../components/business/PayoutsSheet';
import {ListRow} from '../../components/ListRow';
import {SectionHeader} from '../../components/SectionHeader';
import {
  formatMinNotice,
  formatOpenWeekdays,
  formatTimezoneCity,
} from '../../format/businessSettings';
import {formatCount} from '../../format/numbers';
import {joinDetails} from '../../format/text';
import {useSheet} from '../../hooks/useSheet';

const PAYOUT_STATUS_TEXT = {
  not_started: 'Set up to take deposits',
  pending: 'Not finished yet',
  active: 'Ready for deposits',
};

function describeServices(services) {
  const hiddenCount = services.filter(({active}) => !active).length;
  return services.length === 0
    ? 'None yet'
    : joinDetails(
        formatCount(services.length - hiddenCount, 'service'),
        hiddenCount > 0 && `${hiddenCount} hidden`,
      );
}

export function SettingsRows({business}) {
  const {navigate} = useNavigation();
  const payoutsSheet = useSheet();
  const staffCount = business.staff.length;
  return (
    <>
      <SectionHeader title="Taking bookings" />
      <ListRow
        icon="pricetags-outline"
        title="Services"
        subtitle={describeServices(business.services)}
        onPress={() => navigate('Services')}
      />
      <ListRow
        icon="time-outline"
        title="Opening hours"
        subtitle={formatOpenWeekdays(business.hours)}
        onPress={() => navigate('BusinessHours')}
      />
      <ListRow
        icon="people-outline"
        title="Team"
        subtitle={staffCount > 1 ? `${staffCount} people` : 'Just you'}
        onPress={() => navigate('Team')}
      />
      <ListRow
        icon="wallet-outline"
        title="Payouts"
        subtitle={PAYOUT_STATUS_TEXT[business.payoutStatus]}
        onPress={payoutsSheet.open}
      />
      <ListRow
        icon="options-outline"
        title="Booking rules"
        subtitle={joinDetails(
          formatMinNotice(business.minNoticeMinutes),
          `${formatTimezoneCity(business.timezone)} time`,
          business.currency,
        )}
        onPress={() => navigate('BookingRules')}
      />
      <SectionHeader title="What clients see" />
      <ListRow
        icon="storefront-outline"
        title="Business profile"
        subtitle="Cover photo, name, categories, description"
        onPress={() => navigate('BusinessProfile')}
      />
      <ListRow
        icon="location-outline"
        title="Contact and address"
        subtitle="Phone, e-mail, map pin"
        onPress={() => navigate('BusinessContact')}
      />
      <PayoutsSheet
        {...payoutsSheet.props}
        business={business}
        doneLabel="Choose a service"
        onDone={() => navigate('Services')}
      />
    </>
  );
}
