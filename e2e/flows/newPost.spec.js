import {
  CORRUPT_PHOTO,
  downloadPhotos,
  VIDEO_PATH,
} from '../factories/mediaFiles.js';
import {createUser} from '../factories/users.js';
import {
  chooseDemoPhotos,
  chooseFromLibrary,
  isUploadUrl,
} from '../steps/media.js';
import {
  launchAfterAppointment,
  openNewPost,
  tagUser,
} from '../steps/newPost.js';
import {expect, LOGINS, test} from '../support/fixtures.js';

const CAPTION = 'Fresh from the chair';

async function startPhotoDraft(phone, files) {
  await phone.launchApp({login: LOGINS.owner});
  await openNewPost(phone);
  await chooseFromLibrary(phone, 'Add photos', files);
  await phone.fillField('Caption', CAPTION);
}

async function sharePost(phone) {
  const [response] = await Promise.all([
    phone.page.waitForResponse(
      candidate =>
        candidate.url().endsWith('/posts') && candidate.status() === 201,
    ),
    phone.tapButton('Share'),
  ]);
  await phone.expectText('Your look is posted');
  return response.json();
}

/** Fails the second upload. Returns a function that counts the uploads so far. */
async function failSecondUpload(page) {
  let uploadCount = 0;
  await page.route(isUploadUrl, route => {
    uploadCount += 1;
    return uploadCount === 2 ? route.abort() : route.continue();
  });
  return () => uploadCount;
}

test('acceptance check 9: a tagged client is notified and has the post under Tagged', async ({
  phone,
  secondPhone,
  server,
}) => {
  const client = await createUser(server, {handle: 'kim_lee'});
  await secondPhone.launchApp({login: client.login});
  await startPhotoDraft(phone, await downloadPhotos(server, 1));

  await tagUser(phone, client.handle);
  await sharePost(phone);

  await secondPhone.tapTab('Profile');
  await secondPhone.tapTab('Tagged');
  await secondPhone.expectButton(`Photo: ${CAPTION}`);
  await secondPhone.tapTab('Feed');
  await secondPhone.tapButton('Activity, 1 unread');
  await secondPhone.expectButton(/Nora Lind tagged you/);
});

test('a new post is first in the grid and in the feed', async ({phone}) => {
  await phone.launchApp({login: LOGINS.owner});
  await phone.tapTab('Feed');
  await phone.expectButton('Post options');
  await openNewPost(phone);
  await chooseDemoPhotos(phone, 'Add photos');
  await phone.fillField('Caption', CAPTION);

  await sharePost(phone);

  const tileBox = await phone.findButton(`Photo: ${CAPTION}`).boundingBox();
  const tabBox = await phone.page
    .getByRole('tab', {name: 'Posts'})
    .boundingBox();
  expect(tileBox.x).toBe(0);
  expect(tileBox.y - tabBox.y).toBeLessThan(tileBox.height);
  await phone.tapTab('Feed');
  await expect(phone.findText('Just now')).toBeInViewport();
  await phone.expectText(CAPTION);
});

test('a post carries its category and linked service', async ({
  phone,
  server,
}) => {
  await startPhotoDraft(phone, await downloadPhotos(server, 1));

  await phone.tapButton(/^Category/);
  await phone.selectOptions('Hair');
  await phone.tapButton(/^Linked service/);
  await phone.selectOptions(/^Balayage/);

  expect(await sharePost(phone)).toMatchObject({
    category: 'hair',
    service: {name: 'Balayage'},
  });
});

test('a failed upload keeps the draft across a restart, and the retry sends only what is missing', async ({
  phone,
  page,
  server,
}) => {
  const countUploads = await failSecondUpload(page);
  await startPhotoDraft(phone, await downloadPhotos(server, 3));
  await phone.tapButton('Share');
  await phone.expectText('Your draft is saved');
  const failedAttemptUploadCount = countUploads();

  await phone.restartApp();
  await openNewPost(phone);
  await sharePost(phone);

  expect(countUploads() - failedAttemptUploadCount).toBe(2);
  await phone.expectButton(`3 photos: ${CAPTION}`);
});

test('a retry uploads again what the server has expired', async ({
  phone,
  page,
  server,
}) => {
  const countUploads = await failSecondUpload(page);
  await startPhotoDraft(phone, await downloadPhotos(server, 2));
  await phone.tapButton('Share');
  await phone.expectText('Your draft is saved');
  const failedAttemptUploadCount = countUploads();

  await phone.setClock('2027-01-15T17:00:00Z');
  await sharePost(phone);

  expect(countUploads() - failedAttemptUploadCount).toBe(2);
  await phone.expectButton(`2 photos: ${CAPTION}`);
});

test('a corrupt file is named, and the rest of the draft can be shared', async ({
  phone,
  server,
}) => {
  await startPhotoDraft(phone, [
    ...(await downloadPhotos(server, 1)),
    CORRUPT_PHOTO,
  ]);

  await phone.tapButton('Share');
  await phone.expectText("Photo 2 can't be shared");
  await phone.expectText("We can't read that file");
  await phone.tapButton('Remove photo 2');
  await sharePost(phone);

  await phone.expectButton(`Photo: ${CAPTION}`);
});

test('a photo over 20 MB is named', async ({phone, server}) => {
  const [photo] = await downloadPhotos(server, 1);
  await startPhotoDraft(phone, [
    {...photo, buffer: Buffer.concat([photo.buffer], 21 * 1024 * 1024)},
  ]);

  await phone.tapButton('Share');

  await phone.expectText("Photo 1 can't be shared");
  await phone.expectText('Choose one under 20 MB');
});

test('a video is posted with its poster frame', async ({phone}) => {
  await phone.launchApp({login: LOGINS.owner});
  await openNewPost(phone);

  await chooseFromLibrary(phone, 'Add a video', VIDEO_PATH);

  expect(await sharePost(phone)).toMatchObject({
    mediaType: 'video',
    coverUrls: {thumbnail: expect.any(String)},
  });
  await phone.expectButton('Video');
});

test("a client posts an appointment's look with its service and staff filled in", async ({
  phone,
}) => {
  const {owner, service, appointmentLink} = await launchAfterAppointment(phone);
  await phone.openLink(appointmentLink);

  await phone.tapButton(/^Post the look/);
  await chooseDemoPhotos(phone, 'Add photos');

  expect(await sharePost(phone)).toMatchObject({
    serviceId: service.id,
    taggedUsers: [{id: owner.id}],
  });
  await phone.expectButton('Post options');
});
