import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DatePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const openDialog = DateTimePickerAndroid.open as jest.Mock;

function renderPicker(platform: typeof Platform.OS) {
  jest.replaceProperty(Platform, 'OS', platform);
  const callbacks = { onChange: jest.fn(), onClose: jest.fn() };
  render(<DatePicker value="2024-03-01" {...callbacks} />);
  return callbacks;
}

beforeEach(() => openDialog.mockClear());

describe('on iOS', () => {
  test('choosing a day reports the local date and closes', () => {
    const { onChange, onClose } = renderPicker('ios');

    fireEvent(screen.root, 'valueChange', {}, new Date(2024, 2, 9, 23, 59));

    expect(onChange).toHaveBeenCalledWith('2024-03-09');
    expect(onClose).toHaveBeenCalled();
  });

  test('turning the year wheel keeps the calendar open', () => {
    const { onClose } = renderPicker('ios');

    fireEvent(screen.root, 'valueChange', {}, new Date(1999, 2, 1));

    expect(onClose).not.toHaveBeenCalled();
  });
});

describe('on Android', () => {
  test('confirming reports the local date and closes', () => {
    const { onChange, onClose } = renderPicker('android');

    openDialog.mock.lastCall[0].onValueChange({}, new Date(2024, 2, 9));

    expect(onChange).toHaveBeenCalledWith('2024-03-09');
    expect(onClose).toHaveBeenCalled();
  });

  test('a new render does not reopen the dialog', () => {
    renderPicker('android');

    screen.rerender(
      <DatePicker value="2024-03-01" onChange={() => {}} onClose={() => {}} />,
    );

    expect(openDialog).toHaveBeenCalledTimes(1);
  });
});
