import {convertLocalTime} from '../../components/calendar/intervals';
import {
  listActiveUsers,
  listFreeStarts,
  roundDownToStaffStep,
  selectScheduleAt,
} from '../../components/calendar/schedule';
import {getLocalDate} from '../../format/dates';

/** The services that `staffUserId` performs, most booked in `calendar` first. */
function rankServices({calendar, services}, staffUserId) {
  const countBookings = service =>
    calendar.appointments.filter(({serviceId}) => serviceId === service.id)
      .length;
  return services
    .filter(({staffUserIds}) => staffUserIds.includes(staffUserId))
    .sort((first, second) => countBookings(second) - countBookings(first));
}

function suggestForTime(request, {staffUserId, start}) {
  const rankedServices = rankServices(request, staffUserId);
  const fittingService = rankedServices.find(
    ({durationMin}) =>
      selectScheduleAt(request.calendar, {staffUserId, start, durationMin})
        .entries.length === 0,
  );
  const service = fittingService ?? rankedServices[0] ?? request.services[0];
  return {staffUserId, start, serviceId: service?.id ?? null};
}

/** A tie goes to the first of `staffUserIds`, then to the most booked service. */
function findEarliestOpening(request, staffUserIds) {
  const {calendar, date, now} = request;
  return staffUserIds
    .flatMap(staffUserId =>
      rankServices(request, staffUserId).map(({id, durationMin}) => ({
        staffUserId,
        serviceId: id,
        start: listFreeStarts(calendar, {
          staffUserId,
          date,
          durationMin,
          now,
        })[0],
      })),
    )
    .filter(({start}) => start !== undefined)
    .sort((first, second) => first.start - second.start)[0];
}

/**
 * Returns the form's initial `{staffUserId, start, serviceId}`. Without a `start`
 * in `request`, it is the earliest opening on `date` of `staffUserId`, or of anyone.
 */
export function suggestBooking(request) {
  const {calendar, date, now, currentUserId, start} = request;
  const staffUserIds = listActiveUsers(calendar).map(({id}) => id);
  const isStaffChosen = staffUserIds.includes(request.staffUserId);
  const staffUserId = isStaffChosen ? request.staffUserId : currentUserId;
  if (start !== undefined) {
    return suggestForTime(request, {staffUserId, start});
  }
  const otherIds = isStaffChosen
    ? []
    : staffUserIds.filter(id => id !== staffUserId);
  return (
    findEarliestOpening(request, [staffUserId, ...otherIds]) ??
    suggestForTime(request, {
      staffUserId,
      start:
        date === getLocalDate(now, calendar.timezone)
          ? roundDownToStaffStep(now)
          : convertLocalTime(date, '09:00', calendar.timezone),
    })
  );
}
