import Stripe from 'stripe';
import {describe, expect, it} from 'vitest';

import {parseWebhook} from '../../src/gateways/stripeEvents.js';
import {createTestHold, fetchAppointment} from '../support/bookings.js';
import {setUpTestServer, testServer} from '../support/testServer.js';

setUpTestServer();

function buildSuccessPayload(paymentId) {
  return JSON.stringify({
    type: 'payment_intent.succeeded',
    data: {object: {id: paymentId}},
  });
}

function signPayload(payload, options) {
  const secret = testServer.dependencies.config.stripe.webhookSecret;
  return Stripe.webhooks.generateTestHeaderString({
    payload,
    secret,
    ...options,
  });
}

function postWebhook(payload, signature) {
  return testServer.app.request('/stripe/webhook', {
    method: 'POST',
    body: payload,
    headers: signature && {'Stripe-Signature': signature},
  });
}

describe('POST /stripe/webhook', () => {
  it.each([
    ['is missing', () => undefined],
    ['is malformed', () => 't=,v1='],
    [
      'uses another secret',
      payload => signPayload(payload, {secret: 'whsec_other'}),
    ],
    ['is for another body', payload => signPayload(`${payload} `)],
    [
      'is an hour old',
      payload =>
        signPayload(payload, {timestamp: Math.floor(Date.now() / 1000) - 3600}),
    ],
  ])(
    'returns 400 and changes nothing when the signature %s',
    async (description, buildSignature) => {
      const hold = await createTestHold();
      const payload = buildSuccessPayload(hold.paymentId);

      expect((await postWebhook(payload, buildSignature(payload))).status).toBe(
        400,
      );
      expect((await fetchAppointment(hold)).status).toBe('pending_payment');
    },
  );

  it.each([buildSuccessPayload('pi_unknown'), '{"type":"customer.created"}'])(
    'acknowledges the unrelated event %s',
    async payload => {
      expect((await postWebhook(payload, signPayload(payload))).status).toBe(
        204,
      );
    },
  );
});

describe('parseWebhook', () => {
  it('accepts any of the comma-separated secrets', () => {
    const payload = buildSuccessPayload('pi_1');
    const signature = signPayload(payload, {secret: 'whsec_connect'});

    expect(
      parseWebhook('whsec_platform, whsec_connect', {payload, signature}),
    ).toEqual({type: 'paymentSucceeded', paymentId: 'pi_1'});
  });
});
