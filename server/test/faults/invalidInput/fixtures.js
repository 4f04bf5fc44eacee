import {randomUUID} from 'node:crypto';

import {buildInstant} from '../../support/bookings.js';
import {
  createTestAccount,
  createTestAppointment,
  createTestBlock,
  createTestBusiness,
  createTestMedia,
  createTestService,
  createTestTeamMember,
  createTestUser,
} from '../../support/factories.js';
import {listActivity, notifyUser} from '../../support/notifications.js';
import {deliverMessage} from '../../support/reportSubjects.js';
import {
  createPastAppointment,
  createTestReview,
} from '../../support/reviews.js';
import {requestSignInCode} from '../../support/signIn.js';
import {publishTestPost, sendComment} from '../../support/social.js';
import {createTestJpeg, uploadFile} from '../../support/uploads.js';

async function uploadPhoto(user, purpose) {
  const item = await uploadFile(await createTestJpeg(), {user, purpose});
  const {searchParams} = new URL(item.url);
  return {key: item.key, ...Object.fromEntries(searchParams)};
}

async function getAppointmentFields({getRecord, privateText}) {
  return {
    service: await getRecord('service'),
    client: await getRecord('client'),
    note: privateText,
  };
}

const FACTORY_BY_RECORD_NAME = {
  unused: () => ({
    id: randomUUID(),
    handle: `user_${randomUUID().slice(0, 8)}`,
    email: `${randomUUID()}@example.com`,
  }),
  account: () => createTestAccount(),
  async signIn({getRecord}) {
    const {email: identifier} = await getRecord('unused');
    return {identifier, code: await requestSignInCode({identifier})};
  },
  client: ({privateText, phone}) =>
    createTestUser({
      identifier: `${randomUUID()}@${privateText}.example`,
      phone,
    }),
  pro: ({phone}) => createTestUser({role: 'pro', phone}),
  business: ({privateText}) =>
    createTestBusiness({
      email: 'studio@example.com',
      stripeAccountId: `acct_${privateText}_${randomUUID()}`,
      canReceiveTransfers: true,
    }),
  owner: async ({getRecord}) => (await getRecord('business')).owner,
  service: async ({getRecord}) =>
    createTestService({business: await getRecord('business')}),
  teamMember: async ({getRecord, phone}) =>
    createTestTeamMember({business: await getRecord('business'), phone}),
  invitee: async ({getRecord, phone}) =>
    createTestTeamMember({
      business: await getRecord('business'),
      status: 'invited',
      phone,
    }),
  appointment: async fixture =>
    createTestAppointment({
      ...(await getAppointmentFields(fixture)),
      start: buildInstant('10:00'),
    }),
  pastAppointment: async fixture =>
    createPastAppointment({
      ...(await getAppointmentFields(fixture)),
      status: 'confirmed',
      depositCents: 2000,
      depositStatus: 'kept',
    }),
  review: async fixture =>
    createTestReview({...(await getAppointmentFields(fixture)), daysAgo: 2}),
  block: async ({getRecord, privateText}) =>
    createTestBlock({
      business: await getRecord('business'),
      start: buildInstant('12:00'),
      end: buildInstant('13:00'),
      note: privateText,
    }),
  post: async ({getRecord}) =>
    publishTestPost({
      author: await getRecord('owner'),
      taggedHandles: [(await getRecord('client')).handle],
      serviceId: (await getRecord('service')).id,
    }),
  comment: async ({getRecord}) =>
    (await sendComment(await getRecord('client'), await getRecord('post')))
      .body,
  message: async ({getRecord, privateText}) =>
    deliverMessage({
      sender: await getRecord('client'),
      recipient: await getRecord('owner'),
      text: privateText,
    }),
  async notification({getRecord}) {
    const {id, client} = await getRecord('appointment');
    await notifyUser(client, {type: 'booked', appointmentId: id});
    return (await listActivity(client))[0];
  },
  profilePhoto: async ({getRecord}) =>
    createTestMedia({uploader: await getRecord('owner'), purpose: 'profile'}),
  postPhoto: async ({getRecord}) =>
    uploadPhoto(await getRecord('owner'), 'post'),
  messagePhoto: async ({getRecord}) =>
    uploadPhoto(await getRecord('client'), 'message'),
};

export const RECORD_NAMES = Object.keys(FACTORY_BY_RECORD_NAME);

/**
 * A business, its client and their records, each created on first use.
 * `privateText` and `phone` go into the fields that only they may see.
 */
export function createFixture({privateText = 'note', phone} = {}) {
  const recordByName = new Map();
  async function getRecord(name) {
    if (!recordByName.has(name)) {
      recordByName.set(
        name,
        await FACTORY_BY_RECORD_NAME[name]({getRecord, privateText, phone}),
      );
    }
    return recordByName.get(name);
  }
  return {getRecord};
}

export function isReference(value) {
  return typeof value === 'string' && value.startsWith('@');
}

/** Copies `value`, replacing each "@record.field" with the field's value in `fixture`. */
export async function resolveReferences(fixture, value) {
  if (isReference(value)) {
    const [recordName, fieldName] = value.slice(1).split('.');
    return (await fixture.getRecord(recordName))[fieldName];
  }
  if (typeof value !== 'object') {
    return value;
  }
  const copy = Array.isArray(value) ? [] : {};
  for (const [key, item] of Object.entries(value)) {
    copy[key] = await resolveReferences(fixture, item);
  }
  return copy;
}
