export const GENERAL_MESSAGES = {
  network: "We can't reach Preen. Check your connection and try again.",
  timeout: 'That took too long. Check your connection and try again.',
  internal_error: 'Something went wrong. Please try again.',
  database_unavailable:
    'Preen is having trouble right now. Try again in a moment.',
  rate_limited:
    "You're doing that too often. Wait a few minutes and try again.",
  not_found: 'This is no longer available.',
  forbidden: "You don't have permission to do that.",
  invalid_input: "Check what you've entered and try again.",
  invalid_character: "This contains a character that we can't save.",
  too_big: "That's more than we can accept.",
  too_small: "That's less than we can accept.",
};
