import { expect, test } from './support';

test('a device without a session opens on the sign-in screen', async ({
  openDevice,
}) => {
  const { page } = await openDevice();

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});
