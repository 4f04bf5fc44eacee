let requestListener = null;

/** FakeCardSheet receives each request through `listener`, with its `resolve` and `reject`. */
export function setPaymentRequestListener(listener) {
  requestListener = listener;
}

export const fakePaymentSheet = {
  collectPayment: request =>
    new Promise((resolve, reject) =>
      requestListener({...request, resolve, reject}),
    ),
};

// The dev server's default, with which it talks to its fake Stripe.
const FAKE_PUBLISHABLE_KEY = 'pk_test_fake';

/** Uses `stripePaymentSheet` when the dev server has real test keys. */
export function createDevPaymentSheet(stripePaymentSheet) {
  return {
    collectPayment: request =>
      request.publishableKey === FAKE_PUBLISHABLE_KEY
        ? fakePaymentSheet.collectPayment(request)
        : stripePaymentSheet.collectPayment(request),
  };
}
