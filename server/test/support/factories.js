import {randomBytes, randomUUID} from 'node:crypto';

import {eq} from 'drizzle-orm';

import {testServer} from './testServer.js';
import {accounts, users} from '../../src/db/schema/accounts.js';
import {appointments} from '../../src/db/schema/appointments.js';
import {blocks} from '../../src/db/schema/blocks.js';
import {
  businesses,
  services,
  teamMembers,
  teamMemberServices,
} from '../../src/db/schema/businesses.js';
import {media} from '../../src/db/schema/media.js';
import {userBlocks} from '../../src/db/schema/safety.js';
import {createSession} from '../../src/features/auth/sessions.js';
import {refreshListing} from '../../src/features/businesses/refreshListing.js';
import {addMilliseconds, DAY_MS, MINUTE_MS} from '../../src/time.js';

export async function insertRow(table, values) {
  const [row] = await testServer.db.insert(table).values(values).returning();
  return row;
}

export async function updateRow(table, id, columns) {
  await testServer.db.update(table).set(columns).where(eq(table.id, id));
}

export function buildDailyHours(start, end) {
  return Object.fromEntries(
    [0, 1, 2, 3, 4, 5, 6].map(weekday => [weekday, [{start, end}]]),
  );
}

/** A signed-in account with no profile. */
export async function createTestAccount(
  identifier = `${randomUUID()}@example.com`,
) {
  const account = await insertRow(accounts, {identifier});
  return {
    accountId: account.id,
    identifier,
    ...(await createSession(testServer.db, account.id)),
  };
}

/** A users row with its `token`, `sessionId`, `accountId` and `identifier`. */
export async function createTestUser({identifier, ...columns} = {}) {
  const account = await createTestAccount(identifier);
  const user = await insertRow(users, {
    authId: account.accountId,
    role: 'client',
    handle: `user_${randomBytes(6).toString('hex')}`,
    displayName: 'Kim Lee',
    ...columns,
  });
  return {...user, ...account};
}

export function createTestUsers(userCount) {
  return Promise.all(Array.from({length: userCount}, () => createTestUser()));
}

/** A New York business, open 09:00–17:00 daily, with its `owner`. */
export async function createTestBusiness({owner, ...columns} = {}) {
  const ownerUser =
    owner ?? (await createTestUser({role: 'pro', displayName: 'Nora Lind'}));
  const business = await insertRow(businesses, {
    ownerId: ownerUser.id,
    name: 'Studio Juniper',
    categories: ['hair'],
    address: '84 Berry St, Brooklyn, NY 11249',
    localityName: 'Brooklyn',
    countryCode: 'US',
    lat: 40.72,
    lng: -73.958,
    phone: '+17185550142',
    timezone: 'America/New_York',
    currency: 'USD',
    hours: buildDailyHours('09:00', '17:00'),
    ...columns,
  });
  const membership = await insertRow(teamMembers, {
    businessId: business.id,
    userId: ownerUser.id,
    status: 'active',
  });
  return {...business, owner: {...ownerUser, teamMemberId: membership.id}};
}

/** A 60-minute service that the owner performs, with its `business`. */
export async function createTestService({business, ...columns} = {}) {
  const serviceBusiness = business ?? (await createTestBusiness());
  const service = await insertRow(services, {
    businessId: serviceBusiness.id,
    name: 'Cut and finish',
    durationMin: 60,
    priceCents: 7500,
    currency: serviceBusiness.currency,
    ...columns,
  });
  await insertRow(teamMemberServices, {
    serviceId: service.id,
    teamMemberId: serviceBusiness.owner.teamMemberId,
  });
  await refreshListing(testServer.db, serviceBusiness.id);
  return {...service, business: serviceBusiness};
}

/** A user, with `teamMemberId`, who performs all of the business's current services. */
export async function createTestTeamMember({
  business,
  status = 'active',
  hours,
  ...userColumns
}) {
  const user = await createTestUser({
    role: 'pro',
    displayName: 'Imani Cole',
    ...userColumns,
  });
  const membership = await insertRow(teamMembers, {
    businessId: business.id,
    userId: user.id,
    status,
    hours,
  });
  const serviceRows = await testServer.db
    .select({id: services.id})
    .from(services)
    .where(eq(services.businessId, business.id));
  for (const service of serviceRows) {
    await insertRow(teamMemberServices, {
      serviceId: service.id,
      teamMemberId: membership.id,
    });
  }
  return {...user, teamMemberId: membership.id};
}

export function removeTestTeamMember({teamMemberId}) {
  return updateRow(teamMembers, teamMemberId, {status: 'removed'});
}

/** A confirmed appointment with the owner, and its `client`. It has no reminders or notifications. */
export async function createTestAppointment({
  service,
  client,
  start,
  ...columns
}) {
  const clientUser = client ?? (await createTestUser());
  const startTime = new Date(start);
  const appointment = await insertRow(appointments, {
    businessId: service.businessId,
    serviceId: service.id,
    staffUserId: service.business.ownerId,
    clientUserId: clientUser.id,
    start: startTime,
    end: addMilliseconds(startTime, service.durationMin * MINUTE_MS),
    status: 'confirmed',
    source: 'app',
    serviceName: service.name,
    durationMin: service.durationMin,
    priceCents: service.priceCents,
    currency: service.currency,
    refundDeadline: addMilliseconds(startTime, -DAY_MS),
    ...columns,
  });
  return {...appointment, client: clientUser};
}

export function createTestBlock({business, start, end, ...columns}) {
  return insertRow(blocks, {
    businessId: business.id,
    staffUserId: business.ownerId,
    start: new Date(start),
    end: new Date(end),
    ...columns,
  });
}

/** The row of an unattached photo. It has no files. */
export function createTestMedia({uploader, purpose, ...columns}) {
  return insertRow(media, {
    key: randomUUID(),
    uploaderAccountId: uploader.accountId,
    purpose,
    type: 'photo',
    width: 1080,
    height: 1350,
    ...columns,
  });
}

export function createTestUserBlock({blocker, blocked}) {
  return insertRow(userBlocks, {blockerId: blocker.id, blockedId: blocked.id});
}
