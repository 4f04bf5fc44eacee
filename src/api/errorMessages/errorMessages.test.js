import {MESSAGES} from '.';
import {listServerErrorCodes} from '../../../test/listServerErrorCodes';

// These get the general text, because no user action causes them or getErrorMessage never receives them.
const GENERAL_CODES = [
  // The app's controls cannot produce such a request.
  'body_too_large',
  'id_conflict',
  'incomplete_coordinates',
  'invalid_cursor',
  'invalid_json',
  'invalid_multipart',
  'invalid_time',
  'owner_cannot_leave',
  'profile_required',
  'required',
  'unknown_service',
  'unsupported_currency',
  // The app handles each of these in its own way.
  'profile_exists',
  'sign_in_locked',
  'unauthenticated',
  // Sent only to Stripe, the operator and media players.
  'invalid_signature',
  'not_suspended',
  'range_not_satisfiable',
  // Zod's issue type, which the server replaces with the issue's `params.code`.
  'custom',
];

// Raised by the app, its adapters or Zod, or built by the server from a media type.
const OTHER_SOURCE_CODES = [
  'calendar_overlap',
  'camera_permission_denied',
  'camera_unavailable',
  'file_missing',
  'network',
  'payment_failed',
  'picker_failed',
  'timeout',
  'too_small',
  'video_too_large',
];

const serverCodes = listServerErrorCodes();

it('has its own text for every server code that is not listed as general', () => {
  expect(serverCodes.filter(code => !(code in MESSAGES))).toEqual(
    GENERAL_CODES.toSorted(),
  );
});

it('has no text for a code that nothing raises', () => {
  const otherCodes = Object.keys(MESSAGES).filter(
    code => !serverCodes.includes(code),
  );

  expect(otherCodes.toSorted()).toEqual(OTHER_SOURCE_CODES);
});
