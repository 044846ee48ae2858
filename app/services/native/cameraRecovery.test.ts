import { readDir, type ReadDirResItemT } from '@dr.pogodin/react-native-fs';

import { readProjectFile } from '@dev/native/projectFiles';

import { cameraRecovery, CAPTURE_FILE_PREFIX } from './cameraRecovery';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  readDir: jest.fn(),
}));

const CAMERA_OPENED_AT = Date.UTC(2026, 0, 1, 12);
const name = `${CAPTURE_FILE_PREFIX}1.jpg`;
const CAPTURE = {
  name,
  path: `/cache/${name}`,
  size: 2_000_000,
  mtime: new Date(CAMERA_OPENED_AT + 5000),
} as ReadDirResItemT;

test('finds the file that the camera wrote', async () => {
  jest.mocked(readDir).mockResolvedValue([CAPTURE]);

  expect(await cameraRecovery.findPhotoUri(CAMERA_OPENED_AT)).toBe(
    `file:///cache/${name}`,
  );
});

test.each([
  ['the empty file of a cancelled capture', { size: 0 }],
  ['an earlier capture', { mtime: new Date(CAMERA_OPENED_AT - 5000) }],
  ["another library's file", { name: 'resized.JPEG' }],
])('ignores %s', async (_, properties) => {
  jest.mocked(readDir).mockResolvedValue([{ ...CAPTURE, ...properties }]);

  expect(await cameraRecovery.findPhotoUri(CAMERA_OPENED_AT)).toBeNull();
});

test('the installed image-picker names its files with the prefix', () => {
  const source = readProjectFile(
    'node_modules/react-native-image-picker/android/src/main/java/com/imagepicker/Utils.java',
  );

  expect(source).toContain(`fileNamePrefix = "${CAPTURE_FILE_PREFIX}"`);
});
