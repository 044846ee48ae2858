import {
  captureScene,
  COINS_SEED,
  FREEZER_SEED,
  seedCollection,
  test,
} from '../support';
import { openCollectionTool } from '../support/collectionMenu';

const LONG_TEXT_SEED = {
  name: 'Paintings',
  fields: [
    {
      label: 'Insured value at the last appraisal',
      type: 'number' as const,
      showTotal: true,
      format: { prefix: 'CHF ', decimals: 2 },
    },
  ],
  items: [
    {
      name: 'Harbour at dusk',
      containerPath: [
        'Climate-controlled store behind the east gallery, upper racks',
      ],
      tags: ['on loan until the spring show'],
      values: { 'Insured value at the last appraisal': 123_456_789.5 },
    },
    { name: 'Sketch' },
  ],
};

const SCENES = [
  { name: 'summary', seed: COINS_SEED, menuEntry: 'Summary' },
  { name: 'summary-empty', seed: { name: 'Stamps' }, menuEntry: 'Summary' },
  { name: 'due-items', seed: FREEZER_SEED, menuEntry: /^Due/ },
  { name: 'tags', seed: FREEZER_SEED, menuEntry: 'Tags' },
  { name: 'tags-long-text', seed: LONG_TEXT_SEED, menuEntry: 'Tags' },
  { name: 'tags-empty', seed: { name: 'Stamps' }, menuEntry: 'Tags' },
];

for (const { name, seed, menuEntry } of SCENES) {
  test(name, async ({ createUser, openDevice }) => {
    const ana = await createUser('Ana Silva');
    await seedCollection(ana, seed);
    const { page } = await openDevice(ana);
    await page
      .getByRole('button', { name: new RegExp(`^${seed.name}`) })
      .click();
    await page.getByRole('button', { name: 'More' }).click();
    await page.getByRole('button', { name: menuEntry }).last().click();
    await captureScene(page, name);
  });
}

test('summary-long-text', async ({ createUser, openDevice }) => {
  const ana = await createUser('Ana Silva');
  await seedCollection(ana, LONG_TEXT_SEED);
  const { page } = await openDevice(ana);
  await openCollectionTool(page, LONG_TEXT_SEED.name, 'Summary');
  await page.getByRole('checkbox', { name: 'Insured value' }).click();
  await page.getByText('Directly in Paintings').scrollIntoViewIfNeeded();
  await captureScene(page, 'summary-long-text');
});
