import {onlineManager} from '@tanstack/react-query';
import {act, fireEvent, screen} from '@testing-library/react-native';

import {ProviderScreen} from './ProviderScreen';
import {buildFixture, buildPage} from '../../../test/fixtures';
import {mockRoute, NETWORK_FAILURE} from '../../../test/mockApi';
import {renderScreen} from '../../../test/renderScreen';
import {pressButton} from '../../../test/userActions';

const OWNER = buildFixture('UserSummary', {displayName: 'Nora Lind'});
const SERVICE = buildFixture('Service', {
  name: 'Balayage',
  active: true,
  staffUserIds: [OWNER.id],
});

async function renderProvider(overrides, params) {
  const business = buildFixture('Business', {
    name: 'Studio Juniper',
    ownerId: OWNER.id,
    isListed: true,
    isBookable: true,
    canContactOwner: true,
    services: [SERVICE],
    staff: [OWNER],
    ...overrides,
  });
  mockRoute('GET /businesses/{id}', business);
  const result = renderScreen(ProviderScreen, {
    params: {businessId: business.id, ...params},
  });
  await screen.findByRole('heading', {name: 'Studio Juniper'});
  return {business, ...result};
}

// FlashList and the sheets update their state from timers.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  ['services', 'Book Balayage', {serviceId: SERVICE.id}],
  ['team', 'Book with Nora Lind', {staffUserId: OWNER.id}],
  ['unknown', 'Book Balayage', {serviceId: SERVICE.id}],
])('opens Booking from the %s tab', async (tab, buttonName, expectedParams) => {
  const {business, navigate} = await renderProvider({}, {tab});

  await pressButton(buttonName);

  expect(navigate).toHaveBeenCalledWith('Booking', {
    businessId: business.id,
    ...expectedParams,
  });
});

it.each([
  ['the caller is the owner', {isOwner: true}],
  ['the business is not bookable', {isBookable: false}],
  ['the business is closed', {isClosed: true}],
  [
    'no staff member performs the service',
    {services: [{...SERVICE, staffUserIds: []}]},
  ],
])('offers no booking when %s', async (description, overrides) => {
  await renderProvider(overrides);

  expect(screen.queryAllByRole('button', {name: /^Book/})).toEqual([]);
});

it('disables booking offline and gives the reason', async () => {
  await renderProvider();

  act(() => onlineManager.setOnline(false));

  expect(screen.getByRole('button', {name: 'Book Balayage'})).toBeDisabled();
  expect(screen.getByText('Connect to the internet to book.')).toBeVisible();
});

it('explains a call that the device cannot make', async () => {
  const {platform} = await renderProvider(
    {phone: '+17185550199'},
    {tab: 'about'},
  );
  platform.links.openUrl.mockRejectedValue(new Error('No handler for tel:'));

  await pressButton('Call');

  expect(await screen.findByText(/can't make calls/)).toBeVisible();
});

it("keeps a report's details after a failure and a dismissal", async () => {
  const review = buildFixture('Review', {
    rating: 5,
    reply: 'Go away',
    repliedAt: '2027-01-14T19:00:00.000Z',
  });
  mockRoute('GET /businesses/{id}/reviews', {
    ...buildPage([review]),
    summary: null,
  });
  const createReport = mockRoute('POST /reports', NETWORK_FAILURE);
  await renderProvider({}, {tab: 'reviews'});
  async function openReportSheet() {
    await pressButton(/^Options for/);
    await pressButton("Report the owner's reply");
  }

  await openReportSheet();
  await pressButton(/^Harassment/);
  fireEvent.changeText(screen.getByLabelText('Details (optional)'), 'Rude');
  await pressButton('Send report');
  await screen.findByText(/can't reach Preen/);
  await pressButton('Close');
  await openReportSheet();

  expect(createReport.mock.calls[0][0].body).toMatchObject({
    subjectType: 'review_reply',
    subjectId: review.id,
  });
  expect(screen.getByLabelText('Details (optional)')).toHaveDisplayValue(
    'Rude',
  );
});
