import Stripe from 'stripe';

import {COMMANDS} from './commands.js';
import {startFakeStripe} from './startFakeStripe.js';
import {
  ConflictError,
  NotFoundError,
  UnavailableError,
} from '../../../src/http/errors.js';

async function sendCommand(url, commandName, input = {}) {
  const response = await fetch(new URL(`/commands/${commandName}`, url), {
    method: 'POST',
    body: JSON.stringify(input),
  });
  const body = await response.json();
  if (response.status === 404) {
    throw new NotFoundError(
      'Stripe object',
      input.paymentId ?? input.accountId,
    );
  }
  if (!response.ok) {
    throw new ConflictError(body.error.code, body.error.message);
  }
  return body;
}

// The receiving process signs, so that the timestamp follows its moved clock.
async function deliverEvent(config, event) {
  const payload = JSON.stringify(event);
  const signature = Stripe.webhooks.generateTestHeaderString({
    payload,
    secret: config.stripe.webhookSecret,
  });
  const response = await fetch(
    `http://${config.host}:${config.port}/stripe/webhook`,
    {
      method: 'POST',
      headers: {'Stripe-Signature': signature},
      body: payload,
    },
  );
  if (!response.ok) {
    throw new UnavailableError('webhook', new Error(await response.text()));
  }
}

/**
 * Uses the fake at `sharedUrl`, or starts one. Returns a function for each of
 * COMMANDS, `deliverEvent`, and the `clientOptions` that point the SDK at it.
 */
export async function connectFakeStripe(config, sharedUrl) {
  const ownServer = sharedUrl ? null : await startFakeStripe(config);
  const url = new URL(sharedUrl || ownServer.url);
  return {
    ...Object.fromEntries(
      Object.keys(COMMANDS).map(commandName => [
        commandName,
        input => sendCommand(url, commandName, input),
      ]),
    ),
    clientOptions: {protocol: 'http', host: url.hostname, port: url.port},
    deliverEvent: event => deliverEvent(config, event),
    stop: () => ownServer?.stop(),
  };
}
