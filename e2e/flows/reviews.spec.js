import {createCompletedScenario} from '../factories/scenarios.js';
import {expect, test} from '../support/fixtures.js';

test('a client reviews a completed appointment and the owner replies', async ({
  phone,
  secondPhone,
  server,
}) => {
  const {owner, business, client, appointment} =
    await createCompletedScenario(server);
  const reviewsLink = `preen://businesses/${business.id}?tab=reviews`;
  await phone.launchApp({
    login: client.login,
    link: `preen://bookings/${appointment.id}`,
  });

  await phone.selectOptions('4 stars');
  await phone.fillField('Comment (optional)', 'A sharp cut, on time.');
  await phone.tapButton('Post review');
  await phone.tapButton('See all reviews');
  await phone.expectText('4.0 1 verified review');
  await phone.expectText('A sharp cut, on time.');

  await secondPhone.launchApp({login: owner.login, link: reviewsLink});
  await secondPhone.tapButton('Reply to Kim Lee');
  await secondPhone.fillField('Your reply', 'See you next month!');
  await secondPhone.tapButton('Post reply');
  await secondPhone.expectText('Reply from the owner');
  await expect(secondPhone.findButton('Reply to Kim Lee')).toBeHidden();

  await phone.launchApp({link: reviewsLink});
  await phone.expectText('See you next month!');
});
