import { Platform, TextInput } from 'react-native';

import { createManualClock } from '@dev/fakes/manualClock';
import { renderComponent } from '@dev/testing/render';
import { createScreenServices } from '@dev/testing/screenServices';

import { ANDROID_FOCUS_DELAY_MS, TextPrompt } from './TextPrompt';

afterEach(() => jest.restoreAllMocks());

test('on Android, the input is focused after the dialog has opened', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const focus = jest.spyOn(TextInput.prototype, 'focus');
  const clock = createManualClock();
  await renderComponent(
    <TextPrompt
      title="Rename"
      label="Name"
      confirmTitle="Save"
      onSubmit={jest.fn()}
      onClose={jest.fn()}
    />,
    { services: createScreenServices({ clock }) },
  );

  clock.advanceTime(ANDROID_FOCUS_DELAY_MS);

  expect(focus).toHaveBeenCalledTimes(1);
});
