import { draftItemDelete } from '@data/edits/drafts';

import {
  addMember,
  captureScene,
  COINS_SEED,
  expect,
  FREEZER_SEED,
  pushDrafts,
  seedCollection,
  test,
  uploadCoinPhotos,
} from '../support';
import { getButton } from '../support/browse';
import { getTextbox, openRow } from '../support/catalogue';
import { drawCoinFile, pickPhotos } from '../support/photos';

test('an item with photos', async ({ createUser, openDevice }) => {
  const ana = await createUser('Ana Silva');
  const coins = await seedCollection(ana, COINS_SEED);
  await uploadCoinPhotos(ana, coins, 1);
  const device = await openDevice(ana);
  const { page } = device;
  for (const title of ['Coins', 'Europe', 'France', '20 Francs Marianne']) {
    await openRow(page, title);
  }
  await captureScene(page, 'item-detail');

  await getButton(page, 'More actions').click();
  await captureScene(page, 'item-menu');

  await getButton(page, 'Close').click();
  await getButton(page, 'Edit').click();
  await getTextbox(page, 'Grade').fill('');
  await captureScene(page, 'item-editor-suggestions');
});

test('a freezer item', async ({ createUser, openDevice }) => {
  const ana = await createUser('Ana Silva');
  await seedCollection(ana, {
    ...FREEZER_SEED,
    fields: FREEZER_SEED.fields?.map(field => ({
      ...field,
      mandatory: field.isDueDate,
    })),
  });
  const { page } = await openDevice(ana);
  for (const title of ['Freezer', 'Kitchen', 'Top drawer', 'Pumpkin soup']) {
    await openRow(page, title);
  }
  await captureScene(page, 'item-detail-overdue');

  await getButton(page, 'Back').click();
  await getButton(page, 'Add item').first().click();
  await getTextbox(page, 'Name').fill('Beef stew');
  await getTextbox(page, 'Portions').fill('4');
  await getButton(page, 'Type Frozen on').click();
  await getTextbox(page, 'Frozen on').fill('2027-01-10');
  await getButton(page, 'Save').click();
  await getTextbox(page, 'Add a tag').fill('homemade, be');
  await captureScene(page, 'item-editor-invalid');

  await getButton(page, 'Type Use by').click();
  await getTextbox(page, 'Use by').fill('2027-04-10');
  await getButton(page, 'Save and add another').click();
  await expect(page.getByText('Saved “Beef stew”.')).toBeVisible();
  await captureScene(page, 'item-editor-next-item');
});

test('an editor that loses the role', async ({ createUser, openDevice }) => {
  const ana = await createUser('Ana Silva');
  const ben = await createUser('Ben Okafor');
  const freezer = await seedCollection(ben, FREEZER_SEED);
  await addMember(ben, freezer.id, ana, 'WRITE');
  const device = await openDevice(ana);
  const { page } = device;
  await openRow(page, 'Freezer');
  await getButton(page, 'Add item').first().click();
  await getTextbox(page, 'Name').fill('Beef stew');
  await getTextbox(page, 'Portions').fill('4');
  await pickPhotos(device, 'Camera', [drawCoinFile('20', 'obverse')]);

  await ben.api.PATCH('/collections/{id}/members/{userId}', {
    params: { path: { id: freezer.id, userId: ana.id } },
    body: { role: 'READ' },
  });
  await expect(page.getByText(/your changes weren't saved/)).toBeVisible();
  await captureScene(page, 'item-editor-role-lost');

  await getButton(page, /2 not saved/)
    .last()
    .click();
  await captureScene(page, 'item-editor-not-saved');
});

test("a reader's view of long text, and of a deleted item", async ({
  createUser,
  openDevice,
}) => {
  const ana = await createUser('Ana Silva');
  const ben = await createUser('Ben Okafor');
  const name =
    'Portrait of a Young Woman Seated at a Window, with a View of the Harbour at Honfleur in Early Autumn';
  const prints = await seedCollection(ben, {
    name: 'Prints',
    fields: [
      { label: 'Technique, paper and other materials', type: 'string' },
      {
        label: 'Insured for, including frame and glass',
        type: 'number',
        format: { prefix: '€', decimals: 2 },
      },
      { label: 'Artist', type: 'string', mandatory: true },
    ],
    items: [
      {
        name,
        description:
          'Second state of three, with wide margins. There is light foxing along the lower edge, and an old hinge on the back.',
        containerPath: [
          'Study',
          'Plan chest by the window',
          'Third drawer from the top',
        ],
        tags: ['etching', 'nineteenth century', 'french', 'to be reframed'],
        values: {
          'Technique, paper and other materials':
            'Etching and drypoint on cream laid paper',
          'Insured for, including frame and glass': 125000,
        },
      },
    ],
  });
  await addMember(ben, prints.id, ana, 'READ');
  const { page } = await openDevice(ana);
  for (const title of [
    'Prints',
    'Study',
    'Plan chest',
    'Third drawer',
    'Portrait',
  ]) {
    await openRow(page, title);
  }
  await captureScene(page, 'item-detail-long-text');

  await pushDrafts(ben, prints.id, draftItemDelete(prints.getItemId(name)));
  await expect(page.getByText('This item is gone')).toBeVisible();
  await captureScene(page, 'item-detail-deleted');
});
