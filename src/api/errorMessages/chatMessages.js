export const CHAT_MESSAGES = {
  messaging_blocked: "You can't message this account.",
  cannot_message_self: "You can't message yourself.",
  empty_message: 'Write a message or add a photo.',
};
