import {isSameLocalDay} from '../../format/messageTimes';
import {HOUR_MS} from '../../format/time';

function requiresSeparator(message, olderMessage) {
  return (
    !olderMessage ||
    Date.parse(message.sentAt) - Date.parse(olderMessage.sentAt) >= HOUR_MS ||
    !isSameLocalDay(message.sentAt, olderMessage.sentAt)
  );
}

/**
 * Returns MessageRow's props for each message, newest first. Every failed message
 * has a `status`, as do the user's latest sending, sent and read ones.
 */
export function buildMessageRows({messages, unsentMessages, userId}) {
  const pendingMessages = unsentMessages
    .filter(({id}) => !messages.some(message => message.id === id))
    .map(message => ({...message, senderId: userId}))
    .reverse();
  const ownMessages = messages.filter(({senderId}) => senderId === userId);
  const statusByMessage = new Map([
    [pendingMessages.find(({error}) => !error), 'sending'],
    [ownMessages[0], 'sent'],
    [ownMessages.find(({readAt}) => readAt), 'read'],
  ]);

  return [...pendingMessages, ...messages].map(
    (message, index, allMessages) => ({
      message,
      isOwn: message.senderId === userId,
      status: message.error ? 'failed' : statusByMessage.get(message),
      hasSeparator: requiresSeparator(message, allMessages[index + 1]),
      isFirstInGroup: message.senderId !== allMessages[index + 1]?.senderId,
    }),
  );
}
