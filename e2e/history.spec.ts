import { draftContainerDelete, draftCountStep } from '@data/edits/drafts';

import {
  addMember,
  expect,
  FREEZER_SEED,
  pushDrafts,
  seedCollection,
  test,
} from './support';
import { openCollectionTool } from './support/collectionMenu';

test('a container that another member deleted comes back from Trash with its items', async ({
  createUser,
  openDevice,
}) => {
  const [ana, ben] = [
    await createUser('Ana Silva'),
    await createUser('Ben Okafor'),
  ];
  const freezer = await seedCollection(ana, FREEZER_SEED);
  await addMember(ana, freezer.id, ben, 'WRITE');
  await pushDrafts(
    ben,
    freezer.id,
    draftContainerDelete(freezer.getContainerId('Kitchen'), 'recursive'),
  );
  const { page } = await openDevice(ana);
  await openCollectionTool(page, 'Freezer', 'Trash');
  await expect(page.getByText('9 items · 2 containers')).toBeVisible();

  await page.getByRole('button', { name: 'Restore Kitchen' }).click();

  await expect(page.getByText('Trash is empty')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: /^Kitchen.*9/ })).toBeVisible();
});

test("Activity shows another member's change as it happens", async ({
  createUser,
  openDevice,
}) => {
  const [ana, ben] = [
    await createUser('Ana Silva'),
    await createUser('Ben Okafor'),
  ];
  const freezer = await seedCollection(ana, FREEZER_SEED);
  await addMember(ana, freezer.id, ben, 'WRITE');
  const { page } = await openDevice(ana);
  await openCollectionTool(page, 'Freezer', 'Activity');
  await expect(page.getByText('You added 14 items')).toBeVisible();

  await pushDrafts(
    ben,
    freezer.id,
    draftCountStep(
      freezer.getItemId('Pumpkin soup'),
      freezer.getFieldId('Portions'),
      -1,
    ),
  );

  await expect(
    page.getByText('Ben Okafor took 1 from “Pumpkin soup”'),
  ).toBeVisible();
  await expect(page.getByText('Portions: 2 → 1')).toBeVisible();
});
