import type { Account } from '../accounts';
import { drawCoinPhoto } from '../photos/coin';
import type { SeededCollection } from '../seedDrafts';
import type { SeedCollection } from '../seedFormat';
import { uploadPhotos } from '../serverActions';
import { createTemplateSeed } from './templateSeed';

const FRANCE = ['Europe', 'France'];
const NINETIES = [...FRANCE, '1990s'];
const GERMANY = ['Europe', 'Germany'];
const SWITZERLAND = ['Europe', 'Switzerland'];
const USA = ['Americas', 'United States'];
const JAPAN = ['Asia', 'Japan'];

type CoinRow = [
  name: string,
  containerPath: string[],
  year: number,
  metal: 'gold' | 'silver' | 'copper',
  grade: string,
  value: number,
];

const COINS: CoinRow[] = [
  ['20 Francs Marianne', FRANCE, 1907, 'gold', 'AU', 412],
  ['5 Francs Semeuse', FRANCE, 1960, 'silver', 'XF', 9.5],
  ['10 Francs Hercule', FRANCE, 1965, 'silver', 'UNC', 24],
  ['10 Centimes Cérès', FRANCE, 1872, 'copper', 'VF', 14],
  ['100 Francs Napoléon III', FRANCE, 1857, 'gold', 'XF', 2340],
  ['100 Francs Charlemagne', NINETIES, 1990, 'silver', 'UNC', 16],
  ['20 Francs Mont Saint-Michel', NINETIES, 1992, 'copper', 'AU', 4.2],
  ['5 Mark', GERMANY, 1951, 'silver', 'VF', 11],
  ['2 Pfennig', GERMANY, 1969, 'copper', 'XF', 0.8],
  ['20 Francs Vreneli', SWITZERLAND, 1935, 'gold', 'UNC', 428],
  ['1 Dollar Morgan', USA, 1921, 'silver', 'AU', 38],
  ['1 Cent Wheat', USA, 1944, 'copper', 'VF', 0.4],
  ['100 Yen Phoenix', JAPAN, 1958, 'silver', 'XF', 5.5],
];

const RARE_VALUE = 400;
const template = createTemplateSeed('coins');

export const COINS_SEED: SeedCollection = {
  ...template,
  description: 'Circulating coins since 1850, mostly French.',
  fields: template.fields?.map(field =>
    field.format?.decimals === 2
      ? { ...field, format: { ...field.format, prefix: '€' } }
      : field,
  ),
  items: COINS.map(([name, containerPath, year, metal, grade, value]) => ({
    name,
    containerPath,
    tags: value >= RARE_VALUE ? [metal, 'rare'] : [metal],
    values: {
      Value: value,
      Year: year,
      Grade: grade,
      'Price paid': Math.round(value * 70) / 100,
    },
  })),
};

/** Adds both sides of the first `coinCount` coins of `COINS_SEED`. */
export async function uploadCoinPhotos(
  author: Account,
  coins: SeededCollection,
  coinCount = COINS.length,
): Promise<void> {
  for (const [name, , year, metal] of COINS.slice(0, coinCount)) {
    await uploadPhotos(author, coins.getItemId(name), [
      drawCoinPhoto({ digits: `${parseInt(name)}`, metal, side: 'obverse' }),
      drawCoinPhoto({ digits: `${year}`, metal, side: 'reverse' }),
    ]);
  }
}
