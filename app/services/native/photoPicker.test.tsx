import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';

import { photoPicker } from './photoPicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);

const PHOTO = { uri: 'file:///cache/a.jpg', width: 4032, height: 3024 };

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(request).mockResolvedValue('granted');
  jest.mocked(launchCamera).mockResolvedValue({ assets: [PHOTO] });
  jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [PHOTO] });
});

test('the camera returns the photo that was taken', async () => {
  expect(await photoPicker.takePhoto()).toEqual({
    status: 'picked',
    photos: [PHOTO],
  });
});

test("the camera requests the platform's permission", async () => {
  await photoPicker.takePhoto();

  expect(request).toHaveBeenCalledWith(`${Platform.OS}.permission.CAMERA`);
});

test.each(['denied', 'blocked'] as const)(
  'the camera stays closed when the permission is %s',
  async permission => {
    jest.mocked(request).mockResolvedValue(permission);

    expect(await photoPicker.takePhoto()).toEqual({ status: 'denied' });
    expect(launchCamera).not.toHaveBeenCalled();
  },
);

test('the library needs no permission', async () => {
  await photoPicker.choosePhotos(1);

  expect(request).not.toHaveBeenCalled();
});

test.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'denied'],
  [{ errorCode: 'camera_unavailable' }, 'unavailable'],
] as const)('the response %j is %s', async (response, status) => {
  jest.mocked(launchCamera).mockResolvedValue(response);

  expect(await photoPicker.takePhoto()).toEqual({ status });
});

test('any other error code rejects', async () => {
  jest
    .mocked(launchImageLibrary)
    .mockResolvedValue({ errorCode: 'others', errorMessage: 'No activity' });

  await expect(photoPicker.choosePhotos(1)).rejects.toThrow('No activity');
});

test('the library returns at most maxCount photos', async () => {
  jest
    .mocked(launchImageLibrary)
    .mockResolvedValue({ assets: [PHOTO, PHOTO, PHOTO] });

  expect(await photoPicker.choosePhotos(2)).toEqual({
    status: 'picked',
    photos: [PHOTO, PHOTO],
  });
});
