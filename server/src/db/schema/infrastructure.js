import {
  bigint,
  bigserial,
  customType,
  integer,
  pgTable,
  timestamp,
  varchar,
} from 'drizzle-orm/pg-core';

const bytea = customType({dataType: () => 'bytea'});

/** The columns, in order, that rate-limiter-flexible requires. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar({length: 255}).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({mode: 'number'}),
});

/** Carries Socket.IO packets that exceed the NOTIFY payload limit. */
export const socketIoAttachments = pgTable('socket_io_attachments', {
  id: bigserial({mode: 'number'}).unique(),
  createdAt: timestamp({withTimezone: true}).defaultNow(),
  payload: bytea(),
});
