import {act, screen, userEvent} from '@testing-library/react-native';
import {BackHandler, Platform} from 'react-native';

import {BottomSheet} from './BottomSheet';
import {Button} from './Button';
import {renderScreen} from '../../test/renderScreen';
import {useSheet} from '../hooks/useSheet';

function SheetScreen() {
  const sheet = useSheet();
  return (
    <>
      <Button label="Open" onPress={sheet.open} />
      <BottomSheet {...sheet.props} title="Filters" />
    </>
  );
}

async function openSheet() {
  renderScreen(SheetScreen);
  await userEvent.press(screen.getByRole('button', {name: 'Open'}));
  await screen.findByRole('heading', {name: 'Filters'});
}

it('hides the screen from screen readers while open', async () => {
  await openSheet();

  expect(screen.queryByRole('button', {name: 'Open'})).toBeNull();
});

it('closes on its close button', async () => {
  await openSheet();

  await userEvent.press(screen.getByRole('button', {name: 'Close'}));

  expect(screen.queryByRole('heading', {name: 'Filters'})).toBeNull();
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
