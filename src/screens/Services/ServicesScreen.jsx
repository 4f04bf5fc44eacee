import {useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';

import {ServiceRow} from './ServiceRow';
import {OwnerScreen} from '../../components/business/OwnerScreen';
import {listActiveServices} from '../../components/business/service/serviceFilters';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {ScreenFooter} from '../../components/ScreenFooter';
import {RowListSkeleton} from '../../components/skeleton/RowListSkeleton';
import {useRefreshControl} from '../../components/useRefreshControl';
import {CATEGORIES} from '../../format/categories';

function ServiceList({business, businessQuery}) {
  const navigation = useNavigation();
  const refreshControl = useRefreshControl(businessQuery);
  const {services, staff, categories} = business;

  if (services.length === 0) {
    return (
      <EmptyState
        illustration={CATEGORIES[categories[0]].illustration}
        title="No services yet"
        message="Add what you offer, with its time and price, so that clients can book it."
      />
    );
  }
  return (
    <FlashList
      data={[
        ...listActiveServices(business),
        ...services.filter(({active}) => !active),
      ]}
      keyExtractor={service => service.id}
      maintainVisibleContentPosition={{disabled: true}}
      refreshControl={refreshControl}
      renderItem={({item}) => (
        <ServiceRow
          service={item}
          staff={staff}
          onPress={() =>
            navigation.navigate('ServiceEditor', {serviceId: item.id})
          }
        />
      )}
    />
  );
}

export function ServicesScreen({navigation}) {
  return (
    <OwnerScreen title="Services" skeleton={<RowListSkeleton avatarSize={0} />}>
      {(business, businessQuery) => (
        <>
          <ServiceList business={business} businessQuery={businessQuery} />
          <ScreenFooter>
            <Button
              icon="add"
              label="Add a service"
              onPress={() => navigation.navigate('ServiceEditor')}
            />
          </ScreenFooter>
        </>
      )}
    </OwnerScreen>
  );
}
