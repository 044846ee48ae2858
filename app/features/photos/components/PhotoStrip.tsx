import { type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import DraggableFlatList, {
  ScaleDecorator,
} from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';

import { Card, useDialogs } from '@app/components';
import { PermissionNotice } from '@app/features/photos/components/PermissionNotice';
import { SourceButtons } from '@app/features/photos/components/SourceButtons';
import {
  PhotoTile,
  PreparingTile,
} from '@app/features/photos/components/StripTiles';
import type { DraftPhoto } from '@app/features/photos/draft';
import type { PhotoDraft } from '@app/features/photos/hooks/usePhotoDraft';
import { usePhotoPicker } from '@app/features/photos/hooks/usePhotoPicker';
import { useServices } from '@app/services';
import { metrics } from '@app/theme';
import { LIMITS } from '@data/limits';

/** Below this horizontal distance, a touch belongs to the editor's own scrolling. */
const DRAG_ACTIVATION_DISTANCE = 10;

function getFooterText(photoCount: number): string | undefined {
  const excessCount = photoCount - LIMITS.photosPerItem;
  // Another member added photos while this device's were waiting to upload.
  if (excessCount > 0) {
    return `An item holds up to ${LIMITS.photosPerItem} photos. Remove ${excessCount} so that the rest can be uploaded.`;
  }
  if (excessCount === 0) {
    return `An item holds up to ${LIMITS.photosPerItem} photos. Hold and drag to reorder.`;
  }
  return photoCount > 1 ? 'Hold and drag to reorder.' : undefined;
}

/** The Item Editor's photo card: add, drag to reorder, and remove. */
export function PhotoStrip({ draft }: { draft: PhotoDraft }): ReactNode {
  const { haptics } = useServices();
  const { showMenu } = useDialogs();
  const picker = usePhotoPicker(draft);
  const { photos } = draft;
  const tileCount = photos.length + draft.preparingCount;
  const shownTileCount = useRef(tileCount);
  const list = useRef<FlatList<DraftPhoto>>(null);

  function showPhotoMenu(publicId: string, index: number): void {
    showMenu({
      title: `Photo ${index + 1} of ${photos.length}`,
      actions: [
        index > 0 && {
          title: 'Use as main photo',
          icon: 'star-outline',
          onPress: () => draft.move(index, 0),
        },
        index > 0 && {
          title: 'Move left',
          icon: 'arrow-left',
          onPress: () => draft.move(index, index - 1),
        },
        index < photos.length - 1 && {
          title: 'Move right',
          icon: 'arrow-right',
          onPress: () => draft.move(index, index + 1),
        },
        {
          title: 'Remove photo',
          icon: 'trash-can-outline',
          isDestructive: true,
          onPress: () => draft.remove(publicId),
        },
      ],
    });
  }

  function revealAddedTiles(): void {
    if (tileCount > shownTileCount.current) {
      list.current?.scrollToEnd();
    }
    shownTileCount.current = tileCount;
  }

  const preparingTiles = (
    <View style={styles.preparingTiles}>
      {Array.from({ length: draft.preparingCount }, (_, index) => (
        <PreparingTile key={index} />
      ))}
    </View>
  );

  return (
    <Card
      title={`Photos · ${photos.length} of ${LIMITS.photosPerItem}`}
      footer={getFooterText(photos.length)}
      error={picker.error}
    >
      <DraggableFlatList
        ref={list}
        horizontal
        onContentSizeChange={revealAddedTiles}
        data={[...photos]}
        keyExtractor={photo => photo.publicId}
        activationDistance={DRAG_ACTIVATION_DISTANCE}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListFooterComponent={preparingTiles}
        onDragBegin={() => haptics.playEffect('impact')}
        onDragEnd={({ from, to }) => draft.move(from, to)}
        renderItem={({ item: photo, drag }) => (
          <ScaleDecorator>
            <PhotoTile
              photo={photo}
              position={photos.indexOf(photo) + 1}
              onPress={() =>
                showPhotoMenu(photo.publicId, photos.indexOf(photo))
              }
              onLongPress={drag}
              onRemove={() => draft.remove(photo.publicId)}
            />
          </ScaleDecorator>
        )}
      />
      {picker.remainingCount > 0 && (
        <SourceButtons
          layout={tileCount === 0 ? 'tiles' : 'buttons'}
          onPick={source => void picker.pickPhotos(source)}
        />
      )}
      {picker.deniedSource && <PermissionNotice source={picker.deniedSource} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { paddingLeft: metrics.margin, paddingRight: metrics.margin / 2 },
  preparingTiles: { flexDirection: 'row' },
});
