import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { FakeDocument } from '@dev/fakes/documents';
import { renderScreen, type TestScreen } from '@dev/testing/render';
import { buildContainer, buildContent, buildItem } from '@dev/testing/rows';
import { previewFile } from '@dev/testing/spreadsheets';

const COINS = buildContent({
  containers: [
    buildContainer('Europe'),
    buildContainer('France', 'Europe'),
    buildContainer('Asia'),
  ],
  items: [buildItem('Sou', { containerId: 'France' }), buildItem('Dime')],
});

function openExport(
  containerId: string | null,
  itemIds?: string[],
): Promise<TestScreen> {
  return renderScreen(
    'Export',
    { collectionId: 'collection', containerId, itemIds },
    { collections: [COINS] },
  );
}

async function shareFile({ services }: TestScreen): Promise<FakeDocument> {
  fireEvent.press(screen.getByRole('button', { name: 'Share or save' }));
  await waitFor(() => expect(services.sharing.sharedFiles).toHaveLength(1));
  return services.sharing.sharedFiles[0];
}

async function readNames({ bytes }: FakeDocument): Promise<string[]> {
  return (await previewFile(bytes)).items.map(item => item.name);
}

describe('ExportScreen', () => {
  it('shares the whole collection as XLSX by default', async () => {
    const file = await shareFile(await openExport(null));

    expect(file.name).toMatch(/^Coins .+\.xlsx$/);
    expect(await readNames(file)).toEqual(['Dime', 'Sou']);
  });

  it('shares CSV when that is chosen', async () => {
    const app = await openExport(null);

    fireEvent.press(screen.getByRole('radio', { name: /CSV/ }));

    expect(await shareFile(app)).toMatchObject({ mimeType: 'text/csv' });
  });

  it("includes a container's descendants and nothing else", async () => {
    expect(
      await readNames(await shareFile(await openExport('Europe'))),
    ).toEqual(['Sou']);
  });

  it('keeps the order of given items', async () => {
    const file = await shareFile(await openExport(null, ['Sou', 'Dime']));

    expect(await readNames(file)).toEqual(['Sou', 'Dime']);
  });

  it('says when there is nothing to export', async () => {
    await openExport('Asia');

    expect(screen.getByText('Nothing to export')).toBeOnTheScreen();
  });

  it('says when the file cannot be written', async () => {
    const { services } = await openExport(null);

    services.files.failures.failNext('writeBytes');
    fireEvent.press(screen.getByRole('button', { name: 'Share or save' }));

    expect(
      await screen.findByText(/Couldn't create the file/),
    ).toBeOnTheScreen();
  });
});
