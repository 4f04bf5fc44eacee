import {useIsOnline} from '../../hooks/useIsOnline';
import {useAppointmentQuery} from '../../queries/appointments';
import {CONTROL_HEIGHT, SPACING} from '../../theme';
import {StaffAppointmentPanel} from '../appointment/StaffAppointmentPanel';
import {BottomSheet} from '../BottomSheet';
import {ErrorNotice} from '../ErrorNotice';
import {Notice} from '../Notice';
import {hasDisplayableData} from '../QueryBoundary';
import {Skeleton, SkeletonBox} from '../skeleton/Skeleton';

function ActionsPlaceholder({query}) {
  if (!useIsOnline()) {
    return (
      <Notice
        tone="neutral"
        icon="cloud-offline-outline"
        message="Connect to the internet to see notes or make changes."
      />
    );
  }
  if (query.isError && !query.isFetching) {
    return <ErrorNotice error={query.error} onRetry={query.refetch} />;
  }
  return (
    <Skeleton style={{gap: SPACING.sm}}>
      <SkeletonBox height={CONTROL_HEIGHT} />
      <SkeletonBox height={CONTROL_HEIGHT} />
    </Skeleton>
  );
}

function AppointmentDetails({summary}) {
  const query = useAppointmentQuery(summary.id, {refetchOnMount: 'always'});
  const isLoaded = hasDisplayableData(query);
  return (
    <>
      <StaffAppointmentPanel appointment={isLoaded ? query.data : summary} />
      {!isLoaded && <ActionsPlaceholder query={query} />}
    </>
  );
}

/** Loads an appointment. Meanwhile, and offline, it shows `summary`: a calendar's item with its `staff`. */
export function AppointmentSheet({summary, timezone, ...sheetProps}) {
  return (
    <BottomSheet title="Appointment" {...sheetProps}>
      <AppointmentDetails
        key={summary?.id}
        summary={{...summary, business: {timezone}, allowedActions: null}}
      />
    </BottomSheet>
  );
}
