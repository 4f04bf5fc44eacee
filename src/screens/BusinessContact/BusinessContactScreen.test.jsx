import {fireEvent, screen} from '@testing-library/react-native';

import {BusinessContactScreen} from './BusinessContactScreen';
import {buildFixture} from '../../../test/fixtures';
import {mockRoute} from '../../../test/mockApi';
import {renderOwnerScreen} from '../../../test/renderOwnerScreen';
import {pressButton} from '../../../test/userActions';

jest.useFakeTimers();

const SAVED_PIN = {lat: 40.72, lng: -73.96};
const RESULT_BY_CITY = {
  Brooklyn: {locality: {label: 'Brooklyn, NY', lat: 40.65, lng: -73.95}},
  Boston: {locality: {label: 'Boston, MA', lat: 42.36, lng: -71.06}},
  Portland: {
    candidates: [
      {label: 'Portland, OR', lat: 45.52, lng: -122.68},
      {label: 'Portland, ME', lat: 43.66, lng: -70.26},
    ],
  },
};

async function renderWithAddress(address) {
  mockRoute('GET /localities/geocode', ({query}) =>
    buildFixture(
      'GeocodeResult',
      RESULT_BY_CITY[query.address.split(', ').at(-1)],
    ),
  );
  const {business} = renderOwnerScreen(BusinessContactScreen, {
    address: '84 Berry St, Brooklyn',
    formattedPhone: '(718) 555-0123',
    ...SAVED_PIN,
  });
  fireEvent.changeText(await screen.findByLabelText('Address'), address);
  return mockRoute('PATCH /businesses/{id}', business);
}

async function saveContact(updateBusiness) {
  await pressButton('Save');
  await screen.findByText('Contact details saved');
  return updateBusiness.mock.lastCall[0].body;
}

it('keeps the pin when the address stays in its locality', async () => {
  const updateBusiness = await renderWithAddress('84 Berry St #2, Brooklyn');

  expect(await saveContact(updateBusiness)).toMatchObject(SAVED_PIN);
});

it('omits an unchanged phone number', async () => {
  const updateBusiness = await renderWithAddress('1 Elm St, Boston');

  expect(await saveContact(updateBusiness)).not.toHaveProperty('phone');
});

it('omits the old pin when the address moves to another locality', async () => {
  const updateBusiness = await renderWithAddress('1 Elm St, Boston');

  expect(await saveContact(updateBusiness)).not.toHaveProperty('lat');
});

it('sends the coordinates of the chosen candidate', async () => {
  const updateBusiness = await renderWithAddress('1 Elm St, Portland');

  await pressButton(/Portland, ME/);

  expect(await saveContact(updateBusiness)).toMatchObject({
    lat: 43.66,
    lng: -70.26,
  });
});
