import {index, pgTable, text} from 'drizzle-orm/pg-core';

import {users} from './accounts.js';
import {businesses} from './businesses.js';
import {defineId, defineInstant, defineReference} from './columns.js';

export const blocks = pgTable(
  'blocks',
  {
    id: defineId(),
    businessId: defineReference(businesses),
    staffUserId: defineReference(users),
    start: defineInstant().notNull(),
    end: defineInstant().notNull(),
    note: text(),
  },
  table => [
    index().on(table.staffUserId, table.end),
    index().on(table.businessId, table.end),
  ],
);
