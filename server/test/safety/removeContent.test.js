import {beforeEach, expect, it} from 'vitest';

import {removeContent} from '../../src/features/safety/removeContent.js';
import {listOpenReports} from '../../src/features/safety/reportQueue.js';
import {findTablesContaining} from '../support/databaseSearch.js';
import {
  createTestBusiness,
  createTestMedia,
  createTestService,
  createTestUser,
} from '../support/factories.js';
import {postReport} from '../support/moderation.js';
import {
  createTestSubject,
  deliverMessage,
  SUBJECT_TYPES,
} from '../support/reportSubjects.js';
import {fetchBody} from '../support/requests.js';
import {
  createTestReview,
  fetchReviewPage,
  postReply,
  postReview,
} from '../support/reviews.js';
import {fetchPost, publishTestPost, sendComment} from '../support/social.js';
import {runJobs, setUpTestServer, testServer} from '../support/testServer.js';
import {
  createTestJpeg,
  listLocalFiles,
  uploadFile,
} from '../support/uploads.js';

setUpTestServer();

let author;
let viewer;

beforeEach(async () => {
  author = await createTestUser();
  viewer = await createTestUser();
});

function removeSubject(subjectType, {id}) {
  return removeContent(testServer, {subjectType, subjectId: id});
}

it.each(SUBJECT_TYPES)("erases a %s's text", async subjectType => {
  const subject = await createTestSubject(subjectType, {author, viewer});
  expect(await findTablesContaining('Buy followers')).not.toEqual([]);

  await removeContent(testServer, subject);

  expect(await findTablesContaining('Buy followers')).toEqual([]);
});

it("resolves the subject's reports and no others", async () => {
  const subject = await createTestSubject('post', {author});
  const otherSubject = await createTestSubject('post', {author});
  await postReport({user: viewer, ...subject});
  await postReport({user: await createTestUser(), ...subject});
  await postReport({user: viewer, ...otherSubject});

  await removeContent(testServer, subject);

  const {items} = await listOpenReports(testServer, {limit: 10});
  expect(items).toMatchObject([otherSubject]);
});

it("erases the description and cover of a removed user's business", async () => {
  const {key} = await createTestMedia({uploader: author, purpose: 'profile'});
  const {id} = await createTestBusiness({
    owner: author,
    description: 'Buy followers',
    coverKey: key,
  });

  await removeSubject('user', author);

  expect(await fetchBody(viewer, `/businesses/${id}`)).toMatchObject({
    description: null,
    cover: null,
  });
});

it('corrects commentCount', async () => {
  const post = await publishTestPost();
  const {body: comment} = await sendComment(author, post);

  await removeSubject('comment', comment);

  expect((await fetchPost(post)).commentCount).toBe(0);
});

it('subtracts a review from the rating', async () => {
  const service = await createTestService();
  await createTestReview({service, rating: 5});
  const review = await createTestReview({service, rating: 1, daysAgo: 2});

  await removeSubject('review', review);

  const expectedRating = {ratingAverage: 5, ratingCount: 1};
  expect(await fetchReviewPage(service.business)).toMatchObject({
    items: [{rating: 5}],
    summary: expectedRating,
  });
  expect(
    await fetchBody(viewer, `/businesses/${service.businessId}`),
  ).toMatchObject(expectedRating);
});

it('rejects a new review in place of a removed one', async () => {
  const review = await createTestReview();

  await removeSubject('review', review);

  expect((await postReview(review.appointment)).status).toBe(409);
});

it('rejects a new reply in place of a removed one', async () => {
  const subject = await createTestSubject('review_reply', {author});

  await removeContent(testServer, subject);

  const response = await postReply({id: subject.subjectId}, {user: author});
  expect(response.status).toBe(409);
});

it('shows a notice in place of the last message in the chat list', async () => {
  const subject = await createTestSubject('message', {author, viewer});

  await removeContent(testServer, subject);

  expect((await fetchBody(viewer, '/threads')).items).toMatchObject([
    {lastMessage: {text: 'This message was removed.'}},
  ]);
});

it("deletes the files of a message's image", async () => {
  const {key} = await uploadFile(await createTestJpeg(), {
    user: author,
    purpose: 'message',
  });
  const message = await deliverMessage({
    sender: author,
    recipient: viewer,
    imageKey: key,
  });

  await removeSubject('message', message);
  await runJobs();

  expect(await listLocalFiles()).toEqual([]);
});
