import {
  confirmPaymentSheetPayment,
  handleURLCallback,
  initPaymentSheet,
  initStripe,
  presentPaymentSheet,
} from '@stripe/stripe-react-native';

import {links} from './links';
import {LIGHT_COLORS, RADIUS} from '../../theme/tokens';
import {PlatformError} from '../PlatformError';

// A bank's 3-D Secure page opens this URL to return to the app.
const RETURN_URL = 'preen://stripe-redirect';

const APPEARANCE = {
  shapes: {borderRadius: RADIUS.control},
  primaryButton: {
    colors: {background: LIGHT_COLORS.action, text: LIGHT_COLORS.actionText},
  },
};

/** Returns false if the user cancelled the step that gave this result, and throws if it failed. */
function checkStepResult({error, didCancel}) {
  if (didCancel || error?.code === 'Canceled') {
    return false;
  }
  if (error) {
    throw new PlatformError('payment_failed', error.message);
  }
  return true;
}

export const paymentSheet = {
  /**
   * Asks for a card and confirms the PaymentIntent of `clientSecret` with it.
   * Resolves to `{isSubmitted}`, which is false if the user cancelled. Rejects
   * with the code `payment_failed`.
   */
  async collectPayment({
    publishableKey,
    clientSecret,
    merchantName,
    buttonLabel,
  }) {
    await initStripe({publishableKey});
    checkStepResult(
      await initPaymentSheet({
        // The server cancels a declined PaymentIntent, so the sheet must not retry it.
        customFlow: true,
        paymentIntentClientSecret: clientSecret,
        merchantDisplayName: merchantName,
        primaryButtonLabel: buttonLabel,
        returnURL: RETURN_URL,
        // A Link sign-in would outlive the user's Preen session on this phone.
        link: {display: 'never'},
        appearance: APPEARANCE,
      }),
    );

    const removeUrlListener = links.addUrlListener(handleURLCallback);
    try {
      const isSubmitted =
        checkStepResult(await presentPaymentSheet()) &&
        checkStepResult(await confirmPaymentSheetPayment());
      return {isSubmitted};
    } finally {
      removeUrlListener();
    }
  },
};
