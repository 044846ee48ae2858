import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import type { FakeServices } from '@dev/fakes';
import type { StubResponse } from '@dev/fakes/transport';
import { pressControl } from '@dev/testing/interactions';
import { renderApp } from '@dev/testing/render';
import { TEST_TOKEN, TEST_USER } from '@dev/testing/runtime';

const session = {
  token: TEST_TOKEN,
  user: TEST_USER,
  isNewAccount: false,
  passwordCleared: false,
};

function submitPassword(email = 'ana@example.com'): void {
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), 'correct horse');
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

async function submitCode(
  services: FakeServices,
  response: StubResponse,
): Promise<void> {
  services.transport.stubRoute('POST /auth/code/request', { status: 204 });
  services.transport.stubRoute('POST /auth/code/verify', response);
  fireEvent.changeText(screen.getByLabelText('Email'), 'ana@example.com');
  fireEvent.press(
    screen.getByRole('button', { name: 'Email me a code instead' }),
  );
  fireEvent.changeText(await screen.findByLabelText('Code'), '123456');
  fireEvent.press(screen.getByRole('button', { name: 'Sign in with code' }));
}

it('stores the token in the keychain', async () => {
  const { services } = await renderApp({ user: null });
  services.transport.stubRoute('POST /auth/signin', { body: session });

  submitPassword();

  await screen.findByText('No collections yet');
  expect(await services.keychain.getToken()).toBe(TEST_TOKEN);
});

it('shows a wrong password inline and keeps what was typed', async () => {
  const { services } = await renderApp({ user: null });
  services.transport.stubRoute('POST /auth/signin', {
    status: 401,
    body: { code: 'invalid_credentials', message: '' },
  });

  submitPassword();

  await screen.findByText('Wrong email or password.');
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('correct horse');
});

it('names an invalid email', async () => {
  await renderApp({ user: null });

  submitPassword('ana');

  expect(
    await screen.findByText('Email must look like name@example.com.'),
  ).toBeOnTheScreen();
});

it('retries after the server was unreachable', async () => {
  const { services } = await renderApp({ user: null });
  submitPassword();
  await screen.findByText(/Can't reach server/);

  services.transport.stubRoute('POST /auth/signin', { body: session });
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('No collections yet')).toBeOnTheScreen();
});

it('shows only the latest failure when both ways to sign in fail', async () => {
  await renderApp({ user: null });
  submitPassword();
  await screen.findByText(/Can't reach server/);

  await pressControl('Email me a code instead');

  expect(await screen.findAllByText(/Can't reach server/)).toHaveLength(1);
});

it('removes the error for a missing email once one is typed', async () => {
  await renderApp({ user: null });
  await pressControl('Email me a code instead');
  await screen.findByText('Email is required.');

  await userEvent.type(screen.getByLabelText('Email'), 'ana');

  expect(screen.queryByText('Email is required.')).toBeNull();
});

it('shows a wrong code inline', async () => {
  const { services } = await renderApp({ user: null });

  await submitCode(services, {
    status: 401,
    body: { code: 'invalid_code', message: '' },
  });

  expect(
    await screen.findByText('That code is wrong or has expired.'),
  ).toBeOnTheScreen();
});

it('says so when a code sign-in cleared the password', async () => {
  const { services } = await renderApp({ user: null });

  await submitCode(services, { body: { ...session, passwordCleared: true } });

  expect(
    await screen.findByText(/we removed the old password/),
  ).toBeOnTheScreen();
});
