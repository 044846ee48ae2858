import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '@dev/testing/render';

it('asks for no current password after a code sign-in', async () => {
  await renderScreen('Password', undefined, {
    user: { requiresCurrentPassword: false },
  });

  expect(screen.queryByLabelText('Current password')).not.toBeOnTheScreen();
});

it('shows a wrong current password beside its input', async () => {
  const { services } = await renderScreen('Password', undefined);
  services.transport.stubRoute('PUT /account/password', {
    status: 400,
    body: {
      code: 'validation_failed',
      message: '',
      fieldErrors: { currentPassword: 'Current password is wrong.' },
    },
  });

  fireEvent.changeText(
    screen.getByLabelText('Current password'),
    'wrong horse',
  );
  fireEvent.changeText(screen.getByLabelText('New password'), 'battery staple');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(
    await screen.findByHintText('Current password is wrong.'),
  ).toHaveDisplayValue('wrong horse');
});
