import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { deleteTemporaryFiles } from '@app/features/photos/temporaryPhotos';
import {
  useCollectionContent,
  useCollectionLoadState,
} from '@app/features/sync/hooks';
import { useRouteDraft } from '@app/navigation/routeDrafts';
import { useRuntime } from '@app/redux/RuntimeProvider';
import { useServices } from '@app/services';
import { hasRole } from '@data/roles';

import type { ItemDraft } from '../itemDraft';
import { type AccessError, rejectItemDraft } from '../rejectItemDraft';
import type { ItemParams } from '../routes';

type EditorParams = ItemParams['ItemEditor'];

export interface DraftHolder {
  getDraft: () => ItemDraft | undefined;
  setDraft: (draft: ItemDraft | undefined) => void;
}

function createDraftHolder(restoredDraft: ItemDraft | undefined): DraftHolder {
  let currentDraft = restoredDraft;
  return {
    getDraft: () => currentDraft,
    setDraft: draft => {
      currentDraft = draft;
    },
  };
}

/** Closes the editor and moves its draft to "Not saved" when the user loses the role or the collection. */
function useRejectOnLostAccess(
  { collectionId, itemId }: EditorParams,
  { getDraft, setDraft }: DraftHolder,
): void {
  const navigation = useNavigation();
  const runtime = useRuntime();
  const services = useServices();
  const content = useCollectionContent(collectionId);
  const { status } = useCollectionLoadState(collectionId);
  const writableContent = useRef(content);

  const rejectDraft = useEffectEvent((code: AccessError) => {
    const draft = getDraft();
    if (draft) {
      setDraft(undefined);
      void rejectItemDraft(runtime, services, {
        collectionId,
        content: writableContent.current,
        draft,
        isNew: itemId === undefined,
        code,
      });
      navigation.goBack();
    }
  });

  useEffect(() => {
    if (status === 'unavailable') {
      rejectDraft('not_found');
    } else if (content && !hasRole(content.collection.role, 'WRITE')) {
      rejectDraft('forbidden');
    } else if (content) {
      writableContent.current = content;
    }
  }, [content, status]);
}

/** Deletes the files of a discarded draft's photos. */
function useDeleteFilesOnClose({ getDraft }: DraftHolder): void {
  const { store } = useRuntime();
  const services = useServices();
  useEffect(() => {
    let isForeground = true;
    const unsubscribe = services.appState.subscribe(nextIsForeground => {
      isForeground = nextIsForeground;
    });
    return () => {
      unsubscribe();
      // An unmount in the background means that Android destroyed the activity.
      const willBeRestored =
        !isForeground || store.getState().session.status === 'expired';
      if (!willBeRestored) {
        deleteTemporaryFiles(services, getDraft()?.photos ?? []);
      }
    };
  }, [getDraft, services, store]);
}

/**
 * Holds the Item Editor's draft outside its form, so that a process death, an
 * expired session or lost access loses none of it.
 */
export function useDraftHolder(params: EditorParams): DraftHolder {
  const [holder] = useState(() => createDraftHolder(params.draft));
  useRouteDraft(holder.getDraft);
  useRejectOnLostAccess(params, holder);
  useDeleteFilesOnClose(holder);
  return holder;
}
