import {parsePhoneNumberWithError} from 'libphonenumber-js';
import {z} from 'zod';

import {ValidationError} from '../../http/errors.js';
import {normalizePhoneNumber} from '../../http/phoneNumbers.js';

const emailSchema = z.email();

export function isEmailIdentifier(identifier) {
  return identifier.includes('@');
}

/** Returns a lower-case e-mail address or an E.164 phone number. */
export function normalizeIdentifier({identifier, countryCode}) {
  // Text that starts with a letter is a mistyped e-mail address, even without an @.
  if (!isEmailIdentifier(identifier) && !/^\p{L}/u.test(identifier)) {
    return normalizePhoneNumber(identifier, {
      countryCode,
      fieldName: 'identifier',
    });
  }
  if (!emailSchema.safeParse(identifier).success) {
    throw new ValidationError(
      {identifier: 'invalid_email'},
      'identifier is not an e-mail address',
    );
  }
  return identifier.toLowerCase();
}

/** Formats a normalized `identifier` for display, as "+1 718 555 0142". */
export function formatIdentifier(identifier) {
  return isEmailIdentifier(identifier)
    ? identifier
    : parsePhoneNumberWithError(identifier).formatInternational();
}

/** Sends `text` by e-mail or SMS. An SMS has no subject. */
export function sendToIdentifier(
  {mailer, smsSender},
  identifier,
  {subject, text},
) {
  return isEmailIdentifier(identifier)
    ? mailer.sendMail({to: identifier, subject, text})
    : smsSender.sendSms({to: identifier, text});
}
