import {useNavigation} from '@react-navigation/native';

import {ActionSheet} from '../../components/ActionSheet';
import {IconButton} from '../../components/IconButton';
import {useSheet} from '../../hooks/useSheet';
import {useCurrentUser} from '../../queries/currentUser';

/** A solo professional's services and hours are those of the business. */
export function CalendarMenu({business, isSolo}) {
  const navigation = useNavigation();
  const {teamMemberId} = useCurrentUser();
  const sheet = useSheet();
  const actions = [
    {
      label: 'My own bookings',
      icon: 'bookmark-outline',
      onPress: () => navigation.navigate('MyBookings'),
    },
    {
      label: 'Cancelled and no-shows',
      icon: 'close-circle-outline',
      onPress: () => navigation.navigate('Cancellations'),
    },
    isSolo && {
      label: 'Services',
      icon: 'pricetags-outline',
      onPress: () => navigation.navigate('Services'),
    },
    isSolo && {
      label: 'Opening hours',
      icon: 'time-outline',
      onPress: () => navigation.navigate('BusinessHours'),
    },
    !isSolo && {
      label: 'My services and hours',
      icon: 'time-outline',
      onPress: () => navigation.navigate('TeamMember', {teamMemberId}),
    },
    business.isOwner && {
      label: 'Business settings',
      icon: 'storefront-outline',
      onPress: () => navigation.navigate('BusinessSettings'),
    },
  ];
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="More"
        onPress={sheet.open}
      />
      <ActionSheet {...sheet.props} title={business.name} actions={actions} />
    </>
  );
}
