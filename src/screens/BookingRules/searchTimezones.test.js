import {searchTimezones} from './searchTimezones';

const BUSINESS = {timezone: 'America/New_York', countryCode: 'US'};

it.each([
  ['los angeles', 'America/Los_Angeles'],
  [' São Paulo', 'America/Sao_Paulo'],
  ['pacific', 'US/Pacific'],
  ['JST', 'Asia/Tokyo'],
])('finds %j', (searchText, expectedName) => {
  expect(searchTimezones(searchText, BUSINESS)).toContain(expectedName);
});

it("suggests the current zone, then the country's, for blank text", () => {
  expect(searchTimezones('', {...BUSINESS, countryCode: 'GB'})).toEqual([
    'America/New_York',
    'Europe/London',
  ]);
});
