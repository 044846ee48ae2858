import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { Modal, Platform } from 'react-native';

import { Button, type Dialogs, Screen, useDialogs } from '@app/components';
import { pressControl } from '@dev/testing/interactions';
import { renderComponent, type TestScreen } from '@dev/testing/render';

const CONFIRMATION = {
  title: 'Delete it?',
  confirmTitle: 'Delete',
  isDestructive: true,
};
const PROMPT = { title: 'Rename', label: 'Name', confirmTitle: 'Save' };

async function openDialog(
  open: (dialogs: Dialogs) => unknown,
): Promise<TestScreen> {
  function Opener(): ReactNode {
    const dialogs = useDialogs();
    return (
      <Screen title="Opener">
        <Button title="Open" onPress={() => open(dialogs)} />
      </Screen>
    );
  }
  const app = await renderComponent(<Opener />);
  await pressControl('Open');
  return app;
}

describe('a menu', () => {
  it('closes and runs the chosen action', async () => {
    const onPress = jest.fn();
    await openDialog(({ showMenu }) =>
      showMenu({ title: 'Box', actions: [false, { title: 'Move', onPress }] }),
    );

    await pressControl('Move');

    expect(onPress).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Box')).toBeNull();
  });

  it('can open another dialog from an action', async () => {
    await openDialog(({ showMenu, confirm }) =>
      showMenu({
        title: 'Box',
        actions: [
          { title: 'Remove', onPress: () => void confirm(CONFIRMATION) },
        ],
      }),
    );

    await pressControl('Remove');

    expect(screen.getByText('Delete it?')).toBeOnTheScreen();
  });

  it('closes with the screen that opened it', async () => {
    await openDialog(({ showMenu }) => showMenu({ title: 'Box', actions: [] }));

    fireEvent.press(
      screen.getByLabelText('Back', { includeHiddenElements: true }),
    );

    await waitFor(() => expect(screen.queryByText('Box')).toBeNull());
  });
});

describe('a confirmation', () => {
  it.each([
    ['Delete', true],
    ['Cancel', false],
  ])('resolves %s to %s', async (name, expected) => {
    const onResult = jest.fn();
    await openDialog(({ confirm }) => confirm(CONFIRMATION).then(onResult));

    await pressControl(name);

    expect(onResult).toHaveBeenCalledWith(expected);
  });

  it("is cancelled by the platform's way back", async () => {
    const onResult = jest.fn();
    await openDialog(({ confirm }) => confirm(CONFIRMATION).then(onResult));

    if (Platform.OS === 'android') {
      fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
    } else {
      fireEvent(screen.getByText('Delete it?'), 'accessibilityEscape');
    }

    await waitFor(() => expect(onResult).toHaveBeenCalledWith(false));
  });

  it('plays a warning when it is destructive', async () => {
    const { services } = await openDialog(({ confirm }) =>
      confirm(CONFIRMATION),
    );

    await pressControl('Delete');

    expect(services.haptics.playedEffects).toEqual(['warning']);
  });
});

describe('a prompt', () => {
  it('submits the typed text and closes', async () => {
    const onSubmit = jest.fn();
    await openDialog(({ showPrompt }) => showPrompt({ ...PROMPT, onSubmit }));

    fireEvent.changeText(screen.getByLabelText('Name'), 'Box 2');
    await pressControl('Save');

    expect(onSubmit).toHaveBeenCalledWith('Box 2');
    expect(screen.queryByText('Rename')).toBeNull();
  });

  it('shows a validation error in place of submitting', async () => {
    const onSubmit = jest.fn();
    await openDialog(({ showPrompt }) =>
      showPrompt({ ...PROMPT, validate: () => 'Name is required.', onSubmit }),
    );

    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Name is required.');
    expect(onSubmit).not.toHaveBeenCalled();
  });

  it('keeps the text when submitting fails', async () => {
    await openDialog(({ showPrompt }) =>
      showPrompt({
        ...PROMPT,
        initialValue: 'Box 2',
        onSubmit: () => Promise.reject(new Error('Disk full')),
      }),
    );

    await pressControl('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Couldn't save/);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Box 2');
  });
});
