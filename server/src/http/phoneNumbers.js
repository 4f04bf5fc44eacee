import {parsePhoneNumberFromString} from 'libphonenumber-js';

import {ValidationError} from './errors.js';
import {createOptionalTextSchema, createTextSchema} from './schemas.js';

const MAX_PHONE_LENGTH = 40;

export const phoneInputSchema = createTextSchema(MAX_PHONE_LENGTH);
export const optionalPhoneInputSchema =
  createOptionalTextSchema(MAX_PHONE_LENGTH);

/**
 * Returns `text` in E.164, reading a national number in `countryCode`. Passes
 * null and undefined through. Throws a ValidationError for `fieldName`.
 */
export function normalizePhoneNumber(text, {countryCode, fieldName}) {
  if (!text) {
    return text;
  }
  // Numbers copied from a contacts app contain invisible direction marks.
  const visibleText = text.normalize('NFKC').replace(/\p{Cf}/gu, '');
  const phoneNumber = parsePhoneNumberFromString(visibleText, {
    defaultCountry: countryCode,
  });
  if (!phoneNumber?.isPossible()) {
    throw new ValidationError(
      {[fieldName]: 'invalid_phone'},
      `${fieldName} is not a phone number for countryCode ${countryCode ?? '(none)'}`,
    );
  }
  return phoneNumber.number;
}
