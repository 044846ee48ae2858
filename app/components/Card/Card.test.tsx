import { render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { Card, InputRow } from '@app/components';

function createCard(nameError?: string, yearError?: string): ReactElement {
  return (
    <Card>
      <InputRow label="Name" error={nameError} />
      <InputRow label="Year" error={yearError} />
    </Card>
  );
}

it('lists the error of each of its rows', () => {
  render(createCard('Name is required.', 'Year is required.'));

  expect(screen.getAllByRole('alert')).toHaveLength(2);
});

it("removes a row's error once it is fixed", () => {
  render(createCard('Name is required.', 'Year is required.'));

  screen.rerender(createCard(undefined, 'Year is required.'));

  expect(screen.getByRole('alert')).toHaveTextContent('Year is required.');
});
