import {deriveAccountId, deriveUserId} from './ids.js';
import {addMilliseconds, DAY_MS} from '../../src/time.js';
import {TEST_LOGINS} from '../testLogins.js';

const GENERATED_CLIENT_COUNT = 200;
const ACCOUNT_AGE_MS = 400 * DAY_MS;

export const TEST_LOGIN_BY_HANDLE = {
  maya_r: TEST_LOGINS.client,
  nora_lind: TEST_LOGINS.owner,
  imani_cole: TEST_LOGINS.teamMember,
  june_park: TEST_LOGINS.soloProfessional,
};

/** The list lengths are coprime, so names are unique up to their product. */
export function generateName({firstNames, lastNames}, index) {
  return `${firstNames[index % firstNames.length]} ${lastNames[index % lastNames.length]}`;
}

export function buildUsers({catalog, mediaKeys, now}) {
  const generatedClients = Array.from(
    {length: GENERATED_CLIENT_COUNT},
    (_, index) => {
      const displayName = generateName(catalog.names, index);
      return {displayName, handle: displayName.toLowerCase().replace(' ', '_')};
    },
  );
  const createdAt = addMilliseconds(now, -ACCOUNT_AGE_MS);
  const users = [
    ...catalog.professionals.map(entry => ({...entry, role: 'pro'})),
    ...catalog.clients.map((entry, index) => ({
      ...entry,
      phone: `+13475550${100 + index}`,
      hasAnsweredPhonePrompt: true,
    })),
    ...generatedClients,
  ].map(({avatar, ...entry}) => ({
    id: deriveUserId(entry.handle),
    authId: deriveAccountId(entry.handle),
    role: 'client',
    avatarKey: mediaKeys.get(avatar),
    createdAt,
    ...entry,
  }));

  return {
    users,
    accounts: users.map(({authId, handle}) => ({
      id: authId,
      identifier:
        TEST_LOGIN_BY_HANDLE[handle]?.identifier ?? `${handle}@demo.example`,
      createdAt,
    })),
    // Generated activity uses only these, so a test login has a curated history.
    backgroundClients: users.filter(
      ({role, handle}) => role === 'client' && !TEST_LOGIN_BY_HANDLE[handle],
    ),
  };
}
