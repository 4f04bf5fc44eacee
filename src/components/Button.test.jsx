import {render, screen, userEvent} from '@testing-library/react-native';

import {Button} from './Button';

it('ignores a second press while the first is unsettled', async () => {
  const onPress = jest.fn(() => new Promise(() => {}));
  render(<Button label="Book" onPress={onPress} />);

  await userEvent.press(screen.getByRole('button'));
  await userEvent.press(screen.getByRole('button'));

  expect(onPress).toHaveBeenCalledTimes(1);
});

it('is disabled while pending', () => {
  render(<Button isPending label="Book" />);

  expect(screen.getByRole('button', {busy: true})).toBeDisabled();
});
