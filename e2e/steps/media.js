import {downloadPhotos} from '../factories/mediaFiles.js';

export function isUploadUrl({pathname}) {
  return pathname === '/media';
}

/** Taps `buttonName`, and then picks `files` from the library. */
export async function chooseFromLibrary(phone, buttonName, files) {
  await phone.tapButton(buttonName);
  await phone.pickFiles(files, () => phone.tapButton('Choose from library'));
}

export async function chooseDemoPhotos(phone, buttonName, photoCount = 1) {
  const files = await downloadPhotos(phone.server, photoCount);
  await chooseFromLibrary(phone, buttonName, files);
}
