import { render, screen } from '@testing-library/react-native';

import { images } from './images';

jest.mock('@d11/react-native-fast-image', () => 'FastImage');

const source = { uri: 'https://host/media/1', headers: { Authorization: 'a' } };

test('a labelled image is requested with its headers', () => {
  render(<images.CachedImage source={source} accessibilityLabel="Photo 1" />);

  expect(screen.getByRole('image', { name: 'Photo 1' })).toHaveProp(
    'source',
    source,
  );
});

test('an image without a label is hidden from screen readers', () => {
  render(<images.CachedImage source={source} />);

  expect(screen.queryByRole('image')).toBeNull();
});
