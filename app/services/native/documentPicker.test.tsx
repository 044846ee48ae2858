import { keepLocalCopy, pick } from '@react-native-documents/picker';

import { documentPicker } from './documentPicker';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
  types: {},
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
}));

const sourceUri = 'content://downloads/1';

beforeEach(() => {
  (pick as jest.Mock).mockResolvedValue([
    { uri: sourceUri, name: 'coins.csv', size: 120 },
  ]);
});

test('a picked document is a local copy with its original name', async () => {
  const localUri = 'file:///cache/1/document';
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([{ status: 'success', sourceUri, localUri }]);

  expect(await documentPicker.pickDocument('spreadsheet')).toEqual({
    uri: localUri,
    name: 'coins.csv',
    sizeBytes: 120,
  });
});

test('cancelling resolves to null', async () => {
  jest.mocked(pick).mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await documentPicker.pickDocument('zip')).toBeNull();
});

test('a failed copy rejects', async () => {
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([{ status: 'error', sourceUri, copyError: 'No space' }]);

  await expect(documentPicker.pickDocument('zip')).rejects.toThrow('No space');
});
