import {focusManager} from '@tanstack/react-query';
import {act, fireEvent, screen} from '@testing-library/react-native';

import {ServiceEditorScreen} from './ServiceEditorScreen';
import {buildFixture} from '../../../test/fixtures';
import {
  buildFieldErrorResponse,
  mockRoute,
  NETWORK_FAILURE,
} from '../../../test/mockApi';
import {renderOwnerScreen} from '../../../test/renderOwnerScreen';
import {pressButton} from '../../../test/userActions';

const SERVICE = buildFixture('Service', {
  durationMin: 60,
  priceCents: 5000,
  depositCents: 1000,
  active: true,
});

async function submitFields(textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) {
    fireEvent.changeText(await screen.findByLabelText(label), text);
  }
  await pressButton(/^(Save|Add service)$/);
}

function renderSavedService() {
  return renderOwnerScreen(
    ServiceEditorScreen,
    {services: [SERVICE], canReceiveTransfers: true, payoutStatus: 'active'},
    {params: {serviceId: SERVICE.id}},
  );
}

it('sends the typed price in minor units', async () => {
  const createService = mockRoute('POST /businesses/{id}/services', ({body}) =>
    buildFixture('Service', body),
  );
  const {business} = renderOwnerScreen(ServiceEditorScreen);

  await submitFields({'Service name': 'Gloss', Price: '19,99'});

  await screen.findByText('Service added');
  expect(createService.mock.calls[0][0].body).toMatchObject({
    durationMin: 60,
    priceCents: 1999,
    depositCents: 0,
    staffUserIds: [business.staff[0].id],
  });
});

it('rejects an invalid duration at its field and keeps the input', async () => {
  renderSavedService();

  await submitFields({'Duration in minutes': '601'});

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Enter whole minutes, from 5 to 600.',
  );
  expect(screen.getByLabelText('Duration in minutes')).toHaveDisplayValue(
    '601',
  );
});

it("shows the server's deposit error at the field", async () => {
  mockRoute(
    'PATCH /services/{id}',
    buildFieldErrorResponse({depositCents: 'deposit_exceeds_price'}),
  );
  renderSavedService();

  await submitFields({Deposit: '60'});

  expect(await screen.findByRole('alert')).toHaveTextContent(
    "The deposit can't be more than the price.",
  );
});

it('ignores invalid deposit text once the deposit is switched off', async () => {
  const updateService = mockRoute('PATCH /services/{id}', SERVICE);
  renderSavedService();
  await submitFields({Deposit: 'ten'});
  await screen.findByRole('alert');

  await act(async () =>
    fireEvent(screen.getByLabelText('Require a deposit'), 'valueChange', false),
  );
  await submitFields({});

  await screen.findByText('Service saved');
  expect(updateService.mock.calls[0][0].body.depositCents).toBe(0);
});

it('saves an edit made between a lost response and its retry', async () => {
  let storedService;
  mockRoute('POST /businesses/{id}/services', ({body}) => {
    const response = storedService ?? NETWORK_FAILURE;
    storedService ??= buildFixture('Service', body);
    return response;
  });
  const updateService = mockRoute('PATCH /services/{id}', SERVICE);
  renderOwnerScreen(ServiceEditorScreen);
  await submitFields({'Service name': 'Gloss', Price: '20'});
  await screen.findByText(/can't reach Preen/);

  await submitFields({Price: '25'});

  await screen.findByText('Service added');
  expect(updateService.mock.calls[0][0]).toMatchObject({
    path: `/services/${storedService.id}`,
    body: {priceCents: 2500},
  });
});

it('offers a deposit after a return from finished payout onboarding', async () => {
  const {business} = renderOwnerScreen(ServiceEditorScreen, {
    payoutStatus: 'pending',
  });
  await screen.findByText(/Set up payouts/);
  act(() => focusManager.setFocused(false));
  mockRoute('POST /businesses/{id}/payout-status/refresh', () => {
    const status = {stripeAccountId: 'acct_1', canReceiveTransfers: true};
    mockRoute('GET /businesses/{id}', {
      ...business,
      ...status,
      payoutStatus: 'active',
    });
    return status;
  });

  act(() => focusManager.setFocused(true));

  expect(await screen.findByLabelText('Require a deposit')).toBeVisible();
});
