import {buildFixture} from './fixtures';
import {mockRoute} from './mockApi';
import {renderScreen} from './renderScreen';

/** Renders `component` for the owner of a Business fixture with `overrides`, and returns that too. */
export function renderOwnerScreen(component, overrides, renderOptions) {
  const business = buildFixture('Business', {
    isOwner: true,
    isCurrencyFixed: true,
    payoutStatus: 'not_started',
    minNoticeMinutes: 0,
    countryCode: 'US',
    staff: [{}],
    ...overrides,
  });
  mockRoute('GET /businesses/{id}', business);
  const currentUser = buildFixture('CurrentUser', {
    business: {id: business.id, isOwner: true},
  });
  return {
    business,
    ...renderScreen(component, {currentUser, ...renderOptions}),
  };
}
