import {act, screen} from '@testing-library/react-native';
import {BackHandler, Platform} from 'react-native';

import {BottomSheet} from './BottomSheet';
import {Button} from './Button';
import {renderScreen} from '../../test/renderScreen';
import {pressButton} from '../../test/userActions';
import {useSheet} from '../hooks/useSheet';

function SheetScreen() {
  const sheet = useSheet();
  const nestedSheet = useSheet();
  return (
    <>
      <Button label="Open" onPress={sheet.open} />
      <BottomSheet {...sheet.props} title="Filters">
        <Button label="Reset" onPress={nestedSheet.open} />
      </BottomSheet>
      <BottomSheet {...nestedSheet.props} title="Reset filters?" />
    </>
  );
}

async function openSheet() {
  renderScreen(SheetScreen);
  await pressButton('Open');
  await screen.findByRole('heading', {name: 'Filters'});
}

it('hides the screen from screen readers while open', async () => {
  await openSheet();

  expect(screen.queryByRole('button', {name: 'Open'})).toBeNull();
});

it('closes on its close button', async () => {
  await openSheet();

  await pressButton('Close');

  expect(screen.queryByRole('heading', {name: 'Filters'})).toBeNull();
});

it('is hidden from screen readers only while another sheet covers it', async () => {
  await openSheet();

  await pressButton('Reset');
  expect(screen.queryByRole('heading', {name: 'Filters'})).toBeNull();

  await pressButton('Close');
  expect(screen.getByRole('heading', {name: 'Filters'})).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  it('closes on the back button', async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await openSheet();
    const [, handleBackPress] = addEventListener.mock.lastCall;

    act(handleBackPress);

    expect(screen.queryByRole('heading', {name: 'Filters'})).toBeNull();
  });
}
