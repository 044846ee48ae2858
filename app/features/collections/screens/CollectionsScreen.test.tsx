import { screen } from '@testing-library/react-native';

import { addDays, toCalendarDate } from '@data/dates';
import { withRole } from '@dev/testing/browse';
import { enterText, pressControl } from '@dev/testing/interactions';
import { renderScreen } from '@dev/testing/render';
import { buildContent, buildField, buildItem } from '@dev/testing/rows';
import { createScreenServices } from '@dev/testing/screenServices';

it('lists a new collection as owned and empty', async () => {
  await renderScreen('Collections', undefined);

  await pressControl(/^Coins/);
  await enterText('Name', 'Old coins');
  await pressControl('Save');

  expect(
    await screen.findByRole('button', { name: /Old coins/ }),
  ).toHaveTextContent(/0 items.*OWNER/);
});

it("lists another owner's collection as shared, with the role", async () => {
  const content = buildContent({});
  await renderScreen('Collections', undefined, {
    collections: [withRole(content, 'WRITE')],
  });

  expect(
    screen.getByRole('heading', { name: 'Shared with you' }),
  ).toBeOnTheScreen();
  expect(screen.getByText('WRITE')).toBeOnTheScreen();
});

it('counts overdue and due-soon items', async () => {
  const today = toCalendarDate(Date.now());
  const content = buildContent({
    fields: [buildField('useBy', { type: 'date', isDueDate: true })],
    items: [-3, 2, 4, 60].map(dayCount =>
      buildItem(`item${dayCount}`, {
        values: { useBy: addDays(today, dayCount) },
      }),
    ),
  });
  await renderScreen('Collections', undefined, { collections: [content] });

  expect(screen.getByText('4 items 1 overdue · 2 due soon')).toBeOnTheScreen();
});

it("opens a collection's root", async () => {
  const app = await renderScreen('Collections', undefined, {
    collections: [buildContent({})],
  });

  await pressControl(/^Coins/);

  expect(app.getCurrentRoute()).toMatchObject({
    name: 'Container',
    params: { collectionId: 'collection', containerId: null },
  });
});

it('does not call an account empty before its list has loaded', async () => {
  const services = createScreenServices();
  services.network.setOnline(false);

  await renderScreen('Collections', undefined, { services });

  expect(screen.getByText('No collections on this device')).toBeOnTheScreen();
});
