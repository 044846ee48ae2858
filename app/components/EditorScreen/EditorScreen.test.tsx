import { act, fireEvent, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { EditorScreen, Text, useEditor } from '@app/components';
import { pressControl } from '@dev/testing/interactions';
import { renderComponent } from '@dev/testing/render';

interface TestEditorProps {
  isDirty?: boolean;
  save?: () => Promise<void>;
}

function TestEditor({ isDirty = true, save }: TestEditorProps): ReactNode {
  const editor = useEditor({ isDirty });
  async function saveAndClose(): Promise<void> {
    await save?.();
    editor.close();
  }
  return (
    <EditorScreen title="Editor" editor={editor} onSave={saveAndClose}>
      <Text>Form</Text>
    </EditorScreen>
  );
}

it('closes on Cancel when nothing changed', async () => {
  const app = await renderComponent(<TestEditor isDirty={false} />);

  await pressControl('Cancel');

  expect(app.getCurrentRoute()?.name).toBe('Previous');
});

it.each([
  ['Keep editing', 'Test'],
  ['Discard', 'Previous'],
])(
  'asks on Cancel, and after "%s" shows the route %s',
  async (answer, routeName) => {
    const app = await renderComponent(<TestEditor />);

    await pressControl('Cancel');
    await pressControl(answer);

    expect(app.getCurrentRoute()?.name).toBe(routeName);
  },
);

it('closes without asking after a save', async () => {
  const app = await renderComponent(<TestEditor />);

  await pressControl('Save');

  expect(app.getCurrentRoute()?.name).toBe('Previous');
});

it('saves once for two taps before a render', async () => {
  const save = jest.fn(() => Promise.resolve());
  await renderComponent(<TestEditor save={save} />);
  const saveButton = screen.getByRole('button', { name: 'Save' });

  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  expect(save).toHaveBeenCalledTimes(1);
});

it('stays open with an error when the save fails', async () => {
  await renderComponent(
    <TestEditor save={() => Promise.reject(new Error('Disk full'))} />,
  );

  await pressControl('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Couldn't save/);
  expect(screen.getByText('Form')).toBeOnTheScreen();
});
