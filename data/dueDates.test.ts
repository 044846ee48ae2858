import { describeDueState, getDueState, listDueItems } from '@data/dueDates';
import {
  buildContent,
  buildField,
  buildItem,
  indexById,
} from '@dev/testing/rows';

const TODAY = '2027-01-10';
const useBy = buildField('useBy', { type: 'date', isDueDate: true });
const buildDueItem = date => buildItem(date, { values: { useBy: date } });

it.each([
  ['2027-01-07', 'overdue', '3 days overdue'],
  ['2027-01-10', 'dueSoon', 'Due today'],
  ['2027-01-17', 'dueSoon', 'Due in 7 days'],
])('marks %s as %s', (date, status, description) => {
  const state = getDueState(buildDueItem(date), indexById([useBy]), TODAY);
  expect([state.status, describeDueState(state)]).toEqual([
    status,
    description,
  ]);
});

it('lists due items earliest first, without later ones', () => {
  const content = buildContent({
    fields: [useBy],
    items: ['2027-01-12', '2027-01-18', '2026-12-01'].map(buildDueItem),
  });
  expect(listDueItems(content, TODAY).map(({ date }) => date)).toEqual([
    '2026-12-01',
    '2027-01-12',
  ]);
});
