import {sql} from 'drizzle-orm';
import {
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/pg-core';

import {users} from './accounts.js';
import {businesses, services} from './businesses.js';
import {
  defineCreationTime,
  defineId,
  defineInstant,
  defineNullableReference,
  defineReference,
} from './columns.js';
import {posts} from './posts.js';

export const appointmentStatusEnum = pgEnum('appointment_status', [
  'pending_payment',
  'confirmed',
  'completed',
  'no_show',
  'cancelled',
]);
export const appointmentSourceEnum = pgEnum('appointment_source', [
  'app',
  'manual',
]);
export const depositStatusEnum = pgEnum('deposit_status', [
  'none',
  'paid',
  'kept',
  'refund_pending',
  'refunded',
  'refund_failed',
]);
export const cancellationReasonEnum = pgEnum('cancellation_reason', [
  'client',
  'staff',
  'payment_declined',
  'hold_expired',
]);

// The exclusion constraint appointments_no_overlap is in the SQL migrations,
// because Drizzle cannot declare one.
export const appointments = pgTable(
  'appointments',
  {
    id: defineId(),
    businessId: defineReference(businesses),
    serviceId: defineReference(services),
    staffUserId: defineNullableReference(users),
    clientUserId: defineNullableReference(users),
    guestName: text(),
    guestPhone: text(),
    postId: defineNullableReference(posts),
    note: text(),
    start: defineInstant().notNull(),
    end: defineInstant().notNull(),
    status: appointmentStatusEnum().notNull(),
    source: appointmentSourceEnum().notNull(),
    // Copied from the service at booking time.
    serviceName: text().notNull(),
    durationMin: integer().notNull(),
    priceCents: integer().notNull(),
    currency: text().notNull(),
    depositCents: integer().notNull().default(0),
    depositStatus: depositStatusEnum().notNull().default('none'),
    paymentId: text(),
    // Cleared once the PaymentIntent has succeeded or has been cancelled.
    paymentClientSecret: text(),
    refundId: text(),
    // Cleared on confirmation, so a row that has it was never confirmed.
    holdExpiresAt: defineInstant(),
    cancellationReason: cancellationReasonEnum(),
    refundDeadline: defineInstant().notNull(),
    createdAt: defineCreationTime(),
  },
  table => [
    index().on(table.staffUserId, table.start),
    index().on(table.clientUserId, table.start),
    index().on(table.businessId, table.start),
    index()
      .on(table.postId)
      .where(sql`post_id is not null`),
    index()
      .on(table.holdExpiresAt)
      .where(
        sql`status = 'pending_payment' or payment_client_secret is not null`,
      ),
    index('appointments_client_holds_index')
      .on(table.clientUserId)
      .where(sql`status = 'pending_payment'`),
    index('appointments_staff_holds_index')
      .on(table.staffUserId)
      .where(sql`status = 'pending_payment'`),
    index('appointments_pending_refunds_index')
      .on(table.id)
      .where(sql`deposit_status = 'refund_pending'`),
    uniqueIndex()
      .on(table.paymentId)
      .where(sql`payment_id is not null`),
  ],
);
