import {screen} from '@testing-library/react-native';

import {buildFixture} from './fixtures';
import {mockRoute} from './mockApi';
import {renderScreen} from './renderScreen';
import {pressButton} from './userActions';
import {writeStoredValue} from '../src/api/deviceStorage';
import {NewPostScreen} from '../src/screens/NewPost/NewPostScreen';

export function buildPhotoAsset(name) {
  return {type: 'photo', uri: `file:///${name}.jpg`, width: 800, height: 1000};
}

// Every later release must open this format, so do not update it.
export const VERSION_1_DRAFT = {
  version: 1,
  id: '5b0e9c0e-6f0b-4c56-9d55-0f6f6f1d2a11',
  assets: [buildPhotoAsset('first'), buildPhotoAsset('second')],
  poster: null,
  uploadKeyByUri: {'file:///first.jpg': 'stored-key'},
  caption: 'Copper curls',
  taggedUsers: [{id: '0d1f3a52-8c7e-4b1d-a3c9-7e5b2f4d6a88', handle: 'maya_r'}],
  category: 'hair',
  serviceId: null,
  submittedBody: null,
};

/** Renders New post with `draft` stored. Uploads get the keys 'key-1', 'key-2' and so on. */
export async function renderNewPost({draft, params, mediaPicker} = {}) {
  if (draft) {
    await writeStoredValue('postDraft', draft);
  }
  const uploadMedia = mockRoute('POST /media', () => ({
    items: [
      buildFixture('Upload', {key: `key-${uploadMedia.mock.calls.length}`}),
    ],
  }));
  const createPost = mockRoute('POST /posts', buildFixture('Post'));
  const result = renderScreen(NewPostScreen, {params, platform: {mediaPicker}});
  await screen.findByText(/^(Share|Continue draft)$/);
  return {...result, uploadMedia, createPost};
}

export async function sharePost(expectedText = 'Your look is posted') {
  await pressButton('Share');
  return screen.findByText(expectedText);
}
