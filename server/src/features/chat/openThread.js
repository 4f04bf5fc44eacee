import {getThread} from './getThread.js';
import {MessagingBlockedError} from './threadAccess.js';
import {threads} from '../../db/schema/chat.js';
import {ValidationError} from '../../http/errors.js';
import {getUser} from '../users/getProfile.js';

/** Returns the caller's one thread with `userId`, creating it if there is none. */
export async function openThread(dependencies, {caller, userId}) {
  if (userId === caller.userId) {
    throw new ValidationError(
      {userId: 'cannot_message_self'},
      "userId must not be the caller's id",
    );
  }
  const user = await getUser(dependencies, {caller, userId});
  if (user.isBlocked) {
    throw new MessagingBlockedError(userId);
  }

  const [firstMemberId, secondMemberId] = [caller.userId, userId].sort();
  const [thread] = await dependencies.db
    .insert(threads)
    .values({firstMemberId, secondMemberId})
    .onConflictDoUpdate({
      target: [threads.firstMemberId, threads.secondMemberId],
      set: {firstMemberId},
    })
    .returning({id: threads.id});
  return getThread(dependencies, {caller, threadId: thread.id});
}
