import {randomUUID} from 'node:crypto';

import {expect, it} from 'vitest';

import {findTablesContaining} from '../support/databaseSearch.js';
import {createTestUser} from '../support/factories.js';
import {postReport, runModerationScript} from '../support/moderation.js';
import {sendRequest} from '../support/requests.js';
import {fetchPost, publishTestPost} from '../support/social.js';
import {setUpTestServer} from '../support/testServer.js';

setUpTestServer();

async function createReportedPost({caption = 'Buy followers', details} = {}) {
  const post = await publishTestPost({caption});
  const {body: report} = await postReport({
    user: await createTestUser(),
    subjectType: 'post',
    subjectId: post.id,
    details,
  });
  return {post, report};
}

it('lists an open report with its subject', async () => {
  const {post, report} = await createReportedPost();

  const {stdout} = await runModerationScript('list');

  expect(stdout.split('\n')).toEqual(
    expect.arrayContaining([
      `Report    ${report.id}`,
      `Subject   post ${post.id}`,
      `Author    @${post.author.handle}`,
      'Text      Buy followers',
      'Showing 1 of 1 open reports.',
    ]),
  );
});

it("escapes control characters in users' text", async () => {
  await createReportedPost({
    caption: 'a\u001b[2J\nb\u009bc',
    details: 'd\u202ee\u0007f',
  });

  const {stdout} = await runModerationScript('list');

  expect(stdout).toContain('a\\u{1b}[2J\\u{a}b\\u{9b}c');
  expect(stdout).toContain('d\\u{202e}e\\u{7}f');
});

it('lists a report whose subject its author has deleted', async () => {
  const {post} = await createReportedPost();
  await sendRequest('DELETE', `/posts/${post.id}`, {user: post.author});

  const {stdout} = await runModerationScript('list');

  expect(stdout).toContain(`post ${post.id} (deleted)`);
});

it('dismisses a report', async () => {
  const {report} = await createReportedPost();

  await runModerationScript('dismiss', report.id);

  const {stdout} = await runModerationScript('list');
  expect(stdout).toBe('Showing 0 of 0 open reports.\n');
});

it('removes a post', async () => {
  const {post} = await createReportedPost();

  await runModerationScript('remove', 'post', post.id);

  expect((await fetchPost(post)).error.code).toBe('not_found');
});

it.each([
  {command: 'suspend', suspendedAt: null, expectedStatus: 403},
  {command: 'reinstate', suspendedAt: new Date(0), expectedStatus: 200},
])(
  'runs $command for a handle typed with @ and capitals',
  async ({command, suspendedAt, expectedStatus}) => {
    const user = await createTestUser({handle: 'kim_lee', suspendedAt});

    await runModerationScript(command, '@Kim_Lee');

    const response = await sendRequest('GET', '/me', {user});
    expect(response.status).toBe(expectedStatus);
  },
);

it('deletes a suspended account', async () => {
  const identifier = 'kim.lee@example.com';
  await createTestUser({
    identifier,
    handle: 'kim_lee',
    suspendedAt: new Date(0),
  });

  await runModerationScript('delete', 'kim_lee');

  expect(await findTablesContaining(identifier, 'kim_lee')).toEqual([]);
});

it('refuses to delete an account that is not suspended', async () => {
  const user = await createTestUser();

  const {stderr} = await runModerationScript('delete', user.handle);

  expect(stderr).toContain('is not suspended');
  expect((await sendRequest('GET', '/me', {user})).status).toBe(200);
});

it.each([
  [['ban'], 'Unknown command: ban'],
  [['suspend', 'nobody'], 'user @nobody not found'],
  [['suspend', 'kim', 'nora'], 'Unexpected argument: nora'],
  [['remove', 'post', '17'], 'subjectId: Invalid UUID'],
  [['dismiss', randomUUID()], 'not found'],
])(
  'exits with 1 and names the cause in case %#',
  async (commandArguments, expectedMessage) => {
    const {exitCode, stderr} = await runModerationScript(...commandArguments);

    expect(exitCode).toBe(1);
    expect(stderr).toContain(expectedMessage);
  },
);
