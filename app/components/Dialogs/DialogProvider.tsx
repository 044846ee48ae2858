import {
  createContext,
  Fragment,
  type ReactNode,
  useContext,
  useEffect,
  useId,
  useMemo,
  useState,
} from 'react';

import { ActionMenu, type MenuOptions } from './ActionMenu';
import { Confirmation, type ConfirmationOptions } from './Confirmation';
import { type PromptOptions, TextPrompt } from './TextPrompt';

export interface Dialogs {
  showMenu: (options: MenuOptions) => void;
  /** Resolves to whether the user confirmed. */
  confirm: (options: ConfirmationOptions) => Promise<boolean>;
  showPrompt: (options: PromptOptions) => void;
}

interface OpenDialog {
  key: number;
  ownerId: string;
  element: ReactNode;
}

interface DialogHost {
  open: (
    ownerId: string,
    renderDialog: (close: () => void) => ReactNode,
  ) => void;
  closeOwnedDialog: (ownerId: string) => void;
}

const DialogContext = createContext<DialogHost | undefined>(undefined);

function createDialogHost(
  setDialog: (update: (current?: OpenDialog) => OpenDialog | undefined) => void,
): DialogHost {
  let lastKey = 0;
  return {
    open(ownerId, renderDialog) {
      const key = ++lastKey;
      const element = renderDialog(() =>
        setDialog(current => (current?.key === key ? undefined : current)),
      );
      setDialog(() => ({ key, ownerId, element }));
    },
    closeOwnedDialog(ownerId) {
      setDialog(current =>
        current?.ownerId === ownerId ? undefined : current,
      );
    },
  };
}

/** Shows one menu, confirmation or prompt at a time, above every screen. */
export function DialogProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const [dialog, setDialog] = useState<OpenDialog>();
  const [host] = useState(() => createDialogHost(setDialog));
  return (
    <DialogContext value={host}>
      {children}
      {dialog && <Fragment key={dialog.key}>{dialog.element}</Fragment>}
    </DialogContext>
  );
}

/** A dialog closes, with no result, when the component that opened it unmounts. */
export function useDialogs(): Dialogs {
  const host = useContext(DialogContext);
  if (!host) {
    throw new Error('useDialogs requires a DialogProvider ancestor');
  }
  const ownerId = useId();
  useEffect(() => () => host.closeOwnedDialog(ownerId), [host, ownerId]);

  return useMemo(
    () => ({
      showMenu: options =>
        host.open(ownerId, close => (
          <ActionMenu {...options} onClose={close} />
        )),
      showPrompt: options =>
        host.open(ownerId, close => (
          <TextPrompt {...options} onClose={close} />
        )),
      confirm: options =>
        new Promise(resolve =>
          host.open(ownerId, close => (
            <Confirmation
              {...options}
              onClose={isConfirmed => {
                close();
                resolve(isConfirmed);
              }}
            />
          )),
        ),
    }),
    [host, ownerId],
  );
}
