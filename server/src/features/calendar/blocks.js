import {randomUUID} from 'node:crypto';

import {eq} from 'drizzle-orm';

import {blockColumns, listCalendarAppointments} from './calendarQueries.js';
import {blocks} from '../../db/schema/blocks.js';
import {businesses, teamMembers} from '../../db/schema/businesses.js';
import {runTransaction} from '../../db/transaction.js';
import {
  ConflictError,
  ForbiddenError,
  NotFoundError,
  ValidationError,
} from '../../http/errors.js';
import {LIMITS} from '../../limits.js';
import {emitToUsers} from '../../realtime/rooms.js';
import {DAY_MS} from '../../time.js';
import {lockStaffCalendar} from '../appointments/locks.js';
import {isActiveMembershipOf} from '../businesses/businessAccess.js';

const OPEN_STATUSES = ['pending_payment', 'confirmed'];

/** Returns undefined unless `staffUserId` is staff. They and the owner edit the calendar. */
async function findStaffCalendar(db, staffUserId) {
  const [business] = await db
    .select({id: businesses.id, ownerId: businesses.ownerId})
    .from(teamMembers)
    .innerJoin(businesses, eq(businesses.id, teamMembers.businessId))
    .where(isActiveMembershipOf(staffUserId));
  return (
    business && {
      businessId: business.id,
      editorIds: [staffUserId, business.ownerId],
    }
  );
}

function selectBlock(db, blockId) {
  return db.select(blockColumns).from(blocks).where(eq(blocks.id, blockId));
}

async function loadVisibleBlock(db, {caller, blockId}) {
  const [block] = await selectBlock(db, blockId);
  const calendar = block && (await findStaffCalendar(db, block.staffUserId));
  if (
    !calendar?.editorIds.includes(caller.userId) ||
    calendar.businessId !== block.businessId
  ) {
    throw new NotFoundError('block', blockId);
  }
  return {block, calendar};
}

function assertValidInterval({start, end}) {
  if (end <= start) {
    throw new ValidationError(
      {end: 'invalid_range'},
      'end must be after start',
    );
  }
  if (end - start > LIMITS.maxBlockDays * DAY_MS) {
    throw new ValidationError(
      {end: 'block_too_long'},
      `end must be within ${LIMITS.maxBlockDays} days of start`,
    );
  }
}

function emitBlockChanged(io, {businessId, editorIds}) {
  emitToUsers(io, editorIds, 'block:changed', {businessId});
}

async function addCoveredAppointments(dependencies, block) {
  const appointments = await listCalendarAppointments(dependencies, {
    businessId: block.businessId,
    staffUserId: block.staffUserId,
    range: {start: block.start.getTime(), end: block.end.getTime()},
  });
  return {
    ...block,
    coveredAppointments: appointments.filter(({status}) =>
      OPEN_STATUSES.includes(status),
    ),
  };
}

export async function createBlock(
  dependencies,
  {caller, id = randomUUID(), staffUserId, ...columns},
) {
  const {db, io} = dependencies;
  assertValidInterval(columns);
  const calendar = await findStaffCalendar(db, staffUserId);
  if (!calendar) {
    throw new NotFoundError('staff member', staffUserId);
  }
  if (!calendar.editorIds.includes(caller.userId)) {
    throw new ForbiddenError(
      `The caller may not edit the calendar of staffUserId ${staffUserId}`,
    );
  }
  const {businessId} = calendar;
  const [block] = await runTransaction(db, async tx => {
    // With the lock, a concurrent booking either sees the block or is in coveredAppointments.
    await lockStaffCalendar(tx, staffUserId);
    await tx
      .insert(blocks)
      .values({...columns, id, businessId, staffUserId})
      .onConflictDoNothing();
    return selectBlock(tx, id);
  });
  if (block?.businessId !== businessId || block.staffUserId !== staffUserId) {
    throw new ConflictError(
      'id_conflict',
      `id (${id}) belongs to a block on another calendar`,
    );
  }
  emitBlockChanged(io, calendar);
  return addCoveredAppointments(dependencies, block);
}

export async function getBlock(dependencies, {caller, blockId}) {
  const {block} = await loadVisibleBlock(dependencies.db, {caller, blockId});
  return addCoveredAppointments(dependencies, block);
}

export async function updateBlock(dependencies, {caller, blockId, ...changes}) {
  const {db, io} = dependencies;
  const {
    block: {staffUserId},
    calendar,
  } = await loadVisibleBlock(db, {caller, blockId});
  const changedBlock = await runTransaction(db, async tx => {
    await lockStaffCalendar(tx, staffUserId);
    const [block] = await tx
      .update(blocks)
      .set({...changes, staffUserId})
      .where(eq(blocks.id, blockId))
      .returning(blockColumns);
    if (!block) {
      throw new NotFoundError('block', blockId);
    }
    assertValidInterval(block);
    return block;
  });
  emitBlockChanged(io, calendar);
  return addCoveredAppointments(dependencies, changedBlock);
}

export async function deleteBlock({db, io}, {caller, blockId}) {
  const {calendar} = await loadVisibleBlock(db, {caller, blockId});
  await db.delete(blocks).where(eq(blocks.id, blockId));
  emitBlockChanged(io, calendar);
}
