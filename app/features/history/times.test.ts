import { describeDay } from './times';

test.each([
  ['2026-03-02', 'Today'],
  ['2026-03-01', 'Yesterday'],
  ['2026-02-27', 'Friday, 27 February'],
  ['2025-12-31', '31 December 2025'],
])('describes %s as "%s" on 2 March 2026', (date, expected) => {
  expect(describeDay(date, '2026-03-02')).toBe(expected);
});
