import {fireEvent, render, screen} from '@testing-library/react-native';
import {Keyboard, ScrollView, TextInput} from 'react-native';

import {FormScrollView} from './FormScrollView';

/** Renders a view that ends at 300 and is scrolled by 10, with the keyboard open. Returns its scrollTo mock. */
function renderWithFocusedInput({inputBottom, containsInput = true}) {
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValue({getBoundingClientRect: () => ({bottom: inputBottom})});
  render(<FormScrollView testID="form" />);
  const scrollTo = jest.fn();
  Object.assign(screen.UNSAFE_getByType(ScrollView).instance, {
    contains: () => containsInput,
    getBoundingClientRect: () => ({top: 50, bottom: 300}),
    getInnerViewRef: () => ({getBoundingClientRect: () => ({top: 40})}),
    scrollTo,
  });
  return scrollTo;
}

it.each(['layout', 'focus'])('reveals a covered input on %s', eventName => {
  const scrollTo = renderWithFocusedInput({inputBottom: 400});

  fireEvent(screen.getByTestId('form'), eventName);

  expect(scrollTo).toHaveBeenCalledWith({y: 142});
});

it.each([
  ['visible', {inputBottom: 200}],
  ['in a footer or a sheet', {inputBottom: 400, containsInput: false}],
])('does not scroll for an input that is %s', (_, options) => {
  const scrollTo = renderWithFocusedInput(options);

  fireEvent(screen.getByTestId('form'), 'layout');

  expect(scrollTo).not.toHaveBeenCalled();
});
