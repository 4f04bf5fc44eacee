import {onlineManager} from '@tanstack/react-query';
import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';

import {readDraft} from './postDraft';
import {buildFixture, buildPage} from '../../../test/fixtures';
import {mockRoute} from '../../../test/mockApi';
import {
  buildPhotoAsset,
  renderNewPost,
  sharePost,
  VERSION_1_DRAFT as draft,
} from '../../../test/renderNewPost';
import {pressLabels} from '../../../test/userActions';
import {deviceStorage} from '../../api/deviceStorage';

const VIDEO = {
  ...buildPhotoAsset('video'),
  type: 'video',
  durationSeconds: 60.2,
};
const SERVICE = buildFixture('LinkableService');
const PREFILL = {
  serviceId: SERVICE.id,
  taggedUser: buildFixture('UserSummary', {handle: 'nora_lind'}),
};

async function chooseFromLibrary(buttonLabel) {
  await pressLabels(buttonLabel);
  fireEvent.press(await screen.findByText('Choose from library'));
  await waitFor(() =>
    expect(
      screen.queryAllByText('Choose from library', {hidden: true}).length,
    ).toBe(0),
  );
}

it('stores the caption as it is typed', async () => {
  await renderNewPost();

  await userEvent.paste(screen.getByLabelText('Caption'), 'Soft waves');

  expect(await readDraft()).toMatchObject({caption: 'Soft waves'});
});

it('starts a new draft if the stored one is unreadable', async () => {
  await deviceStorage.setItem('postDraft', '{"version":');

  await renderNewPost();

  expect(screen.getByText('Show the finished look')).toBeVisible();
});

it('requires a photo or a video', async () => {
  const {createPost} = await renderNewPost();

  await sharePost('Add a photo or a video to share.');

  expect(createPost).not.toHaveBeenCalled();
});

it('rejects a caption over 2,200 code points before uploading', async () => {
  const {uploadMedia} = await renderNewPost({
    draft: {...draft, caption: '💅'.repeat(2201)},
  });

  await sharePost('Use 2,200 characters or fewer.');

  expect(uploadMedia).not.toHaveBeenCalled();
});

it('disables Share offline', async () => {
  onlineManager.setOnline(false);

  await renderNewPost({draft});

  expect(screen.getByLabelText('Share')).toBeDisabled();
});

it('limits the picker to the remaining photo count', async () => {
  const pickMedia = jest.fn(async () => [buildPhotoAsset('third')]);
  await renderNewPost({draft, mediaPicker: {pickMedia}});

  await chooseFromLibrary('Add photos');

  await screen.findByLabelText('View photo 3');
  expect(pickMedia).toHaveBeenCalledWith({
    source: 'library',
    mediaType: 'photo',
    limit: 8,
  });
});

it('posts the photos in their new order', async () => {
  const {createPost} = await renderNewPost({draft});

  await pressLabels('Move photo 2 earlier');
  await sharePost();

  expect(createPost.mock.lastCall[0].body.mediaKeys).toEqual([
    'key-1',
    'stored-key',
  ]);
});

it('posts a video with its poster as posterKey', async () => {
  const {createPost} = await renderNewPost({
    mediaPicker: {
      pickMedia: async () => [VIDEO],
      createPoster: async () => buildPhotoAsset('poster'),
    },
  });

  await chooseFromLibrary('Add a video');
  await sharePost();

  expect(createPost.mock.lastCall[0].body).toMatchObject({
    mediaKeys: ['key-1'],
    posterKey: 'key-2',
  });
});

it('rejects a 61 s video when it is picked', async () => {
  await renderNewPost({
    mediaPicker: {pickMedia: async () => [{...VIDEO, durationSeconds: 61}]},
  });

  await chooseFromLibrary('Add a video');

  expect(await screen.findByText(/That video is too long/)).toBeVisible();
});

describe('with a prefill', () => {
  beforeEach(() => {
    mockRoute('GET /me/linkable-services', buildPage([SERVICE]));
  });

  it('posts without a service that the user cannot link', async () => {
    mockRoute('GET /me/linkable-services', buildPage([]));
    const {createPost} = await renderNewPost({
      params: PREFILL,
      mediaPicker: {pickMedia: async () => [buildPhotoAsset('look')]},
    });

    await chooseFromLibrary('Add photos');
    await sharePost();

    expect(createPost.mock.lastCall[0].body).toMatchObject({
      serviceId: null,
      taggedHandles: ['nora_lind'],
    });
  });

  it('keeps an existing draft that the user continues', async () => {
    await renderNewPost({draft, params: PREFILL});

    await pressLabels('Continue draft');

    expect(screen.getByLabelText('Caption')).toHaveDisplayValue(draft.caption);
    expect(await readDraft()).toEqual(draft);
  });

  it('posts the service and tag after the user discards an existing draft', async () => {
    const {createPost} = await renderNewPost({
      draft,
      params: PREFILL,
      mediaPicker: {pickMedia: async () => [buildPhotoAsset('look')]},
    });

    await pressLabels('Discard and start new');
    await chooseFromLibrary('Add photos');
    await sharePost();

    expect(createPost.mock.lastCall[0].body).toMatchObject({
      caption: '',
      serviceId: PREFILL.serviceId,
      taggedHandles: ['nora_lind'],
    });
  });
});
