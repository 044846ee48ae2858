import { getDefaultPaper, getLabelFrame, LABEL_SHEETS } from './sheets';

it('puts the last label of a Letter sheet half an inch above the bottom', () => {
  expect(getLabelFrame(LABEL_SHEETS.letter.small, 29)).toEqual({
    left: 409.5,
    top: 684,
    width: 189,
    height: 72,
  });
});

it.each([
  ['en-US', 'letter'],
  ['fr-CA', 'letter'],
  ['en-GB', 'a4'],
  ['de', 'a4'],
])('chooses the paper of %s', (locale, expected) => {
  expect(getDefaultPaper(locale)).toBe(expected);
});
