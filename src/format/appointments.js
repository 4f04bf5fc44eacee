import {formatDate, getLocalDate, getToday, isSameYear} from './dates';
import {formatPrice} from './money';
import {getFirstName} from './text';

/** "$40 deposit", for a service or an appointment. */
export function formatDeposit({depositCents, currency}) {
  return `${formatPrice(depositCents, currency)} deposit`;
}

export function formatPayDepositLabel(serviceOrAppointment) {
  return `Pay ${formatDeposit(serviceOrAppointment)}`;
}

/** "Balayage with Nora", or "Balayage" if the staff member's account is deleted. */
export function formatServiceWithStaff({serviceName, staff}) {
  return staff
    ? `${serviceName} with ${getFirstName(staff.displayName)}`
    : serviceName;
}

/** The date of the start in formatDate's `style`, or with its year if that is not the current one. */
export function formatAppointmentDate({start, business: {timezone}}, style) {
  const date = getLocalDate(start, timezone);
  const isCurrentYear = isSameYear(date, getToday(timezone));
  return formatDate(date, isCurrentYear ? style : 'monthDayYear');
}

export function getCustomerName({client, guestName}) {
  return client?.displayName ?? guestName ?? 'Former client';
}

export function getStaffName(user) {
  return user?.displayName ?? 'Unassigned';
}
