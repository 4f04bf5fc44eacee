import {randomBytes} from 'node:crypto';

import {eq} from 'drizzle-orm';
import {HTTPException} from 'hono/http-exception';

import {appointments} from '../../../src/db/schema/appointments.js';
import {businesses} from '../../../src/db/schema/businesses.js';

export function createStripeId(prefix) {
  return `${prefix}_${randomBytes(12).toString('hex')}`;
}

/** An error response in Stripe's format. */
export class StripeApiError extends HTTPException {
  constructor(status, code, message) {
    const type = status >= 500 ? 'api_error' : 'invalid_request_error';
    super(status, {
      res: Response.json(
        {error: {type, code, message}},
        {status, headers: {'Stripe-Should-Retry': 'false'}},
      ),
    });
  }
}

export function buildPayment(fields) {
  return {
    status: 'requires_payment_method',
    feeCents: 0,
    refunds: [],
    events: [],
    isDisputed: false,
    isTransferReversed: false,
    ...fields,
  };
}

async function restoreAccount(db, id) {
  const [account] = await db
    .select({
      id: businesses.stripeAccountId,
      isOnboarded: businesses.canReceiveTransfers,
    })
    .from(businesses)
    .where(eq(businesses.stripeAccountId, id));
  return account;
}

async function restorePayment(db, id) {
  const [row] = await db
    .select()
    .from(appointments)
    .where(eq(appointments.paymentId, id));
  if (!row) {
    return undefined;
  }
  const payment = buildPayment({id, amountCents: row.depositCents});
  if (row.depositStatus !== 'none') {
    payment.status = 'succeeded';
  } else if (row.status === 'cancelled') {
    payment.status = 'canceled';
  }
  if (row.refundId || row.depositStatus === 'refunded') {
    const status =
      row.depositStatus === 'refund_failed' ? 'failed' : 'succeeded';
    payment.refunds.push({
      id: row.refundId,
      payment_intent: id,
      amount: row.depositCents,
      status,
    });
  }
  return payment;
}

function createCollection(restoreRecord) {
  const recordById = new Map();
  return {
    addRecord(record) {
      recordById.set(record.id, record);
      return record;
    },
    async getRecord(id) {
      const restoredRecord = !recordById.has(id) && (await restoreRecord(id));
      // A concurrent request may have restored the record in the meantime.
      const record = recordById.get(id) ?? restoredRecord;
      if (!record) {
        throw new StripeApiError(
          404,
          'resource_missing',
          `No such object: ${id}`,
        );
      }
      return this.addRecord(record);
    },
  };
}

/**
 * The fake's state, in memory. An unknown id is restored from Preen's database,
 * so that demo data and the records of an earlier run keep working.
 */
export function createStore(db) {
  return {
    accounts: createCollection(id => restoreAccount(db, id)),
    payments: createCollection(id => restorePayment(db, id)),
    paymentByIdempotencyKey: new Map(),
    behavior: {},
  };
}
