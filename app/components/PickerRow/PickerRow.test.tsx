import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { PickerRow } from '@app/components';

const CHOICES = [
  { value: 'string', label: 'Text' },
  { value: 'number', label: 'Number' },
];

it("reports the choice made in the platform's picker", () => {
  const onChange = jest.fn();
  render(
    <PickerRow
      label="Type"
      choices={CHOICES}
      value="string"
      onChange={onChange}
    />,
  );
  if (Platform.OS === 'ios') {
    fireEvent.press(screen.getByRole('button', { name: /^Type/ }));
  }

  fireEvent(screen.getByLabelText('Type'), 'valueChange', 'number', 1);

  expect(onChange.mock.calls).toEqual([['number']]);
});
