import {z} from '@hono/zod-openapi';
import timekeeper from 'timekeeper';

import {runDueJobs} from './runDueJobs.js';
import {createPageSchema} from '../src/http/pagination.js';
import {instantInputSchema, instantSchema} from '../src/http/schemas.js';

const outboxEntrySchema = z.object({
  channel: z.enum(['email', 'sms', 'push']),
  recipient: z.string(),
  title: z.string(),
  body: z.string(),
});

export function createDevRoutes(outbox) {
  return [
    {
      method: 'get',
      path: '/dev/outbox',
      operationId: 'listOutboxEntries',
      summary: 'List the e-mails, SMS messages and pushes sent, oldest first',
      access: 'public',
      query: z.object({recipient: z.string().optional()}),
      response: createPageSchema(outboxEntrySchema),
      handle: (dependencies, {query}) => ({
        items: outbox.listEntries(query.recipient),
        nextCursor: null,
      }),
    },
    {
      method: 'put',
      path: '/dev/clock',
      operationId: 'setClock',
      summary: "Move the process's clock and run the jobs that are then due",
      access: 'public',
      body: z.object({now: instantInputSchema}),
      response: z.object({now: instantSchema}),
      async handle(dependencies, {body}) {
        timekeeper.travel(body.now);
        await runDueJobs(dependencies);
        return {now: new Date()};
      },
    },
  ];
}
