import {describe, expect, it} from 'vitest';

import {
  createTestAccount,
  createTestBusiness,
  createTestMedia,
  createTestUser,
  createTestUserBlock,
} from '../support/factories.js';
import {
  countStatuses,
  sendConcurrently,
  sendRequest,
} from '../support/requests.js';
import {setUpTestServer} from '../support/testServer.js';

setUpTestServer();

async function postProfile({account, ...fields} = {}) {
  return sendRequest('POST', '/me', {
    user: account ?? (await createTestAccount()),
    body: {
      role: 'client',
      handle: 'kim_lee',
      displayName: 'Kim Lee',
      ...fields,
    },
  });
}

function patchProfile(user, body) {
  return sendRequest('PATCH', '/me', {user, body});
}

describe('POST /me', () => {
  it('normalizes the handle', async () => {
    const response = await postProfile({handle: ' @Kim_Lee '});

    expect(response.body.handle).toBe('kim_lee');
  });

  it.each(['ab', 'a'.repeat(31), 'kim lee', 'kím'])(
    'rejects handle %j',
    async handle => {
      const response = await postProfile({handle});

      expect(response.body.error.fields).toHaveProperty('handle');
    },
  );

  it('gives a handle to one of several concurrent requests', async () => {
    const responses = await sendConcurrently(4, () => postProfile());

    expect(countStatuses(responses)).toEqual({201: 1, 409: 3});
  });

  it('returns profile_exists for a second profile', async () => {
    const account = await createTestAccount();
    await postProfile({account});

    expect((await postProfile({account})).body.error.code).toBe(
      'profile_exists',
    );
  });

  it.each([
    [80, 201],
    [81, 422],
  ])(
    'answers a displayName of %i astral code points with %i',
    async (length, expectedStatus) => {
      const response = await postProfile({displayName: '💅'.repeat(length)});

      expect(response.status).toBe(expectedStatus);
    },
  );

  it("attaches the caller's upload as the avatar", async () => {
    const account = await createTestAccount();
    const {key} = await createTestMedia({
      uploader: account,
      purpose: 'profile',
    });

    const response = await postProfile({account, avatarKey: key});

    expect(response.body.avatarUrl).toContain(key);
  });

  it("rejects another account's upload as the avatar", async () => {
    const {key} = await createTestMedia({
      uploader: await createTestAccount(),
      purpose: 'profile',
    });

    const response = await postProfile({avatarKey: key});

    expect(response.body.error.fields).toEqual({
      avatarKey: 'invalid_media_key',
    });
  });
});

describe('PATCH /me', () => {
  it('keeps the fields that the body omits', async () => {
    const user = await createTestUser({bio: 'Curls', phone: '+17185550142'});

    const response = await patchProfile(user, {displayName: 'Kim  L.'});

    expect(response.body).toMatchObject({
      displayName: 'Kim L.',
      bio: 'Curls',
      phone: '+17185550142',
    });
  });

  it('accepts a request without a body', async () => {
    expect((await patchProfile(await createTestUser())).status).toBe(200);
  });

  it('clears a field that is blank', async () => {
    const response = await patchProfile(await createTestUser({bio: 'Curls'}), {
      bio: ' ',
    });

    expect(response.body.bio).toBeNull();
  });

  it('stores a national phone number in E.164', async () => {
    const response = await patchProfile(await createTestUser(), {
      phone: '(718) 555-0142',
      countryCode: 'US',
    });

    expect(response.body.phone).toBe('+17185550142');
  });

  it('refuses the client role for staff', async () => {
    const {owner} = await createTestBusiness();

    expect((await patchProfile(owner, {role: 'client'})).status).toBe(409);
  });
});

describe('GET /users/{id}', () => {
  it('omits the e-mail address and phone number', async () => {
    const {id} = await createTestUser({
      identifier: 'kim@example.com',
      phone: '+17185550142',
    });

    const response = await sendRequest('GET', `/users/${id}`, {
      user: await createTestUser(),
    });

    expect(response.body.id).toBe(id);
    expect(JSON.stringify(response.body)).not.toMatch(/kim@example|7185550142/);
  });

  it('returns 404 to a user whom the subject has blocked', async () => {
    const [blocker, blocked] = [await createTestUser(), await createTestUser()];
    await createTestUserBlock({blocker, blocked});

    const response = await sendRequest('GET', `/users/${blocker.id}`, {
      user: blocked,
    });

    expect(response.status).toBe(404);
  });

  it('returns profile_required to an account without a profile', async () => {
    const {id} = await createTestUser();

    const response = await sendRequest('GET', `/users/${id}`, {
      user: await createTestAccount(),
    });

    expect(response.body.error.code).toBe('profile_required');
  });
});

it.each([
  ['+17185550142', '+1 718 555 0142'],
  ['kim@example.com', 'kim@example.com'],
])(
  'formats the identifier %s as %s in GET /me',
  async (identifier, expectedText) => {
    const user = await createTestUser({identifier});

    const {body} = await sendRequest('GET', '/me', {user});

    expect(body.formattedIdentifier).toBe(expectedText);
  },
);
