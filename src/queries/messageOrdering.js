// Each function takes and returns the messages of one thread, newest first.

/** Merges by `id` and sorts by `sequence`. An older copy never clears `readAt`. */
export function mergeMessages(messages, newMessages) {
  const messageById = new Map(messages.map(message => [message.id, message]));
  for (const message of newMessages) {
    const readAt = messageById.get(message.id)?.readAt ?? message.readAt;
    messageById.set(message.id, {...message, readAt});
  }
  return [...messageById.values()].sort(
    (first, second) => second.sequence - first.sequence,
  );
}

export function applyReadReceipt(messages, {sequence, readerId, readAt}) {
  return messages.map(message =>
    message.senderId !== readerId &&
    message.sequence <= sequence &&
    !message.readAt
      ? {...message, readAt}
      : message,
  );
}

export function hasSequenceGap(messages) {
  return messages.some(
    (message, index) => message.sequence !== messages[0].sequence - index,
  );
}

/**
 * Returns the last message before any gap or unread message, if there is one.
 * Fetching from there recovers missed messages and missed read receipts.
 */
export function findCatchUpStart(messages) {
  let startMessage;
  for (const message of [...messages].reverse()) {
    const isAfterGap =
      startMessage && message.sequence > startMessage.sequence + 1;
    if (isAfterGap || !message.readAt) {
      break;
    }
    startMessage = message;
  }
  return startMessage;
}
