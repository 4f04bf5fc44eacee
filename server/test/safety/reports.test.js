import {randomUUID} from 'node:crypto';

import {beforeEach, describe, expect, it} from 'vitest';

import {
  dismissReport,
  listOpenReports,
} from '../../src/features/safety/reportQueue.js';
import {createTestUser, createTestUserBlock} from '../support/factories.js';
import {postReport} from '../support/moderation.js';
import {createTestSubject, SUBJECT_TYPES} from '../support/reportSubjects.js';
import {sendConcurrently} from '../support/requests.js';
import {setUpTestServer, testServer} from '../support/testServer.js';

setUpTestServer();

let author;
let viewer;

beforeEach(async () => {
  author = await createTestUser();
  viewer = await createTestUser();
});

describe.each(SUBJECT_TYPES)('a report of a %s', subjectType => {
  it('enters the queue with the author and the text', async () => {
    const subject = await createTestSubject(subjectType, {author, viewer});

    await postReport({user: viewer, ...subject, details: 'Twice today'});

    const {items} = await listOpenReports(testServer, {limit: 10});
    expect(items).toMatchObject([
      {
        ...subject,
        details: 'Twice today',
        reporterHandle: viewer.handle,
        authorHandle: author.handle,
        subject: {text: expect.stringContaining('Buy followers')},
      },
    ]);
  });

  it('returns 404 for an unknown subjectId', async () => {
    const subjectId = randomUUID();

    const response = await postReport({user: viewer, subjectType, subjectId});

    expect(response.status).toBe(404);
  });
});

it('returns 404 for a message in a thread of other users', async () => {
  const subject = await createTestSubject('message', {author, viewer});

  const response = await postReport({user: await createTestUser(), ...subject});

  expect(response.status).toBe(404);
});

it("rejects a report of the caller's own content", async () => {
  const subject = await createTestSubject('post', {author});

  const response = await postReport({user: author, ...subject});

  expect(response.body.error.fields).toEqual({subjectId: 'cannot_report_self'});
});

it('accepts a report of an author who has since blocked the caller', async () => {
  const subject = await createTestSubject('comment', {author, viewer});
  await createTestUserBlock({blocker: author, blocked: viewer});

  expect((await postReport({user: viewer, ...subject})).status).toBe(201);
});

it('rejects an unknown reason', async () => {
  const subject = await createTestSubject('user', {author});

  const response = await postReport({user: viewer, ...subject, reason: 'dull'});

  expect(response.body.error.fields).toHaveProperty('reason');
});

it('stores one report for concurrent repeats', async () => {
  const subject = await createTestSubject('user', {author});

  const responses = await sendConcurrently(5, () =>
    postReport({user: viewer, ...subject}),
  );

  const {items} = await listOpenReports(testServer, {limit: 10});
  expect(items).toHaveLength(1);
  expect(responses.map(({body}) => body.id)).toEqual(
    Array(5).fill(items[0].id),
  );
});

it('opens a new report after the earlier one was dismissed', async () => {
  const subject = await createTestSubject('user', {author});
  const {body: report} = await postReport({user: viewer, ...subject});
  await dismissReport(testServer, {reportId: report.id});

  await postReport({user: viewer, ...subject});

  expect((await listOpenReports(testServer, {limit: 10})).openCount).toBe(1);
});
