import {eq} from 'drizzle-orm';
import {describe, expect, it} from 'vitest';

import {teamMembers} from '../../src/db/schema/businesses.js';
import {createTestThread, sendTestMessage} from '../support/chat.js';
import {
  createTestAppointment,
  createTestTeamMember,
  createTestUser,
  createTestUserBlock,
} from '../support/factories.js';
import {sendConcurrently, sendRequest} from '../support/requests.js';
import {connectSocket} from '../support/sockets.js';
import {setUpTestServer, testServer} from '../support/testServer.js';

setUpTestServer();

const postThread = (user, {id}) =>
  sendRequest('POST', '/threads', {user, body: {userId: id}});
const getThread = (thread, user) =>
  sendRequest('GET', `/threads/${thread.id}`, {user});

describe('POST /threads', () => {
  it('returns one thread to both members under concurrent requests', async () => {
    const members = [await createTestUser(), await createTestUser()];

    const responses = await sendConcurrently(10, index =>
      postThread(members[index % 2], members[1 - (index % 2)]),
    );

    expect(responses[0].status).toBe(201);
    expect(new Set(responses.map(({body}) => body.id)).size).toBe(1);
  });

  it("returns 422 for the caller's own id", async () => {
    const user = await createTestUser();

    const {body} = await postThread(user, user);

    expect(body.error.fields).toEqual({userId: 'cannot_message_self'});
  });

  it('returns 403 to the blocker and 404 to the blocked user', async () => {
    const [blocker, blocked] = [await createTestUser(), await createTestUser()];
    await createTestUserBlock({blocker, blocked});

    expect((await postThread(blocker, blocked)).status).toBe(403);
    expect((await postThread(blocked, blocker)).status).toBe(404);
  });
});

describe('GET /threads', () => {
  it('returns the other member, last message and unread count', async () => {
    const thread = await createTestThread();
    const ownerSocket = await connectSocket(thread.owner);
    await sendTestMessage(await connectSocket(thread.client), thread);
    await sendTestMessage(ownerSocket, thread);
    const {message} = await sendTestMessage(ownerSocket, thread);

    const {body} = await sendRequest('GET', '/threads', {user: thread.client});

    expect(body.items).toMatchObject([
      {
        id: thread.id,
        otherMember: {
          displayName: 'Nora Lind',
          business: {name: 'Studio Juniper'},
        },
        lastMessage: message,
        unreadCount: 2,
      },
    ]);
  });

  it('pages by latest message and omits empty threads', async () => {
    const {client} = await createTestThread();
    const socket = await connectSocket(client);
    const expectedIds = [];
    for (let index = 0; index < 7; index += 1) {
      const thread = await createTestThread({client});
      await sendTestMessage(socket, thread);
      expectedIds.unshift(thread.id);
    }

    const requestPage = cursor =>
      sendRequest('GET', '/threads', {user: client, query: {limit: 4, cursor}});
    const {body: firstPage} = await requestPage();
    const {body: secondPage} = await requestPage(firstPage.nextCursor);

    expect([...firstPage.items, ...secondPage.items].map(({id}) => id)).toEqual(
      expectedIds,
    );
    expect(secondPage.nextCursor).toBeNull();
  });
});

describe('GET /threads/{id}', () => {
  it("returns the pair's next confirmed appointment to both members", async () => {
    const thread = await createTestThread();
    const {service, client, owner} = thread;
    await createTestAppointment({
      service,
      client,
      start: '2027-02-20T15:00:00Z',
    });
    await createTestAppointment({service, start: '2027-03-02T15:00:00Z'});
    await createTestAppointment({
      service,
      client,
      start: '2027-03-03T15:00:00Z',
      status: 'cancelled',
    });
    const {id} = await createTestAppointment({
      service,
      client,
      start: '2027-03-04T15:00:00Z',
    });
    await createTestAppointment({
      service,
      client,
      start: '2027-03-05T15:00:00Z',
    });

    for (const user of [client, owner]) {
      const {body} = await getThread(thread, user);
      expect(body.nextAppointment).toEqual({
        id,
        serviceName: 'Cut and finish',
        start: '2027-03-04T15:00:00.000Z',
        timezone: 'America/New_York',
      });
    }
  });

  it('hides the appointment from a removed team member', async () => {
    const {service, client} = await createTestThread();
    const member = await createTestTeamMember({business: service.business});
    await createTestAppointment({
      service,
      client,
      staffUserId: member.id,
      start: '2027-03-04T15:00:00Z',
    });
    const {body: thread} = await postThread(member, client);
    await testServer.db
      .update(teamMembers)
      .set({status: 'removed'})
      .where(eq(teamMembers.id, member.teamMemberId));

    const {body} = await getThread(thread, member);

    expect(thread.nextAppointment).not.toBeNull();
    expect(body.nextAppointment).toBeNull();
  });

  it('reports a user block to both members', async () => {
    const thread = await createTestThread();
    await createTestUserBlock({blocker: thread.owner, blocked: thread.client});

    expect((await getThread(thread, thread.owner)).body).toMatchObject({
      canMessage: false,
      isBlocked: true,
    });
    expect((await getThread(thread, thread.client)).body).toMatchObject({
      canMessage: false,
      isBlocked: false,
    });
  });

  it('returns 404 to a non-member', async () => {
    const response = await getThread(
      await createTestThread(),
      await createTestUser(),
    );

    expect(response.status).toBe(404);
  });
});
