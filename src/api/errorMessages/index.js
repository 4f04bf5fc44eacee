import {ACCOUNT_MESSAGES} from './accountMessages';
import {BOOKING_MESSAGES} from './bookingMessages';
import {BUSINESS_MESSAGES} from './businessMessages';
import {CALENDAR_MESSAGES} from './calendarMessages';
import {CHAT_MESSAGES} from './chatMessages';
import {GENERAL_MESSAGES} from './generalMessages';
import {MEDIA_MESSAGES} from './mediaMessages';
import {POST_MESSAGES} from './postMessages';
import {SAFETY_MESSAGES} from './safetyMessages';

/** User text for the server's error and field codes, and for the platform's codes. */
export const MESSAGES = {
  ...GENERAL_MESSAGES,
  ...ACCOUNT_MESSAGES,
  ...MEDIA_MESSAGES,
  ...BOOKING_MESSAGES,
  ...CALENDAR_MESSAGES,
  ...BUSINESS_MESSAGES,
  ...POST_MESSAGES,
  ...CHAT_MESSAGES,
  ...SAFETY_MESSAGES,
};

// Conflicts that a form shows at a field.
const FIELD_NAME_BY_CODE = {
  handle_taken: 'handle',
  already_invited: 'handle',
  already_in_team: 'handle',
  invitee_owns_business: 'handle',
};

/** Returns `{name, message}` for each field that `error` names. */
export function listFieldErrors(error) {
  const fieldName = FIELD_NAME_BY_CODE[error.code];
  const fields = fieldName ? {[fieldName]: error.code} : (error.fields ?? {});
  return Object.entries(fields).map(([name, code]) => ({
    name,
    message: MESSAGES[code] ?? MESSAGES.invalid_input,
  }));
}

/** Text for any error. It is never the server's own message. */
export function getErrorMessage(error) {
  return (
    listFieldErrors(error)[0]?.message ??
    MESSAGES[error.code] ??
    MESSAGES.internal_error
  );
}
