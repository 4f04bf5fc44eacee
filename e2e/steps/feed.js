import {expect, LOGINS} from '../support/fixtures.js';

export async function openFeed(phone, login = LOGINS.client) {
  await phone.launchApp({login});
  await phone.tapTab('Feed');
}

export function findPostCard(phone, text) {
  return phone.page.getByRole('article').filter({hasText: text});
}

export function tapCardButton(card, name) {
  return card.getByRole('button', {name}).click();
}

/** Scrolls the feed down until `card` is mounted, then to the top of `card`. */
export async function scrollToCard(phone, card) {
  await expect(async () => {
    if ((await card.count()) === 0) {
      await scrollFeedBy(phone, 400);
    }
    await expect(card).toBeAttached({timeout: 200});
  }).toPass({intervals: [0]});
  await card.evaluate(element => element.scrollIntoView());
}

export function scrollFeedBy(phone, distance) {
  return phone.page.getByTestId('feed').evaluate((list, offset) => {
    list.scrollTop += offset;
  }, distance);
}
