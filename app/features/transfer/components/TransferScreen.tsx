import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Banner, CloseButton, Screen } from '@app/components';
import { metrics } from '@app/theme';

interface TransferScreenProps {
  title: string;
  /** Stays above the content. */
  error?: string;
  /** Stays below the content. */
  footer?: ReactNode;
  /** Hides the Close button during a step that cannot be interrupted. */
  isLocked?: boolean;
  children: ReactNode;
}

/** The modal frame of the import, export, backup and restore screens. */
export function TransferScreen({
  title,
  error,
  footer,
  isLocked = false,
  children,
}: TransferScreenProps): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen
      isModal
      title={title}
      maxWidth={metrics.editorMaxWidth}
      leading={
        isLocked ? null : (
          <CloseButton title="Close" onPress={() => navigation.goBack()} />
        )
      }
      pinnedHeader={
        error !== undefined && (
          <Banner icon="alert-circle" tone="destructive" message={error} />
        )
      }
      footer={footer}
    >
      {children}
    </Screen>
  );
}
