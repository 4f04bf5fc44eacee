import {useBusinessQuery} from '../../queries/businesses';
import {useCurrentUser} from '../../queries/currentUser';
import {EmptyState} from '../EmptyState';
import {QueryBoundary} from '../QueryBoundary';
import {Screen} from '../Screen';
import {ScreenHeader} from '../ScreenHeader';
import {FormSkeleton} from '../skeleton/FormSkeleton';

function BusinessBoundary({businessId, skeleton, children}) {
  const businessQuery = useBusinessQuery(businessId);
  return (
    <QueryBoundary query={businessQuery} skeleton={skeleton}>
      {business => children(business, businessQuery)}
    </QueryBoundary>
  );
}

/** A screen that renders `children(business, businessQuery)` for the business that the user owns. */
export function OwnerScreen({
  skeleton = <FormSkeleton />,
  children,
  ...headerProps
}) {
  const {business} = useCurrentUser();
  return (
    <Screen>
      <ScreenHeader {...headerProps} />
      {business?.isOwner ? (
        <BusinessBoundary businessId={business.id} skeleton={skeleton}>
          {children}
        </BusinessBoundary>
      ) : (
        <EmptyState
          icon="lock-closed-outline"
          title="For business owners"
          message="Only the owner can change a business's settings. Ask them if something needs updating."
        />
      )}
    </Screen>
  );
}
