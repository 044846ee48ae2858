import { getGenericPassword, setGenericPassword } from 'react-native-keychain';

import { keychain } from './keychain';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'noBiometrics' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(async () => ({})),
}));

test('an empty keychain has a null token', async () => {
  jest.mocked(getGenericPassword).mockResolvedValue(false);

  expect(await keychain.getToken()).toBeNull();
});

test('the token is bound to the device and needs no biometric prompt', async () => {
  await keychain.setToken('secret');

  expect(setGenericPassword).toHaveBeenCalledWith(
    expect.any(String),
    'secret',
    expect.objectContaining({
      accessible: 'thisDeviceOnly',
      storage: 'noBiometrics',
    }),
  );
});

test('a token that the keychain refuses rejects', async () => {
  jest.mocked(setGenericPassword).mockResolvedValueOnce(false);

  await expect(keychain.setToken('secret')).rejects.toThrow('did not store');
});
