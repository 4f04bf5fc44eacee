import {CalendarEntryForm} from './CalendarEntryForm';
import {listActiveServices} from '../../components/business/service/serviceFilters';
import {StaffScreen} from '../../components/calendar/StaffScreen';
import {QueryBoundary} from '../../components/QueryBoundary';
import {FormSkeleton} from '../../components/skeleton/FormSkeleton';
import {useBusinessQuery} from '../../queries/businesses';
import {useAvailabilityQuery} from '../../queries/calendar';

function FormLoader({business, target}) {
  const businessQuery = useBusinessQuery(business.id);
  const calendarQuery = useAvailabilityQuery(business.id, target.date);
  const skeleton = <FormSkeleton />;
  return (
    <QueryBoundary query={businessQuery} skeleton={skeleton}>
      {businessProfile => (
        <QueryBoundary query={calendarQuery} skeleton={skeleton}>
          {calendar => (
            <CalendarEntryForm
              business={business}
              calendar={calendar}
              services={listActiveServices(businessProfile)}
              target={target}
            />
          )}
        </QueryBoundary>
      )}
    </QueryBoundary>
  );
}

/** Params: `date`, and any of `staffUserId`, `start`, `serviceId`, `guestName` and `guestPhone` to prefill. */
export function AddToCalendarScreen({route}) {
  return (
    <StaffScreen title="Add to calendar">
      {business => <FormLoader business={business} target={route.params} />}
    </StaffScreen>
  );
}
