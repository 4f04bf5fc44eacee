import {sql} from 'drizzle-orm';
import {
  boolean,
  check,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
} from 'drizzle-orm/pg-core';

import {users} from './accounts.js';
import {
  categoryEnum,
  defineCounter,
  defineCreationTime,
  defineId,
  defineInstant,
  defineNullableReference,
  defineReference,
} from './columns.js';

export const teamMemberStatusEnum = pgEnum('team_member_status', [
  'invited',
  'active',
  'removed',
]);

export const businesses = pgTable('businesses', {
  id: defineId(),
  ownerId: defineNullableReference(users).unique('businesses_owner_id_unique'),
  name: text().notNull(),
  description: text(),
  categories: categoryEnum().array().notNull(),
  coverKey: text(),
  address: text().notNull(),
  localityName: text(),
  countryCode: text(),
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
  phone: text(),
  email: text(),
  timezone: text().notNull(),
  currency: text().notNull(),
  hours: jsonb().notNull().default({}),
  minNoticeMinutes: integer().notNull().default(0),
  stripeAccountId: text().unique('businesses_stripe_account_id_unique'),
  canReceiveTransfers: boolean().notNull().default(false),
  // Derived from hours, services and closedAt by refreshListing.
  isListed: boolean().notNull().default(false),
  minPriceCents: integer(),
  ratingCount: defineCounter(),
  ratingSum: defineCounter(),
  // Set while the owner is suspended, and after the owner's account is deleted.
  closedAt: defineInstant(),
  createdAt: defineCreationTime(),
});

/** The owner has an active row too, so the active rows are a business's staff. */
export const teamMembers = pgTable(
  'team_members',
  {
    id: defineId(),
    businessId: defineReference(businesses),
    userId: defineReference(users),
    status: teamMemberStatusEnum().notNull(),
    // Null means the business's hours.
    hours: jsonb(),
    createdAt: defineCreationTime(),
  },
  table => [
    uniqueIndex('team_members_business_user_unique').on(
      table.businessId,
      table.userId,
    ),
    uniqueIndex('team_members_active_user_unique')
      .on(table.userId)
      .where(sql`status = 'active'`),
    index().on(table.userId),
  ],
);

export const services = pgTable(
  'services',
  {
    id: defineId(),
    businessId: defineReference(businesses),
    name: text().notNull(),
    durationMin: integer().notNull(),
    priceCents: integer().notNull(),
    currency: text().notNull(),
    depositCents: integer().notNull().default(0),
    active: boolean().notNull().default(true),
    createdAt: defineCreationTime(),
  },
  table => [
    index().on(table.businessId),
    check(
      'services_deposit_within_price',
      sql`deposit_cents between 0 and price_cents`,
    ),
  ],
);

/** The services that each team member performs. */
export const teamMemberServices = pgTable(
  'team_member_services',
  {
    serviceId: defineReference(services),
    teamMemberId: defineReference(teamMembers),
  },
  table => [
    primaryKey({columns: [table.serviceId, table.teamMemberId]}),
    index().on(table.teamMemberId),
  ],
);
