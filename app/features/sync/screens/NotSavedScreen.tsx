import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { getErrorText } from '@app/api/errors';
import {
  ActionRow,
  Banner,
  Card,
  CloseButton,
  EmptyState,
  ListScreen,
  Text,
  useDialogs,
} from '@app/components';
import { FailedPhotoList } from '@app/features/photos/components';
import { useSubmission } from '@app/hooks/useSubmission';
import type { ScreenProps } from '@app/navigation/types';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';
import { useRuntime } from '@app/redux/RuntimeProvider';
import { useServices } from '@app/services';
import { metrics } from '@app/theme';
import { formatQuantity } from '@data/numbers';

import { RejectedEditCard } from '../components/RejectedEditCard';
import { useSyncStatus } from '../hooks';
import { selectRejectedEdits } from '../selectors';
import { rejectedEditsDismissed } from '../state/editQueue';
import { noticesDismissed } from '../state/notices';
import type { RejectedEdit } from '../types';

export function NotSavedScreen({
  navigation,
}: ScreenProps<'NotSaved'>): ReactNode {
  const { locale } = useServices();
  const { queueWriter } = useRuntime();
  const { confirm } = useDialogs();
  const { submit, error } = useSubmission(getErrorText);
  const edits = useAppSelector(selectRejectedEdits);
  const { notSavedCount } = useSyncStatus();
  const dispatch = useAppDispatch();

  // The notice would only lead to this screen.
  useEffect(() => {
    dispatch(noticesDismissed({ action: 'showNotSaved' }));
  }, [dispatch, notSavedCount]);

  async function discardEdits(discarded: RejectedEdit[]): Promise<void> {
    const isConfirmed = await confirm({
      title: `Discard ${formatQuantity(discarded.length, 'change', locale)}?`,
      message: "What you typed isn't saved anywhere else.",
      confirmTitle: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) {
      const ids = new Set(discarded.map(edit => edit.id));
      await submit(() => queueWriter.commit(rejectedEditsDismissed(ids)));
    }
  }

  return (
    <ListScreen
      title="Not saved"
      isModal
      maxWidth={metrics.editorMaxWidth}
      leading={<CloseButton title="Close" onPress={navigation.goBack} />}
      header={
        <>
          {error ? (
            <Banner icon="alert-circle" tone="destructive" message={error} />
          ) : null}
          {notSavedCount === 0 ? (
            <EmptyState
              icon="cloud-check-outline"
              tint="green"
              title="Nothing to review"
              message="If a change can't be saved, it shows up here with what you typed."
            />
          ) : (
            <Text
              variant="caption"
              color="secondaryText"
              style={styles.introduction}
            >
              These changes are only on this device. Copy anything you want to
              keep, then discard them.
            </Text>
          )}
          <FailedPhotoList />
        </>
      }
      list={{
        data: edits,
        keyExtractor: edit => edit.id,
        renderItem: ({ item: edit }) => (
          <RejectedEditCard
            edit={edit}
            onDiscard={() => discardEdits([edit])}
          />
        ),
        ListFooterComponent:
          edits.length > 1 ? (
            <Card>
              <ActionRow
                title="Discard all"
                isDestructive
                onPress={() => discardEdits(edits)}
              />
            </Card>
          ) : null,
      }}
    />
  );
}

const styles = StyleSheet.create({
  introduction: {
    marginHorizontal: metrics.margin * 2,
    marginBottom: metrics.margin,
    lineHeight: 18,
  },
});
