import {integer, pgEnum, timestamp, uuid} from 'drizzle-orm/pg-core';

export const categoryEnum = pgEnum('category', [
  'hair',
  'barber',
  'nails',
  'brows_lashes',
  'makeup',
  'waxing',
  'massage_spa',
  'tattoo',
  'piercing',
]);

export function defineId() {
  return uuid().primaryKey().defaultRandom();
}

export function defineInstant() {
  return timestamp({withTimezone: true, precision: 3});
}

// The default comes from Date, not now(), so that a moved clock applies. Drizzle
// evaluates it when it builds a query, so a prepared insert needs a placeholder.
export function defineCreationTime() {
  return defineInstant()
    .notNull()
    .$defaultFn(() => new Date());
}

export function defineCounter() {
  return integer().notNull().default(0);
}

/** A required reference. The row is deleted with the referenced row. */
export function defineReference(table) {
  return uuid()
    .notNull()
    .references(() => table.id, {onDelete: 'cascade'});
}

/** A reference that becomes null when the referenced row is deleted. */
export function defineNullableReference(table) {
  return uuid().references(() => table.id, {onDelete: 'set null'});
}
