import { createRangeSchema, type RangeForm } from '@data/schemas/filter';
import { buildField } from '@dev/testing/rows';

const schema = createRangeSchema(
  buildField('Value', { type: 'number', mandatory: true }),
  'de-DE',
);

function listErrors(form: RangeForm): string[] {
  return schema.safeParse(form).error?.issues.map(issue => issue.message) ?? [];
}

test('a blank bound is open, also for a mandatory field', () => {
  expect(schema.parse({ minimum: '12,50', maximum: '' })).toEqual({
    minimum: 12.5,
  });
});

test('two blank bounds are refused', () => {
  expect(listErrors({ minimum: ' ', maximum: '' })).toEqual([
    'Fill in From, To or both.',
  ]);
});

test('bounds are compared as numbers', () => {
  expect(listErrors({ minimum: '10', maximum: '9' })).toEqual([
    "To can't be less than From.",
  ]);
});

test('an unreadable bound gives one error that names it', () => {
  expect(listErrors({ minimum: '1,2,3', maximum: '5' })).toEqual([
    expect.stringMatching(/^From must be a number/),
  ]);
});
