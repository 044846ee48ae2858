import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { BackButton } from '@app/components';

function renderBackButton(width: number): void {
  render(<BackButton title="Freezer" onPress={jest.fn()} />);
  fireEvent(screen.getByRole('button', { name: 'Back' }), 'layout', {
    nativeEvent: { layout: { width } },
  });
}

it("shows the previous screen's title on iOS only", () => {
  renderBackButton(150);

  expect(screen.queryAllByText('Freezer')).toHaveLength(
    Platform.OS === 'ios' ? 1 : 0,
  );
});

it('omits the title in a crowded bar', () => {
  renderBackButton(50);

  expect(screen.queryByText('Freezer')).toBeNull();
});
