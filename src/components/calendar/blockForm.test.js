import {convertBlockToValues, convertValuesToBlock} from './blockForm';
import {buildInterval, TIMEZONE} from '../../../test/calendarFixtures';

it('keeps an all-day block that ends on a 25-hour day unchanged through its form', () => {
  const block = {
    ...buildInterval('2027-11-05T00:00-04:00', '2027-11-08T00:00-05:00'),
    note: 'Away',
  };

  expect(
    convertValuesToBlock(convertBlockToValues(block, TIMEZONE), TIMEZONE),
  ).toEqual(block);
});
