import {randomUUID} from 'node:crypto';

import {beforeEach, describe, expect, it} from 'vitest';

import {createTestBusiness, createTestUser} from '../support/factories.js';
import {
  countStatuses,
  fetchBody,
  sendConcurrently,
} from '../support/requests.js';
import {
  createPostMediaKey,
  publishTestPost,
  sendPost,
} from '../support/social.js';
import {setUpTestServer, testServer} from '../support/testServer.js';

setUpTestServer();

let author;
beforeEach(async () => {
  author = await createTestUser();
});

const createPhotoKey = () => createPostMediaKey(author);
const createVideoKey = () =>
  createPostMediaKey(author, {type: 'video', durationMs: 12_000});

describe('POST /posts', () => {
  it("returns the post with its author's business and share link", async () => {
    const business = await createTestBusiness();

    const {body} = await sendPost(business.owner, {category: 'hair'});

    expect(body).toMatchObject({
      author: {displayName: 'Nora Lind'},
      authorBusiness: {id: business.id, name: 'Studio Juniper'},
      media: [{type: 'photo', width: 1080, height: 1350, videoUrl: null}],
      category: 'hair',
      service: null,
      isTrending: false,
      shareUrl: `${testServer.url}/p/${body.id}`,
    });
  });

  it('keeps 10 photos in the order of mediaKeys', async () => {
    const mediaKeys = (await sendConcurrently(10, createPhotoKey)).reverse();

    const {body} = await sendPost(author, {mediaKeys});

    expect(body.media.map(item => item.key)).toEqual(mediaKeys);
    expect(body.coverUrls).toEqual(body.media[0].photoUrls);
  });

  it('uses posterKey as the cover of a video', async () => {
    const [videoKey, posterKey] = [
      await createVideoKey(),
      await createPhotoKey(),
    ];

    const {body} = await sendPost(author, {mediaKeys: [videoKey], posterKey});

    expect(body.mediaType).toBe('video');
    expect(body.coverUrls.feed).toContain(posterKey);
    expect(body.media).toMatchObject([
      {
        videoUrl: expect.stringContaining(videoKey),
        photoUrls: body.coverUrls,
        durationMs: 12_000,
      },
    ]);
  });

  it('accepts a video without posterKey', async () => {
    const {body} = await sendPost(author, {
      mediaKeys: [await createVideoKey()],
    });

    expect(body).toMatchObject({mediaType: 'video', coverUrls: null});
  });

  it('counts the caption in code points', async () => {
    const response = await sendPost(author, {caption: '💅'.repeat(2200)});

    expect(response.status).toBe(201);
  });

  it.each([
    ['no media', () => ({mediaKeys: []}), {mediaKeys: 'too_small'}],
    [
      '11 photos',
      async () => ({mediaKeys: await sendConcurrently(11, createPhotoKey)}),
      {mediaKeys: 'too_big'},
    ],
    [
      'a repeated key',
      async () => ({mediaKeys: Array(2).fill(await createPhotoKey())}),
      {mediaKeys: 'invalid_media_key'},
    ],
    [
      "another user's key",
      async () => ({
        mediaKeys: [await createPostMediaKey(await createTestUser())],
      }),
      {mediaKeys: 'invalid_media_key'},
    ],
    [
      'a key with purpose message',
      async () => ({
        mediaKeys: [await createPostMediaKey(author, {purpose: 'message'})],
      }),
      {mediaKeys: 'invalid_media_key'},
    ],
    [
      'a video with a photo',
      async () => ({
        mediaKeys: [await createPhotoKey(), await createVideoKey()],
      }),
      {mediaKeys: 'video_with_other_media'},
    ],
    [
      'posterKey on photos',
      async () => ({posterKey: await createPhotoKey()}),
      {posterKey: 'poster_without_video'},
    ],
    [
      'a video as posterKey',
      async () => ({
        mediaKeys: [await createVideoKey()],
        posterKey: await createVideoKey(),
      }),
      {posterKey: 'invalid_media_key'},
    ],
    [
      'an overlong caption',
      () => ({caption: 'a'.repeat(2201)}),
      {caption: 'too_big'},
    ],
  ])('rejects %s', async (_, buildFields, expectedFields) => {
    const response = await sendPost(author, await buildFields());

    expect(response.body.error.fields).toEqual(expectedFields);
  });

  it('creates one post for concurrent requests with one id', async () => {
    const fields = {id: randomUUID(), mediaKeys: [await createPhotoKey()]};

    const responses = await sendConcurrently(8, () => sendPost(author, fields));

    expect(countStatuses(responses)).toEqual({201: 8});
    expect(await fetchBody(author, '/me')).toMatchObject({postCount: 1});
  });

  it("returns 409 for the id of another user's post", async () => {
    const {id} = await publishTestPost();

    const response = await sendPost(author, {id});

    expect(response.status).toBe(409);
  });
});
