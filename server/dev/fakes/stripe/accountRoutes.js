import {Hono} from 'hono';
import {html} from 'hono/html';

import {createStripeId} from './store.js';

const ONBOARDING_PAGE = html`<!doctype html>
  <html lang="en">
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Test payout setup</title>
    <body style="font: 17px system-ui; margin: 15vh 24px; text-align: center">
      <h1>Test payout setup</h1>
      <p>This page stands in for Stripe. No real account is opened.</p>
      <form method="post">
        <button style="font: inherit; padding: 14px 24px">Finish setup</button>
      </form>
    </body>
  </html>`;

function serializeAccount({id, isOnboarded}) {
  const capability = {status: isOnboarded ? 'active' : 'restricted'};
  return {
    id,
    object: 'v2.core.account',
    configuration: {
      merchant: {capabilities: {card_payments: capability}},
      recipient: {
        capabilities: {stripe_balance: {stripe_transfers: capability}},
      },
    },
  };
}

/** Stripe's account API, and the onboarding page that its links open. */
export function createAccountRoutes({accounts}) {
  return new Hono()
    .post('/v2/core/accounts', context =>
      context.json(
        serializeAccount(
          accounts.addRecord({id: createStripeId('acct'), isOnboarded: false}),
        ),
      ),
    )
    .get('/v2/core/accounts/:id', async context =>
      context.json(
        serializeAccount(await accounts.getRecord(context.req.param('id'))),
      ),
    )
    .post('/v2/core/account_links', async context => {
      const body = await context.req.json();
      const account = await accounts.getRecord(body.account);
      account.returnUrl = body.use_case.account_onboarding.return_url;
      return context.json({
        url: new URL(`/onboarding/${account.id}`, context.req.url),
      });
    })
    .get('/onboarding/:id', context => context.html(ONBOARDING_PAGE))
    .post('/onboarding/:id', async context => {
      const account = await accounts.getRecord(context.req.param('id'));
      account.isOnboarded = true;
      return context.redirect(account.returnUrl, 303);
    });
}
