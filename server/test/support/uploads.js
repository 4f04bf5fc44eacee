import {readdir, readFile} from 'node:fs/promises';

import sharp from 'sharp';

import {assertMatchesContract} from './contract.js';
import {createTestUser} from './factories.js';
import {testServer} from './testServer.js';

export function readMediaFixture(fileName) {
  return readFile(new URL(`../media/fixtures/${fileName}`, import.meta.url));
}

/** Returns a sharp instance of one colour. */
export function createTestImage({
  width = 300,
  height = 200,
  background = 'teal',
} = {}) {
  return sharp({create: {width, height, channels: 4, background}});
}

export function createTestJpeg(options) {
  return createTestImage(options).jpeg().toBuffer();
}

/** Posts each Buffer of `files` under a name and type that claim a JPEG. */
export async function postMedia(
  files,
  {user, purpose = 'post', fieldName = 'file'} = {},
) {
  const {token} = user ?? (await createTestUser());
  const form = new FormData();
  for (const file of files) {
    form.append(fieldName, new Blob([file], {type: 'image/jpeg'}), 'photo.jpg');
  }
  const response = await fetch(`${testServer.url}/media?purpose=${purpose}`, {
    method: 'POST',
    headers: {Authorization: `Bearer ${token}`},
    body: form,
  });
  const {status, headers} = response;
  const body = await response.json();
  assertMatchesContract({method: 'post', pathname: '/media', status, body});
  return {status, headers, body};
}

/** Uploads one file and returns its item. */
export async function uploadFile(file, options) {
  const {body} = await postMedia([file], options);
  return body.items[0];
}

export async function downloadFile(url, options) {
  const response = await fetch(url, options);
  const {status, headers} = response;
  return {status, headers, body: Buffer.from(await response.arrayBuffer())};
}

/** Lists the stored and temporary files in the media directory. */
export async function listLocalFiles() {
  const entries = await readdir(testServer.dependencies.config.mediaDirectory, {
    recursive: true,
    withFileTypes: true,
  });
  return entries.filter(entry => entry.isFile()).map(entry => entry.name);
}
