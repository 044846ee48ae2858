import { fireEvent, render, screen } from '@testing-library/react-native';
import { request } from 'react-native-permissions';

import { scanner } from './scanner';

jest.mock('react-native-camera-kit', () => ({
  Camera: 'Camera',
  CameraType: { Back: 'back' },
}));
jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);

test('a code in view is reported as text', () => {
  const onScan = jest.fn();
  render(<scanner.ScannerView onScan={onScan} />);

  fireEvent(screen.root, 'readCode', {
    nativeEvent: { codeStringValue: '9780140449136' },
  });

  expect(onScan).toHaveBeenCalledWith('9780140449136');
});

test.each([
  ['granted', 'granted'],
  ['blocked', 'denied'],
  ['unavailable', 'denied'],
] as const)('the permission result %s is %s', async (result, expected) => {
  jest.mocked(request).mockResolvedValue(result);

  expect(await scanner.requestPermission()).toBe(expected);
});
