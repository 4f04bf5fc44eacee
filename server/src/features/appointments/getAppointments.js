import {and, asc, desc, eq, gt, not, sql} from 'drizzle-orm';

import {describeViewer} from './allowedActions.js';
import {
  buildAppointmentQuery,
  loadVisibleAppointment,
} from './appointmentQuery.js';
import {serializeAppointment} from './serializeAppointment.js';
import {definePreparedQuery} from '../../db/preparedQuery.js';
import {appointments} from '../../db/schema/appointments.js';
import {
  buildPage,
  getNewestFirstParameters,
  isOlderThanCursor,
  NEWEST_FIRST_START,
} from '../../http/pagination.js';
import {LIMITS} from '../../limits.js';
import {addMilliseconds, MINUTE_MS} from '../../time.js';

const {id, start, end, status, holdExpiresAt, depositStatus} = appointments;
const nowPlaceholder = sql.placeholder('now');

const isViewerClient = eq(
  appointments.clientUserId,
  sql.placeholder('viewerId'),
);
const isUpcoming = and(
  gt(end, sql`${nowPlaceholder}`),
  sql`(${status} = 'confirmed' or (${status} = 'pending_payment' and ${holdExpiresAt} > ${nowPlaceholder}))`,
);
const isUnpaidHold = sql`(${holdExpiresAt} is not null and ${depositStatus} = 'none')`;

const selectUpcoming = definePreparedQuery('select_upcoming_appointments', db =>
  buildAppointmentQuery(db)
    .where(
      and(
        isViewerClient,
        isUpcoming,
        sql`(${start}, ${id}) > (${sql.placeholder('cursorTime')}::timestamptz, ${sql.placeholder('cursorId')}::uuid)`,
      ),
    )
    .orderBy(asc(start), asc(id))
    .limit(sql.placeholder('rowLimit')),
);

const selectPast = definePreparedQuery('select_past_appointments', db =>
  buildAppointmentQuery(db)
    .where(
      and(
        isViewerClient,
        not(isUpcoming),
        not(isUnpaidHold),
        isOlderThanCursor(start, id),
      ),
    )
    .orderBy(desc(start), desc(id))
    .limit(sql.placeholder('rowLimit')),
);

const selectClientHistory = definePreparedQuery('select_client_history', db =>
  db
    .select({
      visitCount: sql`count(*) filter (where ${status} = 'completed' or (${status} = 'confirmed' and ${end} <= ${nowPlaceholder}))::int`,
      noShowCount: sql`count(*) filter (where ${status} = 'no_show')::int`,
    })
    .from(appointments)
    .where(
      and(
        eq(appointments.clientUserId, sql.placeholder('clientUserId')),
        eq(appointments.businessId, sql.placeholder('businessId')),
      ),
    ),
);

/** Lists the caller's appointments as a client. Holds that ended unpaid are in neither scope. */
export async function listAppointments(
  {config, db},
  {caller, scope, cursor, limit},
) {
  const view = {viewerId: caller.userId, now: new Date()};
  // No appointment that started before this cursor can still be in progress.
  const upcomingStart = {
    ...NEWEST_FIRST_START,
    time: addMilliseconds(view.now, -LIMITS.maxDurationMin * MINUTE_MS),
  };
  const rows =
    scope === 'past'
      ? await selectPast(db, {
          ...view,
          ...getNewestFirstParameters({cursor, limit}),
        })
      : await selectUpcoming(db, {
          ...view,
          ...getNewestFirstParameters({cursor: cursor ?? upcomingStart, limit}),
        });
  return buildPage(rows, {
    limit,
    getCursor: row => ({time: row.start, id: row.id}),
    serializeRow: row => serializeAppointment(config, row, view),
  });
}

/** Returns appointmentDetailSchema. Only staff get `clientHistory`. */
export async function getAppointment({config, db}, {caller, appointmentId}) {
  const viewerId = caller.userId;
  const row = await loadVisibleAppointment(db, {appointmentId, viewerId});
  const {clientUserId, businessId} = row;
  const now = new Date();
  const [clientHistory] =
    clientUserId && describeViewer(row, viewerId).isStaff
      ? await selectClientHistory(db, {clientUserId, businessId, now})
      : [null];
  return {...serializeAppointment(config, row, {viewerId, now}), clientHistory};
}
