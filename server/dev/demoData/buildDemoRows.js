import {buildAppointments} from './buildAppointments.js';
import {buildBusinesses} from './buildBusinesses.js';
import {buildDeposits} from './buildDeposits.js';
import {buildFollows} from './buildFollows.js';
import {buildNotifications} from './buildNotifications.js';
import {buildPosts} from './buildPosts.js';
import {buildReviews} from './buildReviews.js';
import {buildThreads} from './buildThreads.js';
import {buildUsers} from './buildUsers.js';

// Each builder receives the input and the results of the builders before it.
const BUILDERS = [
  buildUsers,
  buildBusinesses,
  buildPosts,
  buildFollows,
  buildAppointments,
  buildDeposits,
  buildReviews,
  buildThreads,
  buildNotifications,
];

/** Returns the rows of each table by its name. Equal inputs give equal rows. */
export function buildDemoRows({catalog, mediaKeys, now}) {
  return BUILDERS.reduce(
    (context, buildRows) => ({...context, ...buildRows(context)}),
    {catalog, mediaKeys, now},
  );
}
