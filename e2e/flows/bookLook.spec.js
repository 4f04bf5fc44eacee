import {listUpcomingAppointments} from '../factories/appointments.js';
import {createPost} from '../factories/posts.js';
import {createBookingScenario} from '../factories/scenarios.js';
import {followUser} from '../factories/users.js';
import {findPostCard, openFeed, tapCardButton} from '../steps/feed.js';
import {expect, test} from '../support/fixtures.js';

const CAPTION = 'Soft layers';

/** Publishes a post that links a service without a deposit, and opens a follower's feed. */
async function openBookableLook(phone, server) {
  const {owner, service, client} = await createBookingScenario(server);
  const post = await createPost(server, {
    login: owner.login,
    caption: CAPTION,
    serviceId: service.id,
  });
  await followUser(server, client, owner);
  await openFeed(phone, client.login);
  return {owner, service, post, client};
}

async function bookLook(phone) {
  await tapCardButton(findPostCard(phone, CAPTION), 'Book this look');
  await phone.selectOptions('11:00 AM');
  await phone.tapButton('Confirm booking');
  await phone.expectText("You're booked");
}

test('a look is booked in three taps, and its author sees the booking count', async ({
  phone,
  secondPhone,
  server,
}) => {
  const {owner, service, post, client} = await openBookableLook(phone, server);

  await bookLook(phone);

  expect(await listUpcomingAppointments(server, client)).toMatchObject([
    {
      status: 'confirmed',
      serviceId: service.id,
      staffUserId: owner.id,
      lookPhoto: post.coverUrls,
    },
  ]);
  await openFeed(secondPhone, owner.login);
  await expect(findPostCard(secondPhone, CAPTION)).toContainText('1 booking');
});

test('a booked look shows the opening after the booking', async ({
  phone,
  server,
}) => {
  await openBookableLook(phone, server);
  await bookLook(phone);

  await phone.tapButton('Done');

  await phone.expectText('Next opening today, 12:00 PM');
});
