import {ProviderProfile} from './ProviderProfile';
import {ProviderSkeleton} from './ProviderSkeleton';
import {ProviderTopBar} from './ProviderTopBar';
import {EmptyState} from '../../components/EmptyState';
import {hasDisplayableData} from '../../components/QueryBoundary';
import {QueryPlaceholder} from '../../components/QueryPlaceholder';
import {Screen} from '../../components/Screen';
import {CATEGORIES} from '../../format/categories';
import {useRefetchOnFocus} from '../../hooks/useRefetchOnFocus';
import {useBusinessQuery} from '../../queries/businesses';
import {useBusinessPostsQuery} from '../../queries/postGrids';

export function ProviderScreen({navigation, route}) {
  const {businessId} = route.params;
  const businessQuery = useBusinessQuery(businessId);
  const postsQuery = useBusinessPostsQuery(businessId);
  useRefetchOnFocus(businessQuery);
  const business = hasDisplayableData(businessQuery) && businessQuery.data;

  if (business && !business.isClosed) {
    return (
      <ProviderProfile businessQuery={businessQuery} postsQuery={postsQuery} />
    );
  }
  return (
    <Screen isUnderStatusBar>
      <ProviderTopBar />
      {business ? (
        <EmptyState
          illustration={CATEGORIES[business.categories[0]].illustration}
          title={business.name}
          message="This provider is no longer on Preen. Your past visits stay in your bookings."
          actionLabel="Find another provider"
          onActionPress={() => navigation.popTo('Home', {screen: 'Discover'})}
        />
      ) : (
        <QueryPlaceholder
          query={businessQuery}
          skeleton={<ProviderSkeleton />}
        />
      )}
    </Screen>
  );
}
