export const SEARCH_LABEL = 'Salon, service or artist';

/** The business cards that are mounted on the current screen. */
export function findBusinessCards(phone) {
  return phone.findButton(/ km, (rated .*|new), /);
}

export function openSearch(phone) {
  return phone.tapButton(/^Search for a salon/);
}

/** Sets the search location to the best match for `text`, through the filter sheet. */
export async function changeLocation(phone, text) {
  await phone.tapButton(/^Filters/);
  await phone.tapButton(/^Location/);
  await phone.submitField('City or postcode', text);
  await phone.tapButton('Show results');
}

/** Drags the map up by `distancePx` from its bottom left corner, which moves the view south. */
export async function panMapSouth({page}, distancePx) {
  const {x, y, height} = await page.getByTestId('map').boundingBox();
  await page.mouse.move(x + 2, y + height - 2);
  await page.mouse.down();
  await page.mouse.move(x + 2, y + height - 2 - distancePx, {steps: 3});
  await page.mouse.up();
}
