import {emitToUsers} from '../../realtime/rooms.js';
import {getBusinessAccess} from '../businesses/businessAccess.js';
import {createNotifications} from '../notifications/createNotifications.js';

/** Call it after the commit, with a row of lockAppointments. A reassignment adds `newStaffUserId`. */
export function emitAppointmentChanged(io, appointment) {
  const {id, businessId, clientUserId, staffUserId, ownerId} = appointment;
  emitToUsers(
    io,
    [clientUserId, staffUserId, ownerId, appointment.newStaffUserId],
    'appointment:changed',
    {appointmentId: id, businessId},
  );
}

/** Creates one notification for each distinct, non-null id in `userIds`. */
export async function notifyUsers(tx, userIds, notification) {
  const recipientIds = [...new Set(userIds)].filter(Boolean);
  await createNotifications(
    tx,
    recipientIds.map(userId => ({...notification, userId})),
  );
}

/** Returns the appointment's staff member or, if they have left the team, the owner. */
export async function findResponsibleStaffId(
  tx,
  {businessId, staffUserId, ownerId},
) {
  const {isStaff} = await getBusinessAccess(tx, {
    businessId,
    userId: staffUserId,
  });
  return isStaff ? staffUserId : ownerId;
}

/** Notifies the client, the staff member and any `newStaffUserId`, except `actorUserId`. */
export async function notifyOtherParties(tx, appointment, {type, actorUserId}) {
  const partyIds = [
    appointment.clientUserId,
    await findResponsibleStaffId(tx, appointment),
    appointment.newStaffUserId,
  ];
  await notifyUsers(
    tx,
    partyIds.filter(userId => userId !== actorUserId),
    {type, actorUserId, appointmentId: appointment.id},
  );
}
