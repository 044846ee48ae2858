import { createItemSchema } from '@data/schemas/item';
import { buildField, indexById } from '@dev/testing/rows';

function parseForm(form, fields = []) {
  const blankForm = {
    name: 'Coin',
    description: '',
    containerId: null,
    values: {},
    tags: [],
  };
  return createItemSchema(indexById(fields), 'en-US').safeParse({
    ...blankForm,
    ...form,
  });
}

function listErrors(result) {
  return result.error.issues.map(issue => [
    issue.path.join('.'),
    issue.message,
  ]);
}

it('accepts 0 in a mandatory number field', () => {
  const result = parseForm({ values: { Value: '0' } }, [
    buildField('Value', { type: 'number', mandatory: true }),
  ]);
  expect(result.data.values).toEqual({ Value: 0 });
});

it('omits a blank optional value', () => {
  expect(
    parseForm({ values: { Year: ' ' } }, [buildField('Year', { type: 'date' })])
      .data.values,
  ).toStrictEqual({});
});

it('reports a blank name and a blank mandatory text together', () => {
  const result = parseForm({ name: '  ', values: { Grade: '  ' } }, [
    buildField('Grade', { mandatory: true }),
  ]);
  expect(listErrors(result)).toEqual([
    ['name', 'Name is required.'],
    ['values.Grade', 'Grade is required.'],
  ]);
});

it('requires a mandatory field that the form has no input for yet', () => {
  expect(
    listErrors(parseForm({}, [buildField('Grade', { mandatory: true })])),
  ).toEqual([['values.Grade', 'Grade is required.']]);
});

it.each([
  [
    { type: 'number' },
    '1,2,3',
    'Field must be a number of up to 15 digits, such as 12.5.',
  ],
  [{ type: 'number', isCount: true }, '-1', "Field can't be less than 0."],
  [
    { type: 'date' },
    '2023-02-29',
    'Field must be a real date, such as 2024-03-01.',
  ],
])(
  'names the field of type %j for the text %s',
  (properties, text, message) => {
    const result = parseForm({ values: { Field: text } }, [
      buildField('Field', properties),
    ]);
    expect(listErrors(result)).toEqual([['values.Field', message]]);
  },
);

it('stores tags trimmed, in lower case and once', () => {
  expect(parseForm({ tags: [' Rare', 'rare ', ''] }).data.tags).toEqual([
    'rare',
  ]);
});

it('refuses a 21st tag', () => {
  const tags = Array.from({ length: 21 }, (_, index) => `tag ${index}`);
  expect(listErrors(parseForm({ tags }))).toEqual([
    ['tags', 'An item can have up to 20 tags.'],
  ]);
});
