import {bodyLimit} from 'hono/body-limit';

import {recordPaymentFailure, recordPaymentSuccess} from './paymentOutcomes.js';
import {synchronizeAccount} from './payouts.js';
import {recordRefundUpdate} from './refunds.js';
import {enqueueJob} from '../../jobs/enqueueJob.js';
import {LIMITS} from '../../limits.js';

const limitBody = bodyLimit({maxSize: LIMITS.maxJsonBytes});

const EVENT_HANDLERS = {
  paymentSucceeded: (dependencies, {paymentId}) =>
    recordPaymentSuccess(dependencies, paymentId),
  paymentFailed: (dependencies, {paymentId}) =>
    recordPaymentFailure(dependencies, paymentId),
  paymentDisputed: ({db}, {paymentId}) =>
    enqueueJob(db, 'reverseDisputedTransfer', {paymentId}),
  refundUpdated: recordRefundUpdate,
  accountUpdated: (dependencies, {accountId}) =>
    synchronizeAccount(dependencies, accountId),
};

/** Events repeat and arrive out of order. Stripe resends one that gets an error. */
export async function receiveWebhook(dependencies, {context}) {
  await limitBody(context, async () => {
    const event = dependencies.paymentGateway.parseWebhook({
      payload: await context.req.text(),
      signature: context.req.header('Stripe-Signature'),
    });
    if (event) {
      await EVENT_HANDLERS[event.type](dependencies, event);
    }
  });
}
