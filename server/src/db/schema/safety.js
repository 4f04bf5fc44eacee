import {index, pgTable, primaryKey} from 'drizzle-orm/pg-core';

import {users} from './accounts.js';
import {defineCreationTime, defineReference} from './columns.js';

export const userBlocks = pgTable(
  'user_blocks',
  {
    blockerId: defineReference(users),
    blockedId: defineReference(users),
    createdAt: defineCreationTime(),
  },
  table => [
    primaryKey({columns: [table.blockerId, table.blockedId]}),
    index().on(table.blockedId),
  ],
);
