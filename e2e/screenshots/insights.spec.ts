import {
  captureScene,
  COINS_SEED,
  FREEZER_SEED,
  seedCollection,
  test,
} from '../support';

const SCENES = [
  { name: 'summary', seed: COINS_SEED, menuEntry: 'Summary' },
  { name: 'summary-empty', seed: { name: 'Stamps' }, menuEntry: 'Summary' },
  { name: 'due-items', seed: FREEZER_SEED, menuEntry: /^Due/ },
  { name: 'tags', seed: FREEZER_SEED, menuEntry: 'Tags' },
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
