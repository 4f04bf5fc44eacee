/** Returns how `viewerId` relates to a row of buildAppointmentQuery. */
export function describeViewer(appointment, viewerId) {
  const isOwner = appointment.business.ownerId === viewerId;
  const isStaff =
    isOwner ||
    (appointment.isViewerOnTeam && appointment.staffUserId === viewerId);
  return {
    isOwner,
    isStaff,
    isClient: appointment.clientUserId === viewerId,
    party: isStaff ? 'staff' : 'client',
  };
}

/** True when the appointment is completed, or is confirmed and has ended. */
function hasTakenPlace({status, end}, now) {
  return status === 'completed' || (status === 'confirmed' && end <= now);
}

function canRecordOutcome({status, start}, {isStaff, now}, oppositeOutcome) {
  return (
    isStaff && start <= now && ['confirmed', oppositeOutcome].includes(status)
  );
}

const ACTION_RULES = {
  pay: ({status, holdExpiresAt, paymentClientSecret}, {isClient, now}) =>
    isClient &&
    status === 'pending_payment' &&
    now < holdExpiresAt &&
    paymentClientSecret !== null,
  cancel: ({status, start}, {isStaff, now}) =>
    status === 'pending_payment' ||
    (status === 'confirmed' && (isStaff || now < start)),
  reschedule: ({status, refundDeadline}, {isStaff, now}) =>
    status === 'confirmed' && (isStaff || now <= refundDeadline),
  reassign: ({status}, {isOwner}) => isOwner && status === 'confirmed',
  complete: (appointment, viewer) =>
    canRecordOutcome(appointment, viewer, 'no_show'),
  no_show: (appointment, viewer) =>
    canRecordOutcome(appointment, viewer, 'completed'),
  refund: ({depositStatus}, {isOwner}) =>
    isOwner && ['kept', 'refund_failed'].includes(depositStatus),
  review: (appointment, {isClient, now}) =>
    isClient &&
    !appointment.isViewerOnTeam &&
    appointment.reviewRating === null &&
    hasTakenPlace(appointment, now),
  post_look: ({status}) => status === 'completed',
  book_again: ({status, end, isServiceBookable}, {isClient, now}) =>
    isClient &&
    isServiceBookable &&
    status !== 'pending_payment' &&
    (status !== 'confirmed' || end <= now),
  message: ({clientUserId, staffUserId}) =>
    clientUserId !== null &&
    staffUserId !== null &&
    clientUserId !== staffUserId,
};

export const ACTIONS = Object.keys(ACTION_RULES);

/** `appointment` is a row of buildAppointmentQuery that `viewerId` may see. */
export function listAllowedActions(appointment, {viewerId, now}) {
  const viewer = {...describeViewer(appointment, viewerId), now};
  return ACTIONS.filter(action => ACTION_RULES[action](appointment, viewer));
}
