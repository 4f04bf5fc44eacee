import {sql} from 'drizzle-orm';

import {deriveCuratedAppointmentId} from './buildAppointments.js';
import {accounts, users} from '../../src/db/schema/accounts.js';
import {appointments} from '../../src/db/schema/appointments.js';
import {blocks} from '../../src/db/schema/blocks.js';
import {
  businesses,
  services,
  teamMembers,
  teamMemberServices,
} from '../../src/db/schema/businesses.js';
import {messages, threads} from '../../src/db/schema/chat.js';
import {notifications} from '../../src/db/schema/notifications.js';
import {
  comments,
  follows,
  likes,
  posts,
  tags,
} from '../../src/db/schema/posts.js';
import {reviews} from '../../src/db/schema/reviews.js';
import {refreshListing} from '../../src/features/businesses/refreshListing.js';
import {createReminders} from '../../src/features/notifications/reminders.js';

const BATCH_SIZE = 500;

// In foreign key order.
const TABLES = {
  accounts,
  users,
  businesses,
  services,
  teamMembers,
  teamMemberServices,
  posts,
  tags,
  likes,
  comments,
  follows,
  appointments,
  blocks,
  reviews,
  threads,
  messages,
  notifications,
};

async function updateCounters(tx) {
  await tx.execute(sql`
    update users set
      post_count = (select count(*) from posts where author_id = users.id),
      follower_count = (select count(*) from follows where followee_id = users.id),
      following_count = (select count(*) from follows where follower_id = users.id)`);
  await tx.execute(sql`
    update posts set
      like_count = (select count(*) from likes where post_id = posts.id),
      comment_count = (select count(*) from comments where post_id = posts.id)`);
  await tx.execute(sql`
    update businesses set (rating_count, rating_sum) = (
      select count(*), coalesce(sum(rating), 0) from reviews where business_id = businesses.id)`);
}

/** Inserts the result of buildDemoRows, and the data that is derived from it. */
export async function insertDemoRows(tx, rows) {
  for (const [name, table] of Object.entries(TABLES)) {
    for (let offset = 0; offset < rows[name].length; offset += BATCH_SIZE) {
      await tx
        .insert(table)
        .values(rows[name].slice(offset, offset + BATCH_SIZE));
    }
  }
  await updateCounters(tx);
  for (const business of rows.businesses) {
    await refreshListing(tx, business.id);
  }
  // Reminders for generated appointments would flood the development outbox.
  const curatedIds = rows.catalog.appointments.map(deriveCuratedAppointmentId);
  for (const appointment of rows.appointments) {
    if (
      appointment.status === 'confirmed' &&
      curatedIds.includes(appointment.id)
    ) {
      await createReminders(tx, appointment);
    }
  }
}
