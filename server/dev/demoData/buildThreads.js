import {deriveId, deriveUserId} from './ids.js';
import {addMilliseconds, MINUTE_MS} from '../../src/time.js';

function buildThread({mediaKeys, now}, entry) {
  const memberIds = entry.members.map(deriveUserId).sort();
  const threadId = deriveId('thread', ...memberIds);
  const messages = entry.messages.map((message, index) => {
    const senderId = deriveUserId(message.sender);
    const sentAt = addMilliseconds(now, -message.ageMinutes * MINUTE_MS);
    return {
      id: deriveId(threadId, index),
      threadId,
      senderId,
      recipientId: memberIds.find(id => id !== senderId),
      sequence: index + 1,
      text: message.text,
      imageKey: mediaKeys.get(message.illustration),
      sentAt,
      notifiedAt: sentAt,
      readAt: message.isUnread ? null : addMilliseconds(sentAt, MINUTE_MS),
    };
  });
  const thread = {
    id: threadId,
    firstMemberId: memberIds[0],
    secondMemberId: memberIds[1],
    lastSequence: messages.length,
    lastMessageAt: messages.at(-1).sentAt,
  };
  return {thread, messages};
}

export function buildThreads(context) {
  const results = context.catalog.threads.map(entry =>
    buildThread(context, entry),
  );
  return {
    threads: results.map(({thread}) => thread),
    messages: results.flatMap(({messages}) => messages),
  };
}
