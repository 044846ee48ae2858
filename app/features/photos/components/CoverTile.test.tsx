import { screen } from '@testing-library/react-native';

import { CoverTile } from '@app/features/photos/components';
import { renderComponent } from '@dev/testing/render';

test.each([
  [0, 0],
  [1, 1],
  [3, 3],
  [5, 4],
])(
  'of %i photos, it shows %i thumbnails',
  async (photoCount, expectedCount) => {
    const photoIds = Array.from(
      { length: photoCount },
      (_, index) => `p${index}`,
    );

    await renderComponent(<CoverTile photoIds={photoIds} icon="archive" />);

    expect(screen.queryAllByTestId(/size=thumbnail$/)).toHaveLength(
      expectedCount,
    );
  },
);
