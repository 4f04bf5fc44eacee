import {formatPrice} from './money';
import {getFirstName} from './text';

/** Takes a service or an appointment. */
export function formatPayDepositLabel({depositCents, currency}) {
  return `Pay ${formatPrice(depositCents, currency)} deposit`;
}

/** "Balayage with Nora", or "Balayage" if the staff member's account is deleted. */
export function formatServiceWithStaff({serviceName, staff}) {
  return staff
    ? `${serviceName} with ${getFirstName(staff.displayName)}`
    : serviceName;
}
