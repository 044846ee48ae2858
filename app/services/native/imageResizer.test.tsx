import { NativeModules } from 'react-native';

test('the native module is asked for a smaller JPEG without metadata', async () => {
  const resized = { uri: 'file:///cache/b.jpg', width: 2048, height: 1365.3 };
  const createResizedImage = jest.fn().mockResolvedValue(resized);
  NativeModules.ImageResizer = { createResizedImage };
  const { imageResizer } = jest.requireActual('./imageResizer');

  const result = await imageResizer.resizeImage('file:///cache/a.heic', 2048);

  expect(result).toEqual({ ...resized, height: 1365 });
  const [uri, width, height, format, , mode, onlyScaleDown, , , keepMeta] =
    createResizedImage.mock.calls[0];
  expect({ uri, width, height, format, mode, onlyScaleDown, keepMeta }).toEqual(
    {
      uri: 'file:///cache/a.heic',
      width: 2048,
      height: 2048,
      format: 'JPEG',
      mode: 'contain',
      onlyScaleDown: true,
      keepMeta: false,
    },
  );
});
