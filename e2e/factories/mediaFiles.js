import path from 'node:path';

import {fetchUser} from './users.js';
import {LOGINS} from '../support/fixtures.js';
import {PROJECT_DIRECTORY} from '../support/serverProcess.js';

export const VIDEO_PATH = path.join(
  PROJECT_DIRECTORY,
  'server/dev/demoData/catalog/nailSets.mp4',
);

export const CORRUPT_PHOTO = {
  name: 'corrupt.jpg',
  mimeType: 'image/jpeg',
  buffer: Buffer.from('not a JPEG'),
};

/** Files for the media picker, taken from the demo data's posts. */
export async function downloadPhotos(server, photoCount) {
  const login = LOGINS.teamMember;
  const {id} = await fetchUser(server, login);
  const {items} = await server.sendRequest('GET', `/users/${id}/posts`, {
    login,
    query: {limit: photoCount},
  });
  return Promise.all(
    items.map(async post => {
      const response = await fetch(post.coverUrls.feed);
      return {
        name: `${post.id}.jpg`,
        mimeType: 'image/jpeg',
        buffer: Buffer.from(await response.arrayBuffer()),
      };
    }),
  );
}
