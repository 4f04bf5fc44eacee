import {parseDeepLink} from './useDeepLinks';

const SCREENS = [
  {name: 'Home'},
  {name: 'Provider', path: 'businesses/:businessId'},
  {name: 'DeleteAccount'},
];

it('reads path and query parameters', () => {
  expect(
    parseDeepLink('preen://businesses/42?tab=reviews', SCREENS),
  ).toMatchObject({
    type: 'NAVIGATE',
    payload: {name: 'Provider', params: {businessId: '42', tab: 'reviews'}},
  });
});

it.each([
  'preen://',
  'preen://stripe-redirect',
  'preen://DeleteAccount',
  'preen://businesses/%E0%A4%A',
  'https://example.com/businesses/42',
])('ignores %s', url => {
  expect(parseDeepLink(url, SCREENS)).toBeUndefined();
});
