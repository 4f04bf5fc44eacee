import {createBookableBusiness} from '../factories/businesses.js';
import {createPost} from '../factories/posts.js';
import {createUser, followUser} from '../factories/users.js';
import {findPostCard, openFeed, tapCardButton} from '../steps/feed.js';
import {expect, test} from '../support/fixtures.js';

const CAPTION = 'Soft layers';

/** Publishes a post that links a service without a deposit, and opens a follower's feed. */
async function openBookableLook(server, phone) {
  const {owner, service} = await createBookableBusiness(server);
  const post = await createPost(server, {
    login: owner.login,
    caption: CAPTION,
    serviceId: service.id,
  });
  const {login} = await createUser(server);
  await followUser(server, {login}, owner);
  await openFeed(phone, login);
  return {owner, service, post, login};
}

async function bookLook(phone) {
  await tapCardButton(findPostCard(phone, CAPTION), 'Book this look');
  await phone.selectOptions('11:00 AM');
  await phone.tapButton('Confirm booking');
  await phone.expectText("You're booked");
}

test('a look is booked in three taps, and its author sees the booking count', async ({server, phone, secondPhone}) => {
  const {owner, service, post, login} = await openBookableLook(server, phone);

  await bookLook(phone);

  const {items} = await server.sendRequest('GET', '/bookings', {
    login,
    query: {scope: 'upcoming'},
  });
  expect(items).toMatchObject([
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

test('a booked look shows the opening after the booking', async ({server, phone}) => {
  await openBookableLook(server, phone);
  await bookLook(phone);

  await phone.tapButton('Done');

  await phone.expectText('Next opening today, 12:00 PM');
});
