import {boolean, index, pgEnum, pgTable, text} from 'drizzle-orm/pg-core';

import {
  defineCounter,
  defineCreationTime,
  defineId,
  defineInstant,
  defineReference,
} from './columns.js';

export const roleEnum = pgEnum('role', ['client', 'pro']);

/** A verified e-mail address or E.164 phone number. It exists before its user. */
export const accounts = pgTable('accounts', {
  id: defineId(),
  identifier: text().notNull().unique(),
  createdAt: defineCreationTime(),
});

export const signInCodes = pgTable('sign_in_codes', {
  identifierHash: text().primaryKey(),
  codeHash: text(),
  expiresAt: defineInstant().notNull(),
  failureCount: defineCounter(),
  lockedUntil: defineInstant(),
});

export const sessions = pgTable(
  'sessions',
  {
    id: defineId(),
    accountId: defineReference(accounts),
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    pushToken: text().unique('sessions_push_token_unique'),
    createdAt: defineCreationTime(),
  },
  table => [index().on(table.accountId)],
);

export const users = pgTable('users', {
  id: defineId(),
  authId: defineReference(accounts).unique('users_auth_id_unique'),
  role: roleEnum().notNull(),
  handle: text().notNull().unique(),
  displayName: text().notNull(),
  bio: text(),
  avatarKey: text(),
  phone: text(),
  hasAnsweredPhonePrompt: boolean().notNull().default(false),
  disabledNotificationGroups: text().array().notNull().default([]),
  postCount: defineCounter(),
  followerCount: defineCounter(),
  followingCount: defineCounter(),
  suspendedAt: defineInstant(),
  createdAt: defineCreationTime(),
});
