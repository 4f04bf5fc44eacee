import fc from 'fast-check';
import {describe, expect, it} from 'vitest';

import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../src/time.js';
import {
  createTestHold,
  declineDeposit,
  deliverWebhooks,
  fetchAppointment,
  payDeposit,
  postAction,
  postBooking,
  setStripeBehavior,
} from '../support/bookings.js';
import {sendConcurrently} from '../support/requests.js';
import {
  runJobs,
  setClock,
  setUpTestServer,
  TEST_START_TIME,
  testServer,
} from '../support/testServer.js';

setUpTestServer();

const SEED = 20270301;
const RUN_COUNT = 60;

function advanceClock(instantMs) {
  setClock(Math.max(Date.now(), instantMs));
}

// `model` holds what the rules imply from the requests alone, not from depositStatus.
async function cancelAs(party, {hold, model}) {
  const {status} = await fetchAppointment(hold);
  const response = await postAction(hold, 'cancel', {user: hold[party]});
  if (status === 'confirmed' && response.status === 200) {
    model.isRefundOwed ||= party === 'owner' || Date.now() <= model.deadlineMs;
  }
}

async function rescheduleAs(party, {hold, model}) {
  const startMs = model.startMs + HOUR_MS / 2;
  const response = await postAction(hold, 'reschedule', {
    user: hold[party],
    start: new Date(startMs),
  });
  if (response.status === 200) {
    Object.assign(model, {
      startMs,
      deadlineMs: party === 'owner' ? startMs : startMs - DAY_MS,
    });
  }
}

const STEPS = {
  pay: ({hold}) => payDeposit(hold),
  payWithLateWebhook: ({hold}) => payDeposit(hold, {deferWebhook: true}),
  decline: ({hold}) => declineDeposit(hold),
  declineWithLateWebhook: ({hold}) =>
    declineDeposit(hold, {deferWebhook: true}),
  deliverWebhooksTwice: ({hold}) =>
    sendConcurrently(2, () => deliverWebhooks(hold)),
  passHoldExpiry: ({hold}) => advanceClock(Date.parse(hold.holdExpiresAt)),
  passDeadline: ({model}) => advanceClock(model.deadlineMs + MINUTE_MS),
  passStart: ({model}) => advanceClock(model.startMs + MINUTE_MS),
  bookSameSlot: ({hold}) => postBooking({service: hold.service}),
  cancelAsClient: scenario => cancelAs('client', scenario),
  cancelAsStaff: scenario => cancelAs('owner', scenario),
  rescheduleAsClient: scenario => rescheduleAs('client', scenario),
  rescheduleAsStaff: scenario => rescheduleAs('owner', scenario),
  markNoShow: ({hold}) => postAction(hold, 'no-show', {user: hold.owner}),
  markCompleted: ({hold}) => postAction(hold, 'complete', {user: hold.owner}),
  async refundAsOwner({hold, model}) {
    const response = await postAction(hold, 'refund', {user: hold.owner});
    model.isRefundOwed ||= response.status === 200;
  },
  loseStripeResponses: () => setStripeBehavior({outage: 'response_lost'}),
  restoreStripe: () => setStripeBehavior({}),
  runJobs,
};

const anyStepsArbitrary = fc.array(fc.constantFrom(...Object.keys(STEPS)), {
  maxLength: 4,
});

// Uniformly random steps rarely pay, pass the deadline and cancel in that
// order, so each scenario has one step of each kind, with any steps between.
const stepNamesArbitrary = fc
  .tuple(
    fc.constantFrom(
      'pay',
      'pay',
      'payWithLateWebhook',
      'declineWithLateWebhook',
      'passHoldExpiry',
    ),
    anyStepsArbitrary,
    fc.constantFrom('passDeadline', 'passHoldExpiry', 'passStart'),
    fc.constantFrom('cancelAsClient', 'cancelAsStaff', 'markNoShow'),
    anyStepsArbitrary,
    fc.constantFrom('refundAsOwner', 'deliverWebhooksTwice'),
  )
  .map(groups => groups.flat());

async function countRefunds({hold, model}) {
  const {status} = await fetchAppointment(hold);
  model.wasConfirmed ||= status === 'confirmed';
  const payment = await testServer.fakeStripe.getPayment({
    paymentId: hold.paymentId,
  });
  const isCaptured = payment.status === 'succeeded';
  const isOwed =
    model.isRefundOwed || (status === 'cancelled' && !model.wasConfirmed);
  return {
    isCaptured,
    actualCount: payment.refunds.length,
    expectedCount: isCaptured && isOwed ? 1 : 0,
  };
}

async function checkScenario(stepNames) {
  setClock(TEST_START_TIME);
  await setStripeBehavior({});
  const hold = await createTestHold();
  const startMs = Date.parse(hold.start);
  const model = {
    startMs,
    deadlineMs: startMs - DAY_MS,
    wasConfirmed: false,
    isRefundOwed: false,
  };

  for (const stepName of [
    ...stepNames,
    'restoreStripe',
    'passHoldExpiry',
    'runJobs',
  ]) {
    await STEPS[stepName]({hold, model});
    const {isCaptured, actualCount, expectedCount} = await countRefunds({
      hold,
      model,
    });
    expect(actualCount).toBeLessThanOrEqual(expectedCount);
    expect(model.wasConfirmed && !isCaptured).toBe(false);
  }

  const {isCaptured, actualCount, expectedCount} = await countRefunds({
    hold,
    model,
  });
  const {depositStatus} = await fetchAppointment(hold);
  expect(actualCount).toBe(expectedCount);
  expect(depositStatus === 'refunded').toBe(expectedCount === 1);
  expect(depositStatus !== 'none').toBe(isCaptured);
}

describe('the deposit invariant', () => {
  it(
    'holds after each step of random scenarios',
    {timeout: 5 * MINUTE_MS},
    async () => {
      await fc.assert(fc.asyncProperty(stepNamesArbitrary, checkScenario), {
        seed: SEED,
        numRuns: RUN_COUNT,
      });
    },
  );
});
