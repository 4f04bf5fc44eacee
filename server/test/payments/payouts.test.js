import {describe, expect, it} from 'vitest';

import {
  createDepositService,
  describeFailure,
  postBooking,
} from '../support/bookings.js';
import {
  createTestBusiness,
  createTestTeamMember,
} from '../support/factories.js';
import {sendConcurrently, sendRequest} from '../support/requests.js';
import {setUpTestServer, testServer} from '../support/testServer.js';

setUpTestServer();

function postBusinessRoute(business, route, user = business.owner) {
  return sendRequest('POST', `/businesses/${business.id}/${route}`, {user});
}

async function refreshStatus(business) {
  return (await postBusinessRoute(business, 'payout-status/refresh')).body;
}

async function fetchOnboardingUrl(business) {
  return (await postBusinessRoute(business, 'stripe-onboarding-link')).body.url;
}

describe('payout onboarding', () => {
  it('reports no account before onboarding begins', async () => {
    expect(await refreshStatus(await createTestBusiness())).toEqual({
      stripeAccountId: null,
      canReceiveTransfers: false,
    });
  });

  it('enables transfers once onboarding is finished', async () => {
    const business = await createTestBusiness();
    const url = await fetchOnboardingUrl(business);
    expect((await refreshStatus(business)).canReceiveTransfers).toBe(false);

    await fetch(url, {method: 'POST'});

    expect((await refreshStatus(business)).canReceiveTransfers).toBe(true);
  });

  it('links back to the app after onboarding', async () => {
    const url = await fetchOnboardingUrl(await createTestBusiness());

    const returnPage = await fetch(url, {method: 'POST'});

    expect(await returnPage.text()).toContain(
      'href="preen://business-settings"',
    );
  });

  it('enables transfers through the account webhook', async () => {
    const business = await createTestBusiness();
    await fetchOnboardingUrl(business);

    const {body} = await sendRequest(
      'POST',
      `/dev/businesses/${business.id}/complete-onboarding`,
    );

    expect(body.canReceiveTransfers).toBe(true);
  });

  it('links concurrent requests to one account', async () => {
    const business = await createTestBusiness();

    const urls = await sendConcurrently(4, () => fetchOnboardingUrl(business));

    const {stripeAccountId} = await refreshStatus(business);
    expect(urls).toEqual(
      Array(4).fill(expect.stringContaining(stripeAccountId)),
    );
  });

  it.each(['stripe-onboarding-link', 'payout-status/refresh'])(
    'returns 403 to a team member for %s',
    async route => {
      const business = await createTestBusiness();

      expect(
        (
          await postBusinessRoute(
            business,
            route,
            await createTestTeamMember({business}),
          )
        ).status,
      ).toBe(403);
    },
  );

  it('refuses deposit bookings after Stripe restricts the account', async () => {
    const service = await createDepositService();
    const {fakeStripe} = testServer;

    await fakeStripe.deliverEvent(
      await fakeStripe.updateAccount({
        accountId: service.business.stripeAccountId,
        isOnboarded: false,
      }),
    );

    expect(describeFailure(await postBooking({service}))).toBe(
      '409 deposits_unavailable',
    );
  });
});
