import fc from 'fast-check';

import { diffPhotos, movePhoto } from '@app/features/photos/draft';
import { comparePhotos } from '@data/edits/apply';
import { buildPhoto } from '@dev/testing/photos';

const FRONT = buildPhoto('front', 0);
const BACK = buildPhoto('back', 1);
const EDGE = buildPhoto('edge', 5);
const NEW = { publicId: 'new', width: 4, height: 3, temporaryUri: 'file:///a' };

test('an unchanged list has no changes, even with tied orders', () => {
  const photos = [buildPhoto('a', 0), buildPhoto('b', 0)];

  expect(diffPhotos(photos, photos)).toEqual({
    added: [],
    moved: [],
    removedIds: [],
  });
});

test('appending a photo moves no other', () => {
  expect(diffPhotos([FRONT, EDGE], [FRONT, EDGE, NEW])).toEqual({
    added: [{ ...NEW, order: 6 }],
    moved: [],
    removedIds: [],
  });
});

test('removing a photo moves no other', () => {
  expect(diffPhotos([FRONT, BACK, EDGE], [BACK, EDGE])).toEqual({
    added: [],
    moved: [],
    removedIds: ['front'],
  });
});

test('movePhoto shifts the photos between the two indexes', () => {
  expect(movePhoto([FRONT, BACK, EDGE], 2, 0)).toEqual([EDGE, FRONT, BACK]);
});

test('the changes always produce the order of the draft', () => {
  const initialPhotos = [FRONT, BACK, buildPhoto('case', 1), EDGE];
  fc.assert(
    fc.property(fc.shuffledSubarray([...initialPhotos, NEW]), draftPhotos => {
      const { added, moved, removedIds } = diffPhotos(
        initialPhotos,
        draftPhotos,
      );
      const savedPhotos = initialPhotos
        .filter(photo => !removedIds.includes(photo.publicId))
        .map(
          photo =>
            moved.find(move => move.publicId === photo.publicId) ?? photo,
        )
        .concat(added)
        .sort(comparePhotos);

      expect(savedPhotos.map(photo => photo.publicId)).toEqual(
        draftPhotos.map(photo => photo.publicId),
      );
    }),
    { seed: 1 },
  );
});
