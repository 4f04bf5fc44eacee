import {describe, expect, it, onTestFinished} from 'vitest';

import {connectFakeStripe} from '../../dev/fakes/stripe/connectFakeStripe.js';
import {createStripePaymentGateway} from '../../src/gateways/stripePaymentGateway.js';
import {createPaidBooking, createTestHold} from '../support/bookings.js';
import {setUpTestServer, testServer} from '../support/testServer.js';

setUpTestServer();

describe('a restarted fake Stripe', () => {
  it('cancels and refunds the payments of the previous run', async () => {
    const hold = await createTestHold();
    const booking = await createPaidBooking();
    const {config} = testServer.dependencies;
    const restartedStripe = await connectFakeStripe(config);
    onTestFinished(restartedStripe.stop);

    const gateway = createStripePaymentGateway(
      config.stripe,
      restartedStripe.clientOptions,
    );

    expect(await gateway.cancelPayment(hold.paymentId)).toBe('canceled');
    expect((await gateway.refundPayment(booking.paymentId)).status).toBe(
      'succeeded',
    );
  });
});
