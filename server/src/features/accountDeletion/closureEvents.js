import {disconnectRoom, getUserRoom} from '../../realtime/rooms.js';
import {emitAppointmentChanged} from '../appointments/appointmentEvents.js';
import {emitMembershipChanged} from '../teams/membershipEvents.js';

/** Describes a deletion or suspension by ids alone, so that it can be a job's payload. */
export function buildClosure({
  userId,
  cancelledAppointments,
  endedMemberships = [],
}) {
  return {
    userId,
    endedMemberships,
    cancelledAppointments: cancelledAppointments.map(
      ({id, businessId, clientUserId, staffUserId, ownerId}) => ({
        id,
        businessId,
        clientUserId,
        staffUserId,
        ownerId,
      }),
    ),
  };
}

/** Closes the user's sockets and emits the changes. Call it after the commit, with the result of buildClosure. */
export function announceClosure(
  {io},
  {userId, cancelledAppointments, endedMemberships},
) {
  disconnectRoom(io, getUserRoom(userId));
  for (const appointment of cancelledAppointments) {
    emitAppointmentChanged(io, appointment);
  }
  for (const membership of endedMemberships) {
    emitMembershipChanged(io, {...membership, status: 'removed'});
  }
}
