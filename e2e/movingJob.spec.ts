import { LABEL_SHEETS } from '@data/labels/sheets';
import { buildLink } from '@data/links';

import { expect, seedCollection, test } from './support';
import { openCollectionTool } from './support/collectionMenu';
import { readLabels } from './support/labelSheet';

function printLabels(device) {
  return device.receiveSharedFile(() =>
    device.page.getByRole('button', { name: 'Print or share' }).click(),
  );
}

function seedBoxes(owner, names) {
  return seedCollection(owner, {
    name: 'Move',
    items: names.map(name => ({ name: `In ${name}`, containerPath: [name] })),
  });
}

function buildBoxLink(move, name) {
  return buildLink({
    type: 'container',
    collectionId: move.id,
    containerId: move.getContainerId(name),
  });
}

test('forty boxes are created and labelled offline, and a scanned label opens its box', async ({
  createUser,
  openDevice,
}) => {
  const ana = await createUser('Ana Silva');
  await seedCollection(ana, { name: 'Move' });
  const device = await openDevice(ana);
  const { page } = device;
  await page.getByRole('button', { name: /^Move/ }).click();
  await page.getByRole('button', { name: 'Add container' }).click();
  await device.setOnline(false);

  await page.getByRole('textbox', { name: 'Name' }).fill('Box');
  await page.getByRole('switch', { name: 'Numbered series' }).click();
  await page.getByRole('textbox', { name: 'To', exact: true }).fill('40');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: 'Labels' }).click();
  const { bytes } = await printLabels(device);
  const links = (await readLabels(bytes, LABEL_SHEETS.letter.small))
    .map(label => label.link)
    .filter(Boolean);
  expect(new Set(links).size).toBe(40);

  await device.launchApp();
  await page.getByRole('button', { name: /^Scan/ }).click();
  await device.scanCode(links[16]);

  await expect(page.getByRole('heading', { name: 'Box 17' })).toBeVisible();
});

for (const [paper, size, locale] of [
  ['a4', 'Small', 'en-GB'],
  ['a4', 'Large', 'en-GB'],
  ['letter', 'Large', 'en-US'],
]) {
  test(`labels in any script print on ${paper}, size ${size}`, async ({
    createUser,
    openDevice,
  }) => {
    const names = [
      'Küche, Töpfe und Pfannen, Weihnachtsschmuck',
      'Посуда и книги',
      'صندوق الكتب الكبير',
      '台所の食器と本の箱',
    ];
    const ana = await createUser('Ana Silva');
    const move = await seedBoxes(ana, names);
    const device = await openDevice(ana, { locale });
    await openCollectionTool(device.page, 'Move', 'Labels');
    await device.page.getByRole('button', { name: /^Size/ }).click();
    await device.page.getByRole('radio', { name: size }).click();

    const { bytes } = await printLabels(device);

    const labels = await readLabels(
      bytes,
      LABEL_SHEETS[paper][size.toLowerCase()],
    );
    expect(labels.slice(0, 4)).toEqual(
      names.map(name => ({ link: buildBoxLink(move, name), hasText: true })),
    );
  });
}

test('printing starts after the used labels of a sheet', async ({
  createUser,
  openDevice,
}) => {
  const ana = await createUser('Ana Silva');
  const move = await seedBoxes(ana, ['Box 1']);
  const device = await openDevice(ana);
  await openCollectionTool(device.page, 'Move', 'Labels');

  await device.page
    .getByRole('button', { name: 'Increase skipped labels' })
    .click();
  const labels = await readLabels(
    (await printLabels(device)).bytes,
    LABEL_SHEETS.letter.small,
  );

  expect(labels.slice(0, 2).map(label => label.link)).toEqual([
    undefined,
    buildBoxLink(move, 'Box 1'),
  ]);
});

test('a label grants no access', async ({ createUser, openDevice }) => {
  const move = await seedBoxes(await createUser('Ana Silva'), ['Box 1']);
  const device = await openDevice(await createUser('Ben Okafor'));
  await device.page.getByText('No collections yet').waitFor();

  await device.openLink(buildBoxLink(move, 'Box 1'));

  await expect(device.page.getByText(/available/)).toBeVisible();
  await expect(device.page.getByText('In Box 1')).toHaveCount(0);
});
