import {z} from '@hono/zod-openapi';

import {normalizeIdentifier} from '../src/features/auth/identifiers.js';
import {
  codeRequestSchema,
  sessionSchema,
} from '../src/features/auth/schemas.js';
import {signInAccount} from '../src/features/auth/sessions.js';
import {createPageSchema} from '../src/http/pagination.js';

export const TEST_LOGINS = {
  client: {identifier: 'maya@example.com', description: 'Maya Reed, a client'},
  owner: {
    identifier: 'nora@example.com',
    description: 'Nora Lind, owner of Studio Juniper',
  },
  teamMember: {
    identifier: 'imani@example.com',
    description: 'Imani Cole, on the Studio Juniper team',
  },
  soloProfessional: {
    identifier: 'june@example.com',
    description: 'June Park, solo at Lacquer Room',
  },
};

export const testLoginRoutes = [
  {
    method: 'get',
    path: '/dev/test-logins',
    operationId: 'listTestLogins',
    summary: "List the demo data's test logins",
    access: 'public',
    response: createPageSchema(
      z.object({identifier: z.string(), description: z.string()}),
    ),
    handle: () => ({items: Object.values(TEST_LOGINS), nextCursor: null}),
  },
  {
    method: 'post',
    path: '/dev/sessions',
    operationId: 'createDevSession',
    summary: 'Sign in without a code',
    access: 'public',
    body: codeRequestSchema,
    response: sessionSchema,
    handle: (dependencies, {body}) =>
      signInAccount(dependencies, normalizeIdentifier(body)),
  },
];
