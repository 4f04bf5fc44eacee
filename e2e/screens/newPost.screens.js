import {
  CORRUPT_PHOTO,
  downloadPhotos,
  VIDEO_PATH,
} from '../factories/mediaFiles.js';
import {
  chooseDemoPhotos,
  chooseFromLibrary,
  isUploadUrl,
} from '../steps/media.js';
import {launchAfterAppointment, openNewPost} from '../steps/newPost.js';
import {LOGINS, test} from '../support/fixtures.js';

test('New post', async ({phone, capturer}) => {
  await phone.launchApp({login: LOGINS.owner});
  await openNewPost(phone);
  await phone.expectText('Show the finished look');
  await capturer.captureScreen('new-post-empty');

  await phone.tapButton('Share');
  await phone.expectText('Add a photo or a video to share.');
  await capturer.captureScreen('new-post-invalid');

  await chooseDemoPhotos(phone, 'Add photos', 2);
  await phone.fillField(
    'Caption',
    'Soft copper with a gloss finish. Three hours, no regrets.',
  );
  await phone.tapButton('Tag someone');
  await phone.expectText('People you follow');
  await capturer.captureScreen('new-post-tag-sheet');

  await phone.fillField('Search by handle or name', 'zzzzqq');
  await phone.expectText('No one found');
  await capturer.captureScreen('new-post-tag-sheet-empty');

  await phone.fillField('Search by handle or name', 'maya');
  await phone.tapButton(/^Maya Reed/);
  await phone.tapButton(/^Category/);
  await capturer.captureScreen('new-post-category-sheet');

  await phone.selectOptions('Hair');
  await phone.tapButton(/^Linked service/);
  await capturer.captureScreen('new-post-service-sheet');

  await phone.selectOptions(/^Balayage/);
  await phone.findButton('View photo 1').scrollIntoViewIfNeeded();
  await capturer.captureScreen('new-post-full');

  await phone.setOffline(true);
  await capturer.captureScreen('new-post-offline');
});

test('New post uploads', async ({phone, page, server, capturer}) => {
  await phone.launchApp({login: LOGINS.owner});
  await openNewPost(phone);
  const [firstPhoto, lastPhoto] = await downloadPhotos(server, 2);
  await chooseFromLibrary(phone, 'Add photos', [
    firstPhoto,
    CORRUPT_PHOTO,
    lastPhoto,
  ]);
  await phone.tapButton('Share');
  await phone.expectText("Photo 2 can't be shared");
  await capturer.captureScreen('new-post-rejected-file');

  await phone.tapButton('Remove photo 2');
  await page.route(isUploadUrl, route => route.abort());
  await phone.tapButton('Share');
  await phone.expectText('Your draft is saved');
  await capturer.captureScreen('new-post-error');

  await page.route(isUploadUrl, () => {});
  await phone.tapButton('Share');
  await phone.expectText('Uploading photo 2 of 2');
  await capturer.captureScreen('new-post-uploading');

  await phone.tapButton('Back');
  await capturer.captureScreen('new-post-leave-sheet');

  await phone.tapButton('Stop and leave');
  await phone.tapButton('New post');
  await phone.tapButton('Discard');
  await capturer.captureScreen('new-post-discard-sheet');

  await phone.tapButton('Discard draft');
  await chooseFromLibrary(phone, 'Add a video', VIDEO_PATH);
  await phone.expectButton('View video');
  await capturer.captureScreen('new-post-video');
});

test('New post after an appointment', async ({phone, capturer}) => {
  const {appointmentLink} = await launchAfterAppointment(phone);
  await phone.tapButton('New post');
  await chooseDemoPhotos(phone, 'Add photos', 2);
  await phone.expectButton('View photo 2');
  await phone.fillField('Caption', 'Wash day results, and a bow for the party');
  await phone.tapButton('Back');

  await phone.openLink(appointmentLink);
  await phone.tapButton(/^Post the look/);
  await phone.expectText('You have an unfinished post');
  await capturer.captureScreen('new-post-draft-conflict');

  await phone.tapButton('Discard and start new');
  await phone.findButton(/Signature cut/).scrollIntoViewIfNeeded();
  await capturer.captureScreen('new-post-prefilled');
});
