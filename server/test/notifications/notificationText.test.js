import {eq} from 'drizzle-orm';
import {describe, expect, it} from 'vitest';

import {users} from '../../src/db/schema/accounts.js';
import {appointments} from '../../src/db/schema/appointments.js';
import {reviews} from '../../src/db/schema/reviews.js';
import {
  createTestBusiness,
  createTestTeamMember,
  insertRow,
} from '../support/factories.js';
import {
  createNotifiedAppointment,
  listActivity,
  notifyUser,
  registerPushToken,
} from '../support/notifications.js';
import {setUpTestServer, testServer} from '../support/testServer.js';

setUpTestServer();

describe('appointment notifications', () => {
  it.each([
    [
      'booked',
      'Booking confirmed',
      'Cut and finish at Studio Juniper on Thu, Mar 4 at 2:00 PM with Nora Lind.',
    ],
    [
      'rescheduled',
      'Appointment rescheduled',
      'is now on Thu, Mar 4 at 2:00 PM',
    ],
    ['cancelled', 'Appointment cancelled', 'at 2:00 PM was cancelled.'],
    ['refunded', 'Deposit refunded', 'The $19.99 deposit for Cut and finish'],
    ['refund_failed', 'Refund failed', 'Ask your provider to send it again.'],
    ['reminder', 'Appointment reminder', 'is coming up on Thu, Mar 4'],
  ])('renders %s for the client', async (type, title, expectedText) => {
    const {id, client} = await createNotifiedAppointment({
      type,
      depositCents: 1999,
    });
    await registerPushToken(client);

    expect(await listActivity(client)).toMatchObject([
      {
        title,
        body: expect.stringContaining(expectedText),
        link: `preen://bookings/${id}`,
      },
    ]);
  });

  it('names the client to staff', async () => {
    const {id, business} = await createNotifiedAppointment();
    await notifyUser(business.owner, {type: 'booked', appointmentId: id});

    expect(await listActivity(business.owner)).toMatchObject([
      {
        title: 'New booking',
        body: 'Cut and finish for Kim Lee on Thu, Mar 4 at 2:00 PM EST.',
      },
    ]);
  });

  it.each([
    [{timezone: 'America/Toronto'}, '2:00 PM with'],
    [{timezone: 'Europe/Berlin', uses24HourClock: true}, '14:00 EST with'],
    [{timezone: 'GMT+02:00'}, '2:00 PM EST with'],
  ])('formats the time for the phone clock %j', async (clock, expectedText) => {
    const {client} = await createNotifiedAppointment();
    await registerPushToken(client, clock);

    const [{body}] = await listActivity(client);

    expect(body).toContain(expectedText);
  });

  it('keeps the announced time after a reschedule', async () => {
    const {client} = await createNotifiedAppointment();
    await testServer.db
      .update(appointments)
      .set({start: new Date('2027-03-04T19:30:00Z')});

    const [{body}] = await listActivity(client);

    expect(body).toContain('2:00 PM');
  });
});

describe('business notifications', () => {
  it('renders a team invite', async () => {
    const business = await createTestBusiness();
    const member = await createTestTeamMember({business, status: 'invited'});
    await notifyUser(member, {
      type: 'team_invite',
      teamMemberId: member.teamMemberId,
    });

    expect(await listActivity(member)).toMatchObject([
      {
        body: 'Studio Juniper invited you to join the team.',
        link: 'preen://team-invites',
      },
    ]);
  });

  it('renders a review without the name of its deleted author', async () => {
    const {id, business, client} = await createNotifiedAppointment();
    const review = await insertRow(reviews, {
      appointmentId: id,
      businessId: business.id,
      rating: 5,
    });
    await notifyUser(business.owner, {
      type: 'review',
      reviewId: review.id,
      actorUserId: client.id,
    });
    await testServer.db.delete(users).where(eq(users.id, client.id));

    expect(await listActivity(business.owner)).toMatchObject([
      {
        body: 'A former client left Studio Juniper a 5-star review.',
        link: `preen://businesses/${business.id}?tab=reviews`,
        actor: null,
      },
    ]);
  });
});
