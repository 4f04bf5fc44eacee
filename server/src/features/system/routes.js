import {z} from '@hono/zod-openapi';
import {sql} from 'drizzle-orm';

import {definePreparedQuery} from '../../db/preparedQuery.js';

const selectHealth = definePreparedQuery('select_health', db =>
  db
    .select({status: sql`status`})
    .from(sql`(values ('ok')) as health (status)`),
);

export const systemRoutes = [
  {
    method: 'get',
    path: '/health',
    operationId: 'getHealth',
    summary: 'Check that the server can query its database',
    access: 'public',
    response: z.object({status: z.literal('ok')}),
    async handle({db}) {
      const [health] = await selectHealth(db);
      return health;
    },
  },
  {
    method: 'get',
    path: '/config',
    operationId: 'getPublicConfig',
    summary: "Get the operator's links and Stripe publishable key",
    access: 'public',
    response: z
      .object({
        termsUrl: z.url(),
        privacyUrl: z.url(),
        supportEmail: z.string(),
        stripePublishableKey: z.string(),
      })
      .openapi('PublicConfig'),
    handle: ({config}) => ({
      termsUrl: config.termsUrl,
      privacyUrl: config.privacyUrl,
      supportEmail: config.supportEmail,
      stripePublishableKey: config.stripe.publishableKey,
    }),
  },
];
