import {and, eq} from 'drizzle-orm';

import {
  findBusinessOfUser,
  getCancellingParty,
  isCancelledByDeletion,
  isDepositKept,
  isDepositRefunded,
  isUpcoming,
  listStaffUserIds,
} from './deletionScope.js';
import {appointments} from '../../db/schema/appointments.js';

function sumDepositsByCurrency(rows) {
  const centsByCurrency = {};
  for (const {currency, depositCents} of rows) {
    centsByCurrency[currency] = (centsByCurrency[currency] ?? 0) + depositCents;
  }
  return Object.keys(centsByCurrency)
    .sort()
    .map(currency => ({currency, amountCents: centsByCurrency[currency]}));
}

function summarizeCancellations(rows, scope) {
  return {
    appointmentCount: rows.length,
    refundedDeposits: sumDepositsByCurrency(
      rows.filter(row => isDepositRefunded(row, scope)),
    ),
  };
}

function previewAsClient(rows, scope) {
  const keptRows = rows.filter(row => isDepositKept(row, scope));
  return {
    ...summarizeCancellations(rows, scope),
    keptDeposits: sumDepositsByCurrency(keptRows),
    keptDepositCount: keptRows.length,
  };
}

async function previewAsTeamMember(db, employer, {userId, now}) {
  return {
    businessName: employer.name,
    appointmentCount: await db.$count(
      appointments,
      and(
        eq(appointments.businessId, employer.id),
        eq(appointments.staffUserId, userId),
        isUpcoming(now),
      ),
    ),
  };
}

async function previewAsOwner(db, rows, scope) {
  const staffUserIds = await listStaffUserIds(db, scope.ownedBusiness.id);
  return {
    ...summarizeCancellations(rows, scope),
    businessName: scope.ownedBusiness.name,
    teamMemberCount: staffUserIds.filter(id => id !== scope.userId).length,
    guestAppointmentCount: rows.filter(row => row.source === 'manual').length,
  };
}

export async function previewDeletion({db}, {caller: {userId}}) {
  const {ownedBusiness, employer} = await findBusinessOfUser(db, userId);
  const scope = {userId, ownedBusiness, now: new Date()};
  const rows = await db
    .select()
    .from(appointments)
    .where(isCancelledByDeletion(scope));
  const listCancelledBy = party =>
    rows.filter(row => getCancellingParty(row, scope) === party);

  return {
    asClient: previewAsClient(listCancelledBy('client'), scope),
    asTeamMember: employer
      ? await previewAsTeamMember(db, employer, scope)
      : null,
    asOwner: ownedBusiness
      ? await previewAsOwner(db, listCancelledBy('staff'), scope)
      : null,
  };
}
