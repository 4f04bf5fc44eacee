import {formatCountdown, SECOND_MS} from '../../format/time';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {StatusTag} from '../StatusTag';

const TAG_BY_STATUS = {
  confirmed: {label: 'Confirmed', tone: 'brand'},
  completed: {label: 'Completed', tone: 'neutral'},
  no_show: {label: 'No-show', tone: 'danger'},
  cancelled: {label: 'Cancelled', tone: 'danger'},
};

function HoldTag({holdExpiresAt, style}) {
  const remainingMs = Date.parse(holdExpiresAt) - useCurrentTime(SECOND_MS);
  return remainingMs > 0 ? (
    <StatusTag
      label={`Held for ${formatCountdown(remainingMs)}`}
      tone="warning"
      style={style}
    />
  ) : (
    <StatusTag label="Hold expired" tone="neutral" style={style} />
  );
}

/** The appointment's status. A hold counts down. */
export function AppointmentStatusTag({appointment, style}) {
  const {status, holdExpiresAt} = appointment;
  return status === 'pending_payment' ? (
    <HoldTag holdExpiresAt={holdExpiresAt} style={style} />
  ) : (
    <StatusTag {...TAG_BY_STATUS[status]} style={style} />
  );
}
