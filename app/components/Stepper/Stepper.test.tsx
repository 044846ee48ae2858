import { screen, userEvent } from '@testing-library/react-native';

import { Stepper } from '@app/components';
import { renderComponent } from '@dev/testing/render';

it('reports a step with a haptic effect', async () => {
  const onStep = jest.fn();
  const { services } = await renderComponent(
    <Stepper label="Portions" value={2} onStep={onStep} />,
  );

  await userEvent.press(
    screen.getByRole('button', { name: 'Decrease Portions' }),
  );

  expect(onStep).toHaveBeenCalledWith(-1);
  expect(services.haptics.playedEffects).toEqual(['selection']);
});

it.each([
  ['Decrease Decimals', 0],
  ['Increase Decimals', 6],
])('disables "%s" at %d', async (name, value) => {
  await renderComponent(
    <Stepper label="Decimals" value={value} maximum={6} onStep={jest.fn()} />,
  );

  expect(screen.getByRole('button', { name })).toBeDisabled();
});
