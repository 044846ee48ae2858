import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { PDFDocument } from 'pdf-lib';

import type { CollectionContent } from '@data/model';
import { renderScreen, type TestScreen } from '@dev/testing/render';
import { buildContainer, buildContent, buildItem } from '@dev/testing/rows';

const MOVE = buildContent({
  containers: [buildContainer('Box 1')],
  items: Array.from({ length: 31 }, (_, index) =>
    buildItem(`Cup ${index + 1}`),
  ),
});

function openLabels(content: CollectionContent): Promise<TestScreen> {
  return renderScreen(
    'Labels',
    { collectionId: 'collection', containerId: null },
    { collections: [content] },
  );
}

function pressPrint(): void {
  fireEvent.press(screen.getByRole('button', { name: 'Print or share' }));
}

describe('LabelsScreen', () => {
  it('previews the first label of the chosen group', async () => {
    await openLabels(MOVE);

    fireEvent.press(screen.getByRole('radio', { name: /^Items/ }));

    expect(screen.getByLabelText('Label for Cup 1')).toBeOnTheScreen();
  });

  it('shares a PDF with as many pages as the labels fill', async () => {
    const { sharedFiles } = (await openLabels(MOVE)).services.sharing;

    fireEvent.press(screen.getByRole('radio', { name: /^Items/ }));
    pressPrint();
    await waitFor(() => expect(sharedFiles).toHaveLength(1));

    const document = await PDFDocument.load(sharedFiles[0].bytes);
    expect(document.getPageCount()).toBe(2);
  });

  it('keeps the size of a running task when the user chooses another', async () => {
    const getCapturedStyle = () =>
      screen.getAllByText('Книги', { includeHiddenElements: true })[1]?.props
        .style;
    await openLabels(buildContent({ containers: [buildContainer('Книги')] }));
    pressPrint();
    await waitFor(() => expect(getCapturedStyle()).toBeDefined());
    const initialStyle = getCapturedStyle();

    fireEvent.press(screen.getByRole('button', { name: /^Size/ }));
    fireEvent.press(screen.getByRole('radio', { name: /Large/ }));

    expect(getCapturedStyle()).toEqual(initialStyle);
  });

  it('says when the file cannot be written', async () => {
    const { services } = await openLabels(MOVE);

    services.files.failures.failNext('writeBytes');
    pressPrint();

    expect(
      await screen.findByText(/Couldn't create the labels/),
    ).toBeOnTheScreen();
  });

  it('says when there is nothing to label', async () => {
    await openLabels(buildContent({}));

    expect(screen.getByText('Nothing to label')).toBeOnTheScreen();
  });
});
