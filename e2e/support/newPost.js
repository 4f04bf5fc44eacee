import path from 'node:path';

import {
  createAppointment,
  createBookableBusiness,
  createUser,
} from './factories.js';
import {LOGINS} from './fixtures.js';
import {PROJECT_DIRECTORY} from './serverProcess.js';

export const VIDEO_PATH = path.join(
  PROJECT_DIRECTORY,
  'server/dev/demoData/catalog/nailSets.mp4',
);

export const CORRUPT_PHOTO = {
  name: 'corrupt.jpg',
  mimeType: 'image/jpeg',
  buffer: Buffer.from('not a JPEG'),
};

export function isUploadUrl({pathname}) {
  return pathname === '/media';
}

/** Files for the media picker, taken from the demo data's posts. */
export async function downloadPhotos(server, photoCount) {
  const login = LOGINS.teamMember;
  const {id} = await server.sendRequest('GET', '/me', {login});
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

export async function openNewPost(phone) {
  await phone.tapTab('Profile');
  await phone.tapButton('New post');
}

/** Taps `buttonName`, and then picks `files` from the library. */
export async function chooseFromLibrary(phone, buttonName, files) {
  await phone.tapButton(buttonName);
  await phone.pickFiles(files, () => phone.tapButton('Choose from library'));
}

export async function tagUser(phone, handle) {
  await phone.tapButton('Tag someone');
  await phone.fillField('Search by handle or name', `@${handle}`);
  await phone.page
    .getByRole('dialog')
    .getByRole('button', {name: `@${handle}`})
    .click();
}

/** Signs in a client whose appointment with `owner` has just been completed. */
export async function launchAfterAppointment(phone) {
  const {server} = phone;
  const {owner, service} = await createBookableBusiness(server);
  const client = await createUser(server);
  const {id} = await createAppointment(server, {
    client,
    service,
    start: '2027-01-14T16:00:00Z',
  });
  await server.setClock('2027-01-14T17:05:00Z');
  await server.sendRequest('POST', `/bookings/${id}/complete`, {
    login: owner.login,
  });
  await phone.launchApp({login: client.login});
  await phone.tapTab('Profile');
  return {owner, service, appointmentLink: `preen://bookings/${id}`};
}
