import {UnavailableError} from '../http/errors.js';
import {SECOND_MS} from '../time.js';

const SMS_TIMEOUT_MS = 10 * SECOND_MS;

/** The SmsSender that posts `{to, text}` as JSON to the operator's gateway. */
export function createHttpSmsSender({url, token}) {
  return {
    async sendSms({to, text}) {
      try {
        const response = await fetch(url, {
          method: 'POST',
          headers: {
            'Content-Type': 'application/json',
            ...(token && {Authorization: `Bearer ${token}`}),
          },
          body: JSON.stringify({to, text}),
          signal: AbortSignal.timeout(SMS_TIMEOUT_MS),
        });
        await response.body?.cancel();
        if (!response.ok) {
          throw new Error(
            `SMS_GATEWAY_URL responded with status ${response.status}`,
          );
        }
      } catch (error) {
        throw new UnavailableError('sms', error);
      }
    },
  };
}
