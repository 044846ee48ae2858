import { type ReactNode, useEffect } from 'react';
import { Keyboard } from 'react-native';

import { Dialog } from './Dialog';

export interface ConfirmationOptions {
  title: string;
  message?: string;
  confirmTitle: string;
  cancelTitle?: string;
  isDestructive?: boolean;
}

export function Confirmation({
  confirmTitle,
  isDestructive = false,
  onClose,
  ...dialogProps
}: ConfirmationOptions & {
  onClose: (isConfirmed: boolean) => void;
}): ReactNode {
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Dialog
      {...dialogProps}
      confirmButton={{
        title: confirmTitle,
        variant: isDestructive ? 'destructive' : 'primary',
        onPress: () => onClose(true),
      }}
      onCancel={() => onClose(false)}
    />
  );
}
