import {
  act,
  fireEvent,
  screen,
  userEvent,
} from '@testing-library/react-native';

/** Waits for the control with the accessible `name`, and presses it. */
export async function pressControl(
  name: string | RegExp,
  role = 'button',
): Promise<void> {
  await userEvent.press(await screen.findByRole(role, { name }));
}

/** Replaces the text of the input labelled `label`, and lets its form validate. */
export async function enterText(label: string, text: string): Promise<void> {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}
