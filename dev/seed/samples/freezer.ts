import { addDays, format } from 'date-fns';

import type { SeedCollection } from '../seedFormat';
import { createTemplateSeed } from './templateSeed';

const TOP_DRAWER = ['Kitchen', 'Top drawer'];
const BOTTOM_DRAWER = ['Kitchen', 'Bottom drawer'];
const CHEST = ['Garage chest'];

type FoodRow = [
  name: string,
  containerPath: string[],
  portions: number,
  daysFrozen: number,
  daysLeft: number,
  tags: string[],
];

const FOODS: FoodRow[] = [
  ['Bolognese sauce', TOP_DRAWER, 4, 21, 70, ['homemade', 'beef']],
  ['Chicken stock', TOP_DRAWER, 6, 85, 5, ['homemade']],
  ['Pumpkin soup', TOP_DRAWER, 2, 94, -3, ['homemade', 'vegetarian']],
  ['Pesto cubes', TOP_DRAWER, 12, 40, 140, ['homemade', 'vegetarian']],
  ['Sourdough loaf', TOP_DRAWER, 1, 9, 80, ['bakery']],
  ['Blueberries', BOTTOM_DRAWER, 3, 150, 210, ['berries']],
  ['Raspberries', BOTTOM_DRAWER, 2, 160, 200, ['berries']],
  ['Garden peas', BOTTOM_DRAWER, 5, 30, 300, ['vegetarian']],
  ['Vanilla ice cream', BOTTOM_DRAWER, 1, 12, 45, []],
  ['Salmon fillets', CHEST, 4, 58, 2, ['fish']],
  ['Minced beef', CHEST, 3, 35, 85, ['beef']],
  ['Lamb shoulder', CHEST, 1, 60, 120, []],
  ['Vegetable lasagne', CHEST, 6, 14, 76, ['homemade', 'vegetarian']],
  ['Apple crumble', CHEST, 2, 70, 20, ['homemade']],
];

function formatDayFromToday(dayCount: number): string {
  return format(addDays(new Date(), dayCount), 'yyyy-MM-dd');
}

/** One item is overdue and two are due soon, whatever today's date is. */
export const FREEZER_SEED: SeedCollection = {
  ...createTemplateSeed('freezer'),
  description: 'The kitchen drawers and the chest in the garage.',
  items: FOODS.map(
    ([name, containerPath, portions, daysFrozen, daysLeft, tags]) => ({
      name,
      containerPath,
      tags,
      values: {
        Portions: portions,
        'Frozen on': formatDayFromToday(-daysFrozen),
        'Use by': formatDayFromToday(daysLeft),
      },
    }),
  ),
};
