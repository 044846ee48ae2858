import {
  addMember,
  captureScene,
  COINS_SEED,
  seedCollection,
  test,
} from '../support';
import { chooseMenuAction, getButton } from '../support/browse';
import { getTextbox, openRow } from '../support/catalogue';

test('existing fields', async ({ createUser, openDevice }) => {
  const ana = await createUser('Ana Silva');
  await seedCollection(ana, COINS_SEED);
  const { page } = await openDevice(ana);
  await openRow(page, 'Coins');
  await chooseMenuAction(page, 'Settings');
  await openRow(page, 'Fields');
  await captureScene(page, 'fields');

  await getButton(page, 'Reorder Value').click();
  await captureScene(page, 'fields-move-menu');

  await getButton(page, 'Close').click();
  await openRow(page, 'Value');
  await captureScene(page, 'field-editor-number');

  await getButton(page, 'Delete field').click();
  await captureScene(page, 'field-delete-confirmation');
});

test('a first field', async ({ createUser, openDevice }) => {
  const ana = await createUser('Ana Silva');
  await seedCollection(ana, {
    name: 'Stamps',
    icon: 'postage-stamp',
    color: 'red',
  });
  const { page } = await openDevice(ana);
  await openRow(page, 'Stamps');
  await chooseMenuAction(page, 'Settings');
  await openRow(page, 'Fields');
  await captureScene(page, 'fields-empty');

  await getButton(page, 'Add a field').click();
  await captureScene(page, 'field-editor-text');

  await getTextbox(page, 'Label').fill('Issued');
  await page
    .getByRole('combobox', { name: 'Type' })
    .selectOption({ label: 'Date' });
  await getTextbox(page, 'Date pattern').fill('when');
  await getButton(page, 'Save').click();
  await page.getByRole('alert').scrollIntoViewIfNeeded();
  await captureScene(page, 'field-editor-date-invalid');

  await openRow(page, 'Date style');
  await captureScene(page, 'field-editor-date-styles');
});

test('a long label, and an admin who loses the role', async ({
  createUser,
  openDevice,
}) => {
  const ana = await createUser('Ana Silva');
  const ben = await createUser('Ben Okafor');
  const stamps = await seedCollection(ana, {
    name: 'Stamps',
    fields: [
      {
        label: 'Estimated value at the latest appraisal',
        type: 'number',
        mandatory: true,
        showInList: true,
        showTotal: true,
        membersOnly: true,
        format: { prefix: 'About ', suffix: ' Swiss francs', decimals: 2 },
      },
    ],
  });
  await addMember(ana, stamps.id, ben, 'ADMIN');
  const { page } = await openDevice(ben);
  await openRow(page, 'Stamps');
  await chooseMenuAction(page, 'Settings');
  await openRow(page, 'Fields');
  await captureScene(page, 'fields-long-text');

  await openRow(page, 'Estimated');
  await captureScene(page, 'field-editor-long-text');

  await getButton(page, 'Cancel').click();
  await ana.api.PATCH('/collections/{id}/members/{userId}', {
    params: { path: { id: stamps.id, userId: ben.id } },
    body: { role: 'READ' },
  });
  await page.getByText("You can't change this").waitFor();
  await captureScene(page, 'fields-read-only');
});
