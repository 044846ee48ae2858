import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateRow } from '@app/components';
import { createManualClock } from '@dev/fakes/manualClock';
import { pressControl } from '@dev/testing/interactions';
import { renderComponent } from '@dev/testing/render';
import { createScreenServices } from '@dev/testing/screenServices';

async function openCalendar(platform: 'ios' | 'android'): Promise<jest.Mock> {
  jest.replaceProperty(Platform, 'OS', platform);
  const onChangeText = jest.fn();
  const clock = createManualClock(new Date(2024, 2, 25, 12).getTime());
  await renderComponent(
    <DateRow label="Frozen" value="" onChangeText={onChangeText} />,
    { services: createScreenServices({ clock }) },
  );
  await pressControl('Frozen, Choose a date');
  return onChangeText;
}

afterEach(() => jest.restoreAllMocks());

test('on iOS, an empty date can be set to today', async () => {
  const onChangeText = await openCalendar('ios');

  await pressControl('Today');

  expect(onChangeText).toHaveBeenCalledWith('2024-03-25');
});

test('on Android, the dialog has no Today row under it', async () => {
  await openCalendar('android');

  expect(screen.queryByRole('button', { name: 'Today' })).toBeNull();
});
