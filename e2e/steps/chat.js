import {chooseDemoPhotos} from './media.js';

export async function submitMessage(phone, text) {
  await phone.fillField('Message', text);
  await phone.tapButton('Send');
}

export async function attachPhoto(phone) {
  await chooseDemoPhotos(phone, 'Add a photo');
  await phone.page.getByRole('img', {name: 'Photo to send'}).waitFor();
}
