import {and, eq, isNull} from 'drizzle-orm';

import {messages} from '../../db/schema/chat.js';
import {media} from '../../db/schema/media.js';
import {buildSignedPhotoUrls} from '../media/mediaUrls.js';

/** The selection that serializeMessage reads. */
export const MESSAGE_COLUMNS = {
  message: {
    id: messages.id,
    threadId: messages.threadId,
    senderId: messages.senderId,
    sequence: messages.sequence,
    text: messages.text,
    imageKey: messages.imageKey,
    sentAt: messages.sentAt,
    readAt: messages.readAt,
  },
  image: {width: media.width, height: media.height},
};

export function buildMessageQuery(db) {
  return db
    .select(MESSAGE_COLUMNS)
    .from(messages)
    .leftJoin(media, eq(media.key, messages.imageKey));
}

/** SQL condition on `table` (messages, or an alias of it) that matches messages_unread_index. */
export function isUnreadBy(table, userId) {
  return and(eq(table.recipientId, userId), isNull(table.readAt));
}

export function serializeMessage(config, {message, image}) {
  return {
    ...message,
    image: image
      ? {
          urls: buildSignedPhotoUrls(config, message.imageKey),
          width: image.width,
          height: image.height,
        }
      : null,
  };
}
