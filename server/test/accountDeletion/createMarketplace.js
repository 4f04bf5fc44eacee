import {randomUUID} from 'node:crypto';

import {buildDailyHours} from '../support/factories.js';
import {deliverMessage} from '../support/reportSubjects.js';
import {sendRequest} from '../support/requests.js';
import {runJobs, setClock} from '../support/testServer.js';
import {createTestJpeg, uploadFile} from '../support/uploads.js';

export const PAST_DATE = '2027-03-02';
const CURRENT_TIME = '2027-03-04T12:00:00Z';
const UPCOMING_DATE = '2027-03-10';

const IDENTITIES = {
  client: {
    role: 'client',
    displayName: 'Ysolde Quillfeather',
    handle: 'ysolde_q',
    identifier: 'ysq@example.com',
    phone: '+12125550181',
  },
  teamMember: {
    role: 'pro',
    displayName: 'Tavish Okonkwright',
    handle: 'tavish_o',
    identifier: '+12125550182',
    phone: '+12125550182',
  },
  owner: {
    role: 'pro',
    displayName: 'Marisabel Vandersloop',
    handle: 'marisabel_v',
    identifier: 'mvs@example.com',
    phone: '+12125550183',
  },
};

async function requestBody(user, method, pathname, body) {
  const response = await sendRequest(method, pathname, {user, body});
  if (response.status >= 400) {
    throw new Error(`${method} ${pathname}: ${response.body.error.message}`);
  }
  return response.body;
}

/** Uploads a photo and records its key in `user.mediaKeys`. */
async function uploadPhoto(user, purpose) {
  const {key} = await uploadFile(await createTestJpeg(), {user, purpose});
  user.mediaKeys.push(key);
  return key;
}

async function signUpUser(identity) {
  const {identifier, phone, displayName} = identity;
  await requestBody(null, 'POST', '/auth/request', {identifier});
  const {body: outbox} = await sendRequest('GET', '/dev/outbox', {
    query: {recipient: identifier},
  });
  const [code] = outbox.items.at(-1).body.match(/\d{6}/);
  const {token} = await requestBody(null, 'POST', '/auth/verify', {
    identifier,
    code,
  });

  const user = {...identity, token, mediaKeys: []};
  const avatarKey = await uploadPhoto(user, 'profile');
  const {id} = await requestBody(user, 'POST', '/me', {...identity, avatarKey});
  await requestBody(user, 'PATCH', '/me', {phone, bio: displayName});
  await requestBody(user, 'PUT', '/me/push-token', {token: randomUUID()});
  return {...user, id};
}

async function openBusiness({owner, teamMember}) {
  const business = await requestBody(owner, 'POST', '/businesses', {
    name: `Hair by ${owner.displayName}`,
    categories: ['hair'],
    address: `c/o ${owner.displayName}, 84 Berry St, Brooklyn, NY 11249`,
    phone: owner.phone,
    lat: 40.72,
    lng: -73.958,
    timezone: 'America/New_York',
    currency: 'USD',
  });
  const pathname = `/businesses/${business.id}`;
  await requestBody(owner, 'PATCH', pathname, {
    description: owner.displayName,
    email: owner.identifier,
    coverKey: await uploadPhoto(owner, 'profile'),
    hours: buildDailyHours('09:00', '17:00'),
  });
  const service = await requestBody(owner, 'POST', `${pathname}/services`, {
    name: 'Cut',
    durationMin: 60,
    priceCents: 7500,
    depositCents: 0,
  });
  const invite = await requestBody(owner, 'POST', `${pathname}/team-members`, {
    handle: teamMember.handle,
  });
  await requestBody(teamMember, 'POST', `/team-members/${invite.id}/accept`);
  return {business: {...business, owner}, service};
}

function bookAppointment({client, staffUser, service, date}) {
  return requestBody(client, 'POST', '/bookings', {
    id: randomUUID(),
    serviceId: service.id,
    staffUserId: staffUser.id,
    start: `${date}T15:00:00Z`,
    note: `${client.displayName}, ${client.phone}`,
  });
}

/** Fills the staff member's calendar and returns its past appointment. */
async function fillCalendar(booking) {
  const {staffUser} = booking;
  await requestBody(staffUser, 'POST', '/blocks', {
    staffUserId: staffUser.id,
    start: `${UPCOMING_DATE}T18:00:00Z`,
    end: `${UPCOMING_DATE}T19:00:00Z`,
    note: staffUser.displayName,
  });
  await bookAppointment({...booking, date: UPCOMING_DATE});
  return bookAppointment({...booking, date: PAST_DATE});
}

/** Every text that a user writes contains their own name. */
async function interactWithUser(user, otherUser) {
  const post = await requestBody(user, 'POST', '/posts', {
    id: randomUUID(),
    mediaKeys: [await uploadPhoto(user, 'post')],
    caption: user.displayName,
    taggedHandles: [otherUser.handle],
  });
  await requestBody(otherUser, 'PUT', `/posts/${post.id}/like`);
  await requestBody(otherUser, 'POST', `/posts/${post.id}/comments`, {
    id: randomUUID(),
    body: otherUser.displayName,
  });
  await requestBody(user, 'PUT', `/users/${otherUser.id}/follow`);

  const bothNames = `${user.displayName} and ${otherUser.displayName}`;
  const imageKey = await uploadPhoto(user, 'message');
  otherUser.mediaKeys.push(imageKey);
  await deliverMessage({
    sender: user,
    recipient: otherUser,
    text: bothNames,
    imageKey,
  });
  await requestBody(user, 'POST', '/reports', {
    subjectType: 'user',
    subjectId: otherUser.id,
    reason: 'other',
    details: bothNames,
  });
}

/**
 * Creates through the API a client, a team member and an owner who use every
 * feature with each other. A user's `mediaKeys` are those deleted with them.
 */
export async function createMarketplace() {
  const userByRole = {};
  for (const [role, identity] of Object.entries(IDENTITIES)) {
    userByRole[role] = await signUpUser(identity);
  }
  const {client, teamMember, owner} = userByRole;
  const {business, service} = await openBusiness(userByRole);
  await fillCalendar({client, service, staffUser: owner});
  const {id} = await fillCalendar({client, service, staffUser: teamMember});

  setClock(CURRENT_TIME);
  await requestBody(teamMember, 'POST', `/bookings/${id}/complete`);
  const review = await requestBody(client, 'POST', `/bookings/${id}/review`, {
    rating: 4,
    body: 'A good cut',
  });
  await requestBody(owner, 'POST', `/reviews/${review.id}/reply`, {
    body: owner.displayName,
  });

  const users = Object.values(userByRole);
  for (const user of users) {
    await uploadPhoto(user, 'post');
    for (const otherUser of users.filter(candidate => candidate !== user)) {
      await interactWithUser(user, otherUser);
    }
  }
  await runJobs();
  return {userByRole, business};
}
