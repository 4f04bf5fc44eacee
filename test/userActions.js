import {screen, userEvent} from '@testing-library/react-native';

/** Waits until the button `name` is enabled, and presses it. */
export async function pressButton(name) {
  await userEvent.press(
    await screen.findByRole('button', {name, disabled: false}),
  );
}

/** Presses the element with each of `labels` in turn, whatever its role. */
export async function pressLabels(...labels) {
  for (const label of labels) {
    await userEvent.press(await screen.findByLabelText(label));
  }
}
