import {and, eq, isNull} from 'drizzle-orm';

import {appointments} from '../../db/schema/appointments.js';
import {businesses} from '../../db/schema/businesses.js';
import {emitAppointmentChanged} from '../appointments/appointmentEvents.js';

const BASIS_POINTS_PER_UNIT = 10_000;

/**
 * Creates and stores the PaymentIntent of a committed hold. If Stripe fails, it
 * deletes the hold, so that the slot is free and the same id can be sent again.
 */
export async function createDepositPayment(
  {config, db, io, paymentGateway},
  hold,
) {
  const [{stripeAccountId, ownerId}] = await db
    .select({
      stripeAccountId: businesses.stripeAccountId,
      ownerId: businesses.ownerId,
    })
    .from(businesses)
    .where(eq(businesses.id, hold.businessId));
  const isAwaitingPaymentId = and(
    eq(appointments.id, hold.id),
    eq(appointments.createdAt, hold.createdAt),
    isNull(appointments.paymentId),
  );

  try {
    const {paymentId, clientSecret} = await paymentGateway.createPayment({
      // Stripe replays a key's failure, so a recreated hold needs a new key.
      idempotencyKey: `deposit:${hold.id}:${hold.createdAt.getTime()}`,
      appointmentId: hold.id,
      accountId: stripeAccountId,
      amountCents: hold.depositCents,
      feeCents: Math.floor(
        (hold.depositCents * config.stripe.feeBasisPoints) /
          BASIS_POINTS_PER_UNIT,
      ),
      currency: hold.currency,
    });
    await db
      .update(appointments)
      .set({paymentId, paymentClientSecret: clientSecret})
      .where(isAwaitingPaymentId);
  } catch (error) {
    // Only a stored client secret is ever sent, so nobody can have paid.
    await db.delete(appointments).where(isAwaitingPaymentId);
    emitAppointmentChanged(io, {...hold, ownerId});
    throw error;
  }
}
