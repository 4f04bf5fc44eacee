import {createTransport} from 'nodemailer';

import {UnavailableError} from '../http/errors.js';
import {SECOND_MS} from '../time.js';

const SMTP_TIMEOUT_MS = 10 * SECOND_MS;

export function createSmtpMailer({url, from}) {
  const transport = createTransport({
    url,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail({to, subject, text}) {
      try {
        await transport.sendMail({from, to, subject, text});
      } catch (error) {
        throw new UnavailableError('email', error);
      }
    },
  };
}
