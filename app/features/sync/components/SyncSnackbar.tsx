import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { getErrorText } from '@app/api/errors';
import { Snackbar } from '@app/components';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';

import { useUndo } from '../hooks';
import { noticesDismissed, noticeShown } from '../state/notices';

/** Shows the notices one at a time, Undo among them. Mount it once, inside the navigator. */
export function SyncSnackbar({
  bottomOffset,
}: {
  bottomOffset?: number;
}): ReactNode {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const notice = useAppSelector(state => state.notices[0]);
  const { undo } = useUndo();
  if (!notice) {
    return null;
  }

  function handleUndo(): void {
    undo().catch((error: unknown) =>
      dispatch(noticeShown({ text: getErrorText(error), action: 'undo' })),
    );
  }

  const actions = {
    undo: { title: 'Undo', onPress: handleUndo },
    showNotSaved: {
      title: 'View',
      onPress: () => navigation.navigate('NotSaved'),
    },
  };
  return (
    <Snackbar
      key={notice.id}
      message={notice.text}
      action={notice.action && actions[notice.action]}
      bottomOffset={bottomOffset}
      onDismiss={() => dispatch(noticesDismissed({ id: notice.id }))}
    />
  );
}
