import {formatDate, getLocalDate} from '../../format/dates';
import {formatZonedTime, SECOND_MS} from '../../format/time';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {IconCaption} from '../IconCaption';

/** States until which instant a cancellation refunds the deposit, or that none does. */
export function RefundTerms({deadline, timezone}) {
  if (useCurrentTime(10 * SECOND_MS) > new Date(deadline).getTime()) {
    return (
      <IconCaption
        icon="alert-circle-outline"
        iconColor="warning"
        color="warning">
        Starts soon, so the deposit is non-refundable
      </IconCaption>
    );
  }
  const date = formatDate(getLocalDate(deadline, timezone), 'monthDay');
  // No-break spaces keep the deadline on one line.
  const deadlineText =
    `${date}, ${formatZonedTime(deadline, timezone)}`.replaceAll(' ', '\u00a0');
  return (
    <IconCaption icon="shield-checkmark-outline">
      {`Deposit refunded if you cancel by ${deadlineText}`}
    </IconCaption>
  );
}
