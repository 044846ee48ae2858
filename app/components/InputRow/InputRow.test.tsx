import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { InputRow } from '@app/components';
import { renderComponent } from '@dev/testing/render';

afterEach(() => jest.restoreAllMocks());

test('on Android, an inline input wraps and its Enter key still submits', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await renderComponent(<InputRow label="Year" layout="inline" />);

  expect(screen.getByLabelText('Year').props).toMatchObject({
    multiline: true,
    submitBehavior: 'blurAndSubmit',
  });
});
