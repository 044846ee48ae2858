import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { ModalSnackbarContext, Screen, Text } from '@app/components';
import { renderComponent } from '@dev/testing/render';

const detailScreen = (
  <Screen title="Écu" titleMode="onScroll">
    <Text>Content</Text>
  </Screen>
);

it('goes back from its bar', async () => {
  const app = await renderComponent(detailScreen);

  await userEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(app.getCurrentRoute()?.name).toBe('Previous');
});

it('shows its title in the bar only once the content has scrolled', async () => {
  await renderComponent(detailScreen);
  expect(screen.queryByText('Écu')).toBeNull();

  fireEvent.scroll(screen.getByText('Content'), {
    nativeEvent: { contentOffset: { y: 100 } },
  });

  expect(screen.getByRole('heading', { name: 'Écu' })).toBeOnTheScreen();
});

it.each([
  { isModal: true, expectedCount: 1 },
  { isModal: false, expectedCount: 0 },
])(
  'draws $expectedCount modal snackbar when isModal is $isModal',
  async ({ isModal, expectedCount }) => {
    await renderComponent(
      <ModalSnackbarContext value={<Text>Item deleted</Text>}>
        <Screen title="Edit item" isModal={isModal}>
          <Text>Content</Text>
        </Screen>
      </ModalSnackbarContext>,
    );

    expect(screen.queryAllByText('Item deleted')).toHaveLength(expectedCount);
  },
);
