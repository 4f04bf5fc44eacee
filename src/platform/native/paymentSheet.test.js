import * as stripe from '@stripe/stripe-react-native';

import {links} from './links';
import {paymentSheet} from './paymentSheet';

jest.mock('@stripe/stripe-react-native', () => ({
  initStripe: jest.fn(),
  initPaymentSheet: jest.fn(),
  presentPaymentSheet: jest.fn(),
  confirmPaymentSheetPayment: jest.fn(),
  handleURLCallback: jest.fn(),
}));

const REQUEST = {
  publishableKey: 'pk_test_1',
  clientSecret: 'pi_1_secret_1',
  merchantName: 'Vale Hair',
  buttonLabel: 'Pay $20 deposit',
};
const removeUrlListener = jest.fn();

beforeEach(() => {
  jest.spyOn(links, 'addUrlListener').mockReturnValue(removeUrlListener);
  stripe.initPaymentSheet.mockResolvedValue({});
  stripe.presentPaymentSheet.mockResolvedValue({
    paymentOption: {label: '4242'},
  });
  stripe.confirmPaymentSheetPayment.mockResolvedValue({});
});

it('confirms the PaymentIntent in a custom flow', async () => {
  expect(await paymentSheet.collectPayment(REQUEST)).toEqual({
    isSubmitted: true,
  });

  expect(stripe.initStripe).toHaveBeenCalledWith({publishableKey: 'pk_test_1'});
  expect(stripe.initPaymentSheet.mock.lastCall[0]).toMatchObject({
    customFlow: true,
    paymentIntentClientSecret: 'pi_1_secret_1',
    returnURL: 'preen://stripe-redirect',
  });
});

it.each([
  {error: {code: 'Canceled'}},
  {didCancel: true, paymentOption: {label: '4242'}},
])('does not confirm after the sheet closes with %j', async result => {
  stripe.presentPaymentSheet.mockResolvedValue(result);

  expect(await paymentSheet.collectPayment(REQUEST)).toEqual({
    isSubmitted: false,
  });
  expect(stripe.confirmPaymentSheetPayment).not.toHaveBeenCalled();
});

it('reports a cancelled 3-D Secure challenge as not submitted', async () => {
  stripe.confirmPaymentSheetPayment.mockResolvedValue({
    error: {code: 'Canceled'},
  });

  expect(await paymentSheet.collectPayment(REQUEST)).toEqual({
    isSubmitted: false,
  });
});

it.each([
  'initPaymentSheet',
  'presentPaymentSheet',
  'confirmPaymentSheetPayment',
])('rejects with payment_failed if %s fails', async functionName => {
  stripe[functionName].mockResolvedValue({error: {code: 'Failed'}});

  await expect(paymentSheet.collectPayment(REQUEST)).rejects.toMatchObject({
    code: 'payment_failed',
  });
});

it('passes deep links to Stripe only during the payment', async () => {
  await paymentSheet.collectPayment(REQUEST);

  expect(links.addUrlListener).toHaveBeenCalledWith(stripe.handleURLCallback);
  expect(removeUrlListener).toHaveBeenCalledTimes(1);
});
