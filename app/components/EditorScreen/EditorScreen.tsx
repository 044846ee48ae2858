import type { ReactNode } from 'react';

import { metrics } from '@app/theme';

import { Banner } from '../Banner';
import { BarButton, CloseButton } from '../Bar';
import { Screen } from '../Screen';
import type { Editor } from './useEditor';

export interface EditorScreenProps {
  title: string;
  editor: Editor;
  saveTitle?: string;
  /** Stays under the bar while the form scrolls. */
  pinnedHeader?: ReactNode;
  /** Stays at the bottom while the form scrolls. */
  footer?: ReactNode;
  /** Validates and saves, then calls `editor.close`. A rejection is shown above the form. */
  onSave: () => Promise<unknown>;
  children: ReactNode;
}

/** A modal form with Cancel and Save in its bar. */
export function EditorScreen({
  title,
  editor,
  saveTitle = 'Save',
  pinnedHeader,
  footer,
  onSave,
  children,
}: EditorScreenProps): ReactNode {
  return (
    <Screen
      isModal
      title={title}
      footer={footer}
      maxWidth={metrics.editorMaxWidth}
      leading={<CloseButton title="Cancel" onPress={editor.cancel} />}
      actions={
        <BarButton
          isPrimary
          title={saveTitle}
          disabled={editor.isBusy}
          onPress={() => void editor.submit(onSave)}
        />
      }
      pinnedHeader={
        <>
          {editor.error !== undefined && (
            <Banner
              icon="alert-circle"
              tone="destructive"
              message={editor.error}
            />
          )}
          {pinnedHeader}
        </>
      }
    >
      {children}
    </Screen>
  );
}
