import {View} from 'react-native';

import {AppointmentStatusTag} from './AppointmentStatusTag';
import {DepositSummary} from './DepositSummary';
import {RefundTerms} from './RefundTerms';
import {ServiceSummary, ServiceSummarySkeleton} from './ServiceSummary';
import {formatAppointmentDate} from '../../format/appointments';
import {getFirstName} from '../../format/text';
import {formatDuration, formatTimeRange} from '../../format/time';
import {createThemedStyles, GUTTER, RADIUS, SPACING} from '../../theme';
import {DetailRow} from '../DetailRow';
import {Divider} from '../Divider';
import {Skeleton, SkeletonBox} from '../skeleton/Skeleton';

/** The client's card of an appointment: what, when, where and how much. */
export function AppointmentSummary({appointment, onBusinessPress}) {
  const styles = useStyles();
  const {business, staff, start, end, allowedActions} = appointment;
  const {timezone} = business;
  const hasRefundTerms =
    appointment.status === 'pending_payment' ||
    (appointment.depositStatus === 'paid' && allowedActions.includes('cancel'));
  return (
    <View style={styles.card}>
      <ServiceSummary
        business={business}
        lookUrl={appointment.lookPhoto?.thumbnail}
        title={appointment.serviceName}
        subtitle={
          staff
            ? `with ${getFirstName(staff.displayName)}`
            : formatDuration(appointment.durationMin)
        }
        tag={<AppointmentStatusTag appointment={appointment} />}
      />
      <Divider />
      <DetailRow
        icon="calendar-outline"
        title={formatAppointmentDate(appointment, 'long')}
        subtitle={formatTimeRange(start, end, timezone)}
      />
      <DetailRow
        icon="location-outline"
        title={business.name}
        subtitle={business.address}
        onPress={onBusinessPress}
      />
      <Divider />
      <DepositSummary appointment={appointment} />
      {hasRefundTerms && (
        <RefundTerms
          deadline={appointment.refundDeadline}
          timezone={timezone}
        />
      )}
    </View>
  );
}

export function AppointmentSummarySkeleton() {
  const styles = useStyles();
  return (
    <Skeleton style={[styles.card, styles.skeleton]}>
      <ServiceSummarySkeleton />
      <Divider />
      <SkeletonBox width="60%" height={40} />
      <SkeletonBox width="80%" height={40} />
      <Divider />
      <SkeletonBox height={22} />
    </Skeleton>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.md,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADIUS.control,
  },
  skeleton: {marginHorizontal: GUTTER, marginTop: SPACING.sm},
}));
