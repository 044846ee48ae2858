import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '@dev/testing/render';

function submitForm(password: string): void {
  fireEvent.changeText(screen.getByLabelText('Name'), 'Ana');
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  fireEvent.press(screen.getByRole('button', { name: 'Create account' }));
}

it('refuses a password of more than 72 bytes', async () => {
  await renderScreen('SignUp', { email: 'ana@example.com' }, { user: null });

  submitForm('a'.repeat(73));

  expect(await screen.findByText(/^Password is too long/)).toBeOnTheScreen();
});

it('shows a taken email beside its input', async () => {
  const { services } = await renderScreen(
    'SignUp',
    { email: 'ana@example.com' },
    { user: null },
  );
  services.transport.stubRoute('POST /auth/signup', {
    status: 409,
    body: { code: 'email_taken', message: '' },
  });

  submitForm('correct horse');

  await screen.findByText('An account with this email already exists.');
  expect(
    screen.getByHintText('An account with this email already exists.'),
  ).toHaveDisplayValue('ana@example.com');
});
