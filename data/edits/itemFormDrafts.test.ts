import type { ValidItemForm } from '@data/schemas/item';
import { buildField, buildItem, indexById } from '@dev/testing/rows';

import { draftItemFormUpdate } from './itemFormDrafts';

const fields = indexById([buildField('grade')]);
const form: ValidItemForm = {
  name: 'Écu',
  description: '',
  containerId: null,
  values: { grade: 'Fine' },
  tags: [],
};

it('drafts the changed value only', () => {
  const item = buildItem('Écu', { values: { grade: 'Poor' } });

  expect(draftItemFormUpdate(item, form, fields)).toMatchObject([
    { changes: { 'values.grade': 'Fine' } },
  ]);
});

it('does not treat trimming as a change', () => {
  const item = buildItem('Écu ', {
    description: '\n',
    values: { grade: ' Fine' },
  });

  expect(draftItemFormUpdate(item, form, fields)).toEqual([]);
});

it('does not clear the value of a field that was deleted meanwhile', () => {
  const item = buildItem('Écu', { values: { grade: 'Fine', deletedField: 3 } });

  expect(draftItemFormUpdate(item, form, fields)).toEqual([]);
});
