export const ACCOUNT_MESSAGES = {
  invalid_email: 'Enter a full e-mail address, like maya@example.com.',
  invalid_phone: 'Enter a full phone number, with its area code.',
  invalid_code:
    "That code isn't right, or it has expired. Check it and try again.",
  email_unavailable: "We can't send e-mail right now. Try again in a moment.",
  sms_unavailable:
    "We can't send text messages right now. Try again in a moment.",
  account_suspended:
    'This account has been suspended. Contact support for help.',
  handle_taken: 'That handle is taken. Try another.',
};
