import {
  containerSeriesSchema,
  listSeriesNames,
} from '@data/schemas/container';

it('names a series of containers', () => {
  const series = containerSeriesSchema.parse({
    name: 'Box ',
    first: '9',
    last: '11',
  });
  expect(listSeriesNames(series)).toEqual(['Box 9', 'Box 10', 'Box 11']);
});

it.each([
  ['2', '1', "To can't be less than From."],
  ['1', '501', 'You can add up to 500 containers at once.'],
  ['one', '4', 'From must be a whole number, such as 1.'],
])('refuses a series from %s to %s', (first, last, message) => {
  const { error } = containerSeriesSchema.safeParse({
    name: 'Box',
    first,
    last,
  });
  expect(error.issues.map(issue => issue.message)).toEqual([message]);
});
