import {screen, userEvent} from '@testing-library/react-native';

import {readDraft} from './postDraft';
import {buildFixture} from '../../../test/fixtures';
import {
  buildErrorResponse,
  buildFieldErrorResponse,
  mockRoute,
  TIMEOUT_FAILURE,
} from '../../../test/mockApi';
import {
  renderNewPost,
  sharePost,
  VERSION_1_DRAFT as draft,
} from '../../../test/renderNewPost';
import {PlatformError} from '../../platform/PlatformError';

async function renderAfterLostResponse() {
  const result = await renderNewPost({draft});
  result.createPost.mockReturnValueOnce(TIMEOUT_FAILURE);
  await sharePost(/Your draft is saved/);
  return result;
}

it('publishes a version 1 draft and uploads only its missing photo', async () => {
  const {createPost} = await renderNewPost({draft});

  await sharePost();

  expect(createPost.mock.lastCall[0].body).toEqual({
    id: draft.id,
    mediaKeys: ['stored-key', 'key-1'],
    posterKey: null,
    caption: 'Copper curls',
    category: 'hair',
    taggedHandles: ['maya_r'],
    serviceId: null,
  });
});

it('deletes the draft once the post is published', async () => {
  await renderNewPost({draft});

  await sharePost();

  expect(await readDraft()).toBeNull();
});

it('goes back once the post is published', async () => {
  const {navigate} = await renderNewPost({draft});

  await sharePost();

  expect(navigate).toHaveBeenCalledWith('GO_BACK');
});

it.each([
  [413, 'photo_too_large', /Choose one under 20 MB/],
  [415, 'unsupported_media', /We can't read that file/],
])('names the photo that gets %i', async (status, code, expectedMessage) => {
  const {uploadMedia} = await renderNewPost({draft});
  uploadMedia.mockReturnValueOnce(buildErrorResponse(status, code));

  await sharePost("Photo 2 can't be shared");

  expect(screen.getByText(expectedMessage)).toBeVisible();
  expect(await readDraft()).toEqual(draft);
});

it('names the handle that cannot be tagged', async () => {
  const {createPost} = await renderNewPost({draft});
  createPost.mockReturnValueOnce(
    buildFieldErrorResponse({'taggedHandles.0': 'unknown_handle'}),
  );

  expect(await sharePost("@maya_r can't be tagged")).toBeVisible();
});

it('uploads again only the photo whose key has expired', async () => {
  const {createPost} = await renderNewPost({draft});
  createPost.mockReturnValueOnce(
    buildFieldErrorResponse({mediaKeys: 'invalid_media_key'}),
  );

  await sharePost();

  expect(createPost.mock.lastCall[0].body.mediaKeys).toEqual([
    'key-2',
    'key-1',
  ]);
});

it('returns to the draft without an error when the upload is cancelled', async () => {
  const prepareUpload = (asset, {signal}) =>
    new Promise((resolve, reject) =>
      signal.addEventListener('abort', () =>
        reject(new PlatformError('cancelled')),
      ),
    );
  await renderNewPost({draft, mediaPicker: {prepareUpload}});
  await sharePost('Uploading photo 2 of 2');

  await userEvent.press(screen.getByLabelText('Cancel upload'));

  expect(await screen.findByLabelText('Share')).toBeEnabled();
  expect(screen.queryByRole('alert')).toBeNull();
});

describe('after a lost response', () => {
  it('repeats the same request', async () => {
    const {createPost} = await renderAfterLostResponse();

    await sharePost();

    const [firstCall, secondCall] = createPost.mock.calls;
    expect(secondCall).toEqual(firstCall);
  });

  it('keeps later edits as a new draft if the first request succeeded', async () => {
    await renderAfterLostResponse();
    mockRoute('GET /posts/{id}', buildFixture('Post'));

    await userEvent.paste(screen.getByLabelText('Caption'), 'Edited');
    await sharePost('This post was already shared');

    const {id, caption} = await readDraft();
    expect(caption).toBe('Edited');
    expect(id).not.toBe(draft.id);
  });

  it('uses a new id if the author has deleted the first post', async () => {
    const {createPost} = await renderAfterLostResponse();
    createPost.mockReturnValueOnce(buildErrorResponse(404, 'not_found'));

    await sharePost();

    expect(createPost.mock.lastCall[0].body.id).not.toBe(draft.id);
  });
});
