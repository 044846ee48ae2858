import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { getErrorText } from '@app/api/errors';
import {
  CardCell,
  CardFooter,
  EmptyState,
  Icon,
  IconButton,
  ListScreen,
  Row,
  useDialogs,
} from '@app/components';
import { useBulkSave } from '@app/features/browse/hooks/useBulkSave';
import { CollectionGate } from '@app/features/collections/components/CollectionGate';
import {
  useGetCollectionContent,
  useSaveEdits,
} from '@app/features/sync/hooks';
import type { ScreenProps, StackNavigation } from '@app/navigation/types';
import { useServices } from '@app/services';
import { draftTagRemoval, draftTagRename } from '@data/edits/bulkDrafts';
import type { CollectionContent, Item } from '@data/model';
import { formatCount, formatQuantity } from '@data/numbers';
import { hasRole } from '@data/roles';
import { tagSchema } from '@data/schemas/item';
import { listTaggedItems, listTags, type TagCount } from '@data/tags';

const TITLE = 'Tags';

export function TagsScreen({ route }: ScreenProps<'Tags'>): ReactNode {
  return (
    <CollectionGate collectionId={route.params.collectionId} title={TITLE}>
      {content => <TagList content={content} />}
    </CollectionGate>
  );
}

function TagList({ content }: { content: CollectionContent }): ReactNode {
  const navigation = useNavigation<StackNavigation>();
  const collectionId = content.collection.id;
  const { locale } = useServices();
  const getContent = useGetCollectionContent();
  const saveEdits = useSaveEdits();
  const [progressPanel, saveBulk] = useBulkSave(collectionId);
  const { showMenu, showPrompt } = useDialogs();
  const tags = listTags(content);
  const canEdit = hasRole(content.collection.role, 'WRITE');

  /** Reads the store, because a pull can arrive while a dialog is open. */
  function listCurrentItems(tag: string): Item[] {
    const currentContent = getContent(collectionId);
    return currentContent ? listTaggedItems(currentContent, tag) : [];
  }

  async function renameTag(tag: string, newTag: string): Promise<void> {
    const isMerge = listCurrentItems(newTag).length > 0;
    const undoMessage = isMerge
      ? `Merged “${tag}” into “${newTag}”`
      : `Renamed “${tag}” to “${newTag}”`;
    await saveEdits(
      collectionId,
      draftTagRename(listCurrentItems(tag), tag, newTag),
      { undoMessage },
    );
  }

  function promptForName(tag: string): void {
    showPrompt({
      title: 'Rename tag',
      message: 'To merge two tags, enter the name of the other one.',
      label: 'Tag',
      initialValue: tag,
      inputProps: { autoCapitalize: 'none' },
      confirmTitle: 'Rename',
      validate: text => tagSchema.safeParse(text).error?.issues[0]?.message,
      onSubmit: text => renameTag(tag, tagSchema.parse(text)),
      describeError: getErrorText,
    });
  }

  function showTagMenu({ tag, itemCount }: TagCount): void {
    showMenu({
      title: tag,
      subtitle: formatQuantity(itemCount, 'item', locale),
      actions: [
        {
          title: 'Rename or merge',
          icon: 'pencil-outline',
          onPress: () => promptForName(tag),
        },
        {
          title: 'Remove from all items',
          icon: 'tag-remove-outline',
          isDestructive: true,
          onPress: () =>
            void saveBulk(
              draftTagRemoval(listCurrentItems(tag), tag),
              `Removed the tag “${tag}”`,
            ),
        },
      ],
    });
  }

  return (
    <>
      <ListScreen
        title={TITLE}
        titleMode="large"
        list={{
          data: tags,
          keyExtractor: ({ tag }) => tag,
          ListEmptyComponent: (
            <EmptyState
              icon="tag-outline"
              title="No tags yet"
              message="Tags that are added to items show up here."
            />
          ),
          ListFooterComponent:
            tags.length > 0 ? (
              <CardFooter>
                {formatQuantity(tags.length, 'tag', locale)}
              </CardFooter>
            ) : null,
          renderItem: ({ item: tagCount, index }) => (
            <CardCell isFirst={index === 0} isLast={index === tags.length - 1}>
              <Row
                leading={<Icon name="tag-outline" />}
                title={tagCount.tag}
                value={formatCount(tagCount.itemCount, locale)}
                chevron={!canEdit}
                accessory={
                  canEdit && (
                    <IconButton
                      icon="dots-horizontal"
                      label={`Options for ${tagCount.tag}`}
                      onPress={() => showTagMenu(tagCount)}
                    />
                  )
                }
                onPress={() =>
                  navigation.push('Search', {
                    collectionId,
                    tags: [tagCount.tag],
                  })
                }
              />
            </CardCell>
          ),
        }}
      />
      {progressPanel}
    </>
  );
}
