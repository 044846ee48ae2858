import type { EditDraft } from '@data/edits/types';

import type { RejectionDescription } from './describeRejection';
import { describeRejection } from './describeRejection';
import type { Rejection } from './types';

function describeItemEdit(
  draft: Partial<EditDraft>,
  rejection: Rejection = { code: 'forbidden' },
): RejectionDescription {
  return describeRejection(
    {
      id: 'edit',
      timestamp: 1,
      status: 'rejected',
      rejection,
      draft: {
        entityType: 'item',
        entityId: 'item',
        operation: 'update',
        changes: {},
        ...draft,
      },
      labels: {
        collectionName: 'Coins',
        entityName: '5 Francs',
        namesById: { value: 'Value', box: 'Box 1' },
      },
    },
    'de-DE',
  );
}

test('names the item, the action, the collection and the reason', () => {
  expect(describeItemEdit({ operation: 'delete' })).toMatchObject({
    title: '5 Francs',
    subtitle: 'Delete item · Coins',
    reason: "You don't have permission to make this change.",
  });
});

test.each([
  [{ description: 'Worn' }, 'Description', 'Worn'],
  [{ 'values.value': 12.5 }, 'Value', '12,5'],
  [{ 'values.value': null }, 'Value', 'Empty'],
  [{ 'values.unknown': 'Proof' }, 'Deleted field', 'Proof'],
  [{ 'tags.rare': true }, 'Add tag', 'rare'],
  [{ containerId: 'box' }, 'Location', 'Box 1'],
  [{ containerId: null }, 'Location', 'Top level'],
])('shows %j as "%s: %s"', (changes, label, text) => {
  expect(describeItemEdit({ changes }).values).toEqual([{ label, text }]);
});

test('shows the sign of an increment', () => {
  const { values } = describeItemEdit({
    operation: 'increment',
    changes: { 'values.value': 1 },
  });

  expect(values).toEqual([{ label: 'Value', text: '+1' }]);
});

test('names the field of a validation error', () => {
  const fieldErrors = { 'values.value': 'Enter a number.' };

  const { reason } = describeItemEdit(
    {},
    { code: 'validation_failed', fieldErrors },
  );

  expect(reason).toBe('Value: Enter a number.');
});
