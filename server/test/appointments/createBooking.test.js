import {beforeEach, describe, expect, it} from 'vitest';

import {services} from '../../src/db/schema/businesses.js';
import {posts} from '../../src/db/schema/posts.js';
import {
  buildInstant,
  createTestBooking,
  describeFailure,
  fetchAppointment,
  listNotifiedUserIds,
  postBooking,
} from '../support/bookings.js';
import {
  createTestBlock,
  createTestService,
  createTestTeamMember,
  createTestUser,
  createTestUserBlock,
  insertRow,
} from '../support/factories.js';
import {connectSocket, waitForEvent} from '../support/sockets.js';
import {setUpTestServer, testServer} from '../support/testServer.js';

setUpTestServer();

let service;
beforeEach(async () => {
  service = await createTestService();
});

describe('POST /bookings', () => {
  it('confirms a service without a deposit at once', async () => {
    const {status, body} = await postBooking({service, note: ' Curly hair '});

    expect(status).toBe(201);
    expect(body).toMatchObject({
      status: 'confirmed',
      source: 'app',
      end: buildInstant('11:00'),
      refundDeadline: buildInstant('10:00', '2027-03-03'),
      note: 'Curly hair',
      paymentId: null,
      business: {name: 'Studio Juniper'},
      staff: {displayName: 'Nora Lind'},
      allowedActions: ['cancel', 'reschedule', 'message'],
    });
  });

  it('notifies the client and the staff member', async () => {
    const booking = await createTestBooking({service});

    expect(await listNotifiedUserIds(booking, 'booked')).toEqual(
      [booking.client.id, booking.owner.id].sort(),
    );
  });

  it("emits appointment:changed to the owner for a team member's booking", async () => {
    const member = await createTestTeamMember({business: service.business});
    const socket = await connectSocket(service.business.owner);
    const eventPromise = waitForEvent(socket, 'appointment:changed');

    const {id} = await createTestBooking({service, staffUserId: member.id});

    expect(await eventPromise).toEqual({
      appointmentId: id,
      businessId: service.businessId,
    });
  });

  it.each([
    ['10:07', 'is off the 15-minute steps'],
    ['16:30', 'ends after closing'],
    ['12:30', 'overlaps a block'],
    ['14:30', 'overlaps a confirmed appointment'],
  ])('returns 409 for %s, which %s', async time => {
    await createTestBlock({
      business: service.business,
      start: buildInstant('13:00'),
      end: buildInstant('14:00'),
    });
    await createTestBooking({service, time: '14:00'});

    expect(describeFailure(await postBooking({service, time}))).toBe(
      '409 slot_unavailable',
    );
  });

  it('returns 409 for a staffUserId who is not active staff', async () => {
    const member = await createTestTeamMember({
      business: service.business,
      status: 'removed',
    });

    expect((await postBooking({service, staffUserId: member.id})).status).toBe(
      409,
    );
  });

  it('returns 404 for an inactive service', async () => {
    const inactiveService = await createTestService({active: false});

    expect((await postBooking({service: inactiveService})).status).toBe(404);
  });

  it('returns 403 when the owner has blocked the caller', async () => {
    const client = await createTestUser();
    await createTestUserBlock({
      blocker: service.business.owner,
      blocked: client,
    });

    expect(describeFailure(await postBooking({service, client}))).toBe(
      '403 booking_not_allowed',
    );
  });

  it.each([0, 1])(
    'assigns the staff member with the fewest appointments that day (index %i)',
    async expectedIndex => {
      const member = await createTestTeamMember({business: service.business});
      const staffIds = [service.business.ownerId, member.id];
      await createTestBooking({
        service,
        time: '15:00',
        staffUserId: staffIds[1 - expectedIndex],
      });
      for (const date of ['2027-03-03', '2027-03-05']) {
        await createTestBooking({
          service,
          start: buildInstant('10:00', date),
          staffUserId: staffIds[expectedIndex],
        });
      }

      expect((await createTestBooking({service})).staffUserId).toBe(
        staffIds[expectedIndex],
      );
    },
  );

  it('keeps the name, duration and price after the service changes', async () => {
    const booking = await createTestBooking({service});
    await testServer.db
      .update(services)
      .set({name: 'Trim', durationMin: 30, priceCents: 1});

    expect(await fetchAppointment(booking)).toMatchObject({
      serviceName: 'Cut and finish',
      durationMin: 60,
      priceCents: 7500,
    });
  });
});

describe('postId', () => {
  function createLook(columns) {
    return insertRow(posts, {
      authorId: service.business.ownerId,
      serviceId: service.id,
      mediaKeys: ['look'],
      mediaType: 'photo',
      coverKey: 'look',
      caption: '',
      ...columns,
    });
  }

  it("shows the post's photo to staff", async () => {
    const booking = await createTestBooking({
      service,
      postId: (await createLook()).id,
    });

    const {lookPhoto} = await fetchAppointment(booking, booking.owner);

    expect(lookPhoto.thumbnail).toContain('/media/look/');
  });

  it('books without the photo when the post was deleted', async () => {
    const post = await createLook({deleted: true});

    expect(await createTestBooking({service, postId: post.id})).toMatchObject({
      postId: null,
      lookPhoto: null,
    });
  });
});

describe('a repeated id', () => {
  it.each(['10:00', '13:00'])(
    'returns the first appointment for a request at %s',
    async time => {
      const {id, client, start} = await createTestBooking({service});

      const {body} = await postBooking({service, client, id, time});

      expect(body).toMatchObject({id, start});
      expect(await listNotifiedUserIds({id}, 'booked')).toHaveLength(2);
    },
  );

  it('returns 409 to another caller', async () => {
    const {id} = await createTestBooking({service});

    expect(describeFailure(await postBooking({service, id}))).toBe(
      '409 id_conflict',
    );
  });
});
