import {randomUUID} from 'node:crypto';

import {buildFixture} from './fixtures';

export function buildPost({
  id = randomUUID(),
  author = buildFixture('UserSummary', {
    displayName: 'Nora Lind',
    handle: 'nora_lind',
  }),
  mediaType = 'photo',
  ...overrides
} = {}) {
  const baseUrl = `https://api.preen.example/media/${id}`;
  const photoUrls = {
    thumbnail: `${baseUrl}/thumbnail.jpg`,
    feed: `${baseUrl}/feed.jpg`,
    full: `${baseUrl}/full.jpg`,
  };
  const videoUrl = mediaType === 'video' ? `${baseUrl}/video.mp4` : null;
  return buildFixture('Post', {
    id,
    author,
    authorId: author.id,
    mediaType,
    coverUrls: photoUrls,
    media: [{type: mediaType, width: 1080, height: 1350, photoUrls, videoUrl}],
    ...overrides,
  });
}
