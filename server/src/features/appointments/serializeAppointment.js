import {describeViewer, listAllowedActions} from './allowedActions.js';
import {calculateRefundCents} from './refundPolicy.js';
import {buildPhotoUrls} from '../media/mediaUrls.js';
import {serializeUserSummary} from '../users/userSummary.js';

/** Converts a row of buildAppointmentQuery to appointmentSchema, as `viewerId` sees it. */
export function serializeAppointment(
  config,
  row,
  {viewerId, now = new Date()},
) {
  const {isClient, isStaff, party} = describeViewer(row, viewerId);
  const allowedActions = listAllowedActions(row, {viewerId, now});
  const {coverKey, ...business} = row.business;
  return {
    id: row.id,
    businessId: row.businessId,
    serviceId: row.serviceId,
    staffUserId: row.staffUserId,
    clientUserId: row.clientUserId,
    guestName: row.guestName,
    guestPhone: row.guestPhone,
    postId: row.postId,
    note: row.note,
    start: row.start,
    end: row.end,
    status: row.status,
    source: row.source,
    serviceName: row.serviceName,
    durationMin: row.durationMin,
    priceCents: row.priceCents,
    currency: row.currency,
    depositCents: row.depositCents,
    depositStatus: row.depositStatus,
    paymentId: row.paymentId,
    holdExpiresAt: row.holdExpiresAt,
    refundDeadline: row.refundDeadline,
    cancellationReason: row.cancellationReason,
    createdAt: row.createdAt,
    business: {...business, cover: buildPhotoUrls(config, coverKey)},
    staff: serializeUserSummary(config, row.staff),
    client: serializeUserSummary(config, row.client),
    lookPhoto: buildPhotoUrls(config, row.lookPhotoKey),
    clientPhone: isStaff ? row.clientPhone : null,
    reviewRating: isClient ? row.reviewRating : null,
    paymentClientSecret: allowedActions.includes('pay')
      ? row.paymentClientSecret
      : null,
    cancellationRefundCents: allowedActions.includes('cancel')
      ? calculateRefundCents(row, {cancelledBy: party, now})
      : null,
    allowedActions,
  };
}
