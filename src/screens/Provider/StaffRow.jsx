import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';

import {BookableRow} from './BookableRow';
import {canBookService} from './bookableServices';
import {Avatar} from '../../components/Avatar';
import {listActiveServices} from '../../components/business/service/serviceFilters';
import {ListRow} from '../../components/ListRow';
import {joinDetails} from '../../format/text';

const MAX_NAMED_SERVICE_COUNT = 2;

function summarizeServices(services) {
  const names = services
    .slice(0, MAX_NAMED_SERVICE_COUNT)
    .map(({name}) => name)
    .join(', ');
  const remainingCount = services.length - MAX_NAMED_SERVICE_COUNT;
  return remainingCount > 0 ? `${names}\u00A0+${remainingCount}` : names;
}

export function StaffRow({business, user}) {
  const navigation = useNavigation();
  const services = listActiveServices(business).filter(service =>
    service.staffUserIds.includes(user.id),
  );
  return (
    <BookableRow
      canBook={services.some(service => canBookService(business, service))}
      bookingLabel={`Book with ${user.displayName}`}
      bookingParams={{businessId: business.id, staffUserId: user.id}}>
      <ListRow
        leading={<Avatar user={user} size={56} />}
        title={user.displayName}
        subtitle={joinDetails(
          user.id === business.ownerId && 'Owner',
          summarizeServices(services),
        )}
        trailing={null}
        style={styles.profileLink}
        onPress={() => navigation.navigate('UserProfile', {userId: user.id})}
      />
    </BookableRow>
  );
}

const styles = StyleSheet.create({
  profileLink: {flex: 1, paddingHorizontal: 0, paddingVertical: 0},
});
