import Share from 'react-native-share';

import { sharing } from './sharing';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

test('closing the share sheet is not a failure', async () => {
  await sharing.shareFile({ uri: 'file:///cache/a.csv', mimeType: 'text/csv' });

  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/a.csv',
    type: 'text/csv',
    failOnCancel: false,
  });
});
