import type { Meta } from '@storybook/react-native-web-vite';
import type { ReactNode } from 'react';

import { Card, EditorScreen, InputRow, useEditor } from '@app/components';

export default { title: 'EditorScreen' } satisfies Meta;

export function FailingSave(): ReactNode {
  const editor = useEditor({ isDirty: true });
  return (
    <EditorScreen
      title="New item"
      editor={editor}
      onSave={() => Promise.reject(new Error('Storage is full'))}
    >
      <Card>
        <InputRow label="Name" defaultValue="Bolognese sauce" />
      </Card>
    </EditorScreen>
  );
}
