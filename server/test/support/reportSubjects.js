import {sendTestMessage} from './chat.js';
import {createTestService, createTestBusiness} from './factories.js';
import {sendRequest} from './requests.js';
import {createTestReview, postReply} from './reviews.js';
import {publishTestPost, sendComment} from './social.js';
import {connectSocket} from './sockets.js';

/** Sends a message over a new socket and returns it. */
export async function deliverMessage({sender, recipient, ...fields}) {
  const {body: thread} = await sendRequest('POST', '/threads', {
    user: sender,
    body: {userId: recipient.id},
  });
  const socket = await connectSocket(sender);
  const {message} = await sendTestMessage(socket, thread, fields);
  return message;
}

/** Each factory creates a subject with `text`, by `author`, that `viewer` can see. */
const FACTORY_BY_SUBJECT_TYPE = {
  post: ({author, text}) => publishTestPost({author, caption: text}),
  async comment({author, viewer, text}) {
    const post = await publishTestPost({author: viewer});
    return (await sendComment(author, post, {body: text})).body;
  },
  message: ({author, viewer, text}) =>
    deliverMessage({sender: author, recipient: viewer, text}),
  review: ({author, text}) => createTestReview({client: author, body: text}),
  async review_reply({author, text}) {
    const business = await createTestBusiness({owner: author});
    const service = await createTestService({business});
    const review = await createTestReview({service});
    return (await postReply(review, {user: author, body: text})).body;
  },
  async user({author, text}) {
    await sendRequest('PATCH', '/me', {user: author, body: {bio: text}});
    return author;
  },
};

export const SUBJECT_TYPES = Object.keys(FACTORY_BY_SUBJECT_TYPE);

/** Returns `{subjectType, subjectId}`. */
export async function createTestSubject(
  subjectType,
  {author, viewer, text = 'Buy followers'},
) {
  const {id} = await FACTORY_BY_SUBJECT_TYPE[subjectType]({
    author,
    viewer,
    text,
  });
  return {subjectType, subjectId: id};
}
