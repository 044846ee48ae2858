import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { metrics } from '@app/theme';

import { Banner } from '../Banner';
import { CloseButton } from '../Bar';
import { Screen } from '../Screen';

interface TaskScreenProps {
  title: string;
  /** Stays above the content. */
  error?: string;
  /** Stays below the content. */
  footer?: ReactNode;
  /** Hides the Close button during a step that cannot be interrupted. */
  isLocked?: boolean;
  children: ReactNode;
}

/** The modal frame of a screen that runs one long task, such as an export. */
export function TaskScreen({
  title,
  error,
  footer,
  isLocked = false,
  children,
}: TaskScreenProps): ReactNode {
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
