import { render, screen, userEvent } from '@testing-library/react-native';

import { Chip } from '@app/components';

it('is a checkbox when it has a selection state', () => {
  render(<Chip label="rare" isSelected onPress={jest.fn()} />);

  expect(screen.getByRole('checkbox', { name: 'rare' })).toBeChecked();
});

it('is removed through a button that names it', async () => {
  const onRemove = jest.fn();
  render(<Chip label="rare" onRemove={onRemove} />);

  await userEvent.press(screen.getByRole('button', { name: 'Remove rare' }));

  expect(onRemove).toHaveBeenCalledTimes(1);
});
