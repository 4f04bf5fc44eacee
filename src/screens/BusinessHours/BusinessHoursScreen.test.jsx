import {screen, userEvent} from '@testing-library/react-native';

import {BusinessHoursScreen} from './BusinessHoursScreen';
import {buildFieldErrorResponse, mockRoute} from '../../../test/mockApi';
import {renderOwnerScreen} from '../../../test/renderOwnerScreen';
import {TEST_LOCALE} from '../../../test/testLocale';
import {pressLabels} from '../../../test/userActions';
import {setLocale} from '../../format/locale';

jest.useFakeTimers();

const FRIDAY_INTERVALS = [{start: '18:00', end: '22:00'}];

function renderHours() {
  const {business} = renderOwnerScreen(BusinessHoursScreen, {
    hours: {5: FRIDAY_INTERVALS},
  });
  return mockRoute('PATCH /businesses/{id}', business);
}

async function saveHours(updateBusiness) {
  await pressLabels('Save');
  await screen.findByText('Hours saved');
  return updateBusiness.mock.lastCall[0].body.hours;
}

it('saves a midnight closing as 24:00', async () => {
  const updateBusiness = renderHours();

  await pressLabels('Friday end, 10:00 PM', 'AM', '12', 'Set to 12:00 AM');

  expect((await saveHours(updateBusiness))[5]).toEqual([
    {start: '18:00', end: '24:00'},
  ]);
});

it('marks an overnight closing picked on a 24-hour clock', async () => {
  setLocale({...TEST_LOCALE, uses24HourClock: true});
  renderHours();

  await pressLabels('Friday end, 22:00', '02', ':35', 'Set to 02:35');

  expect(screen.getByText('Ends the next day.')).toBeVisible();
});

it("copies a day's hours to the chosen days only", async () => {
  const updateBusiness = renderHours();

  await pressLabels('Copy Friday to other days');
  await userEvent.press(screen.getByRole('checkbox', {name: /Sunday/}));
  await pressLabels('Copy to 1 day');

  expect(await saveHours(updateBusiness)).toMatchObject({
    0: FRIDAY_INTERVALS,
    5: FRIDAY_INTERVALS,
    6: [],
  });
});

it('shows an overlap at its interval, and saves once that is removed', async () => {
  const updateBusiness = renderHours().mockReturnValueOnce(
    buildFieldErrorResponse({'hours.5.1.start': 'overlapping_interval'}),
  );
  await pressLabels('Add hours on Friday', 'Save');
  await screen.findByText('These hours start before the earlier ones end.');

  await pressLabels('Remove these hours on Friday');

  expect((await saveHours(updateBusiness))[5]).toEqual(FRIDAY_INTERVALS);
});
