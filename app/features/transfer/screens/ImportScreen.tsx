import { type ReactNode, useState } from 'react';

import { CollectionGate } from '@app/features/collections/components/CollectionGate';
import type { ScreenProps } from '@app/navigation/types';
import type { CollectionContent } from '@data/model';

import { FileChooser, type SpreadsheetFile } from '../components/FileChooser';
import { ImportEditor } from '../components/ImportEditor';

export function ImportScreen({ route }: ScreenProps<'Import'>): ReactNode {
  const { collectionId } = route.params;
  const [file, setFile] = useState<SpreadsheetFile>();

  function renderStep(destination?: CollectionContent): ReactNode {
    return file ? (
      <ImportEditor
        file={file}
        destination={destination}
        onChangeFile={() => setFile(undefined)}
      />
    ) : (
      <FileChooser
        collectionName={destination?.collection.name}
        onRead={setFile}
      />
    );
  }

  return collectionId === undefined ? (
    renderStep()
  ) : (
    <CollectionGate
      isModal
      title="Import"
      collectionId={collectionId}
      minimumRole="WRITE"
    >
      {renderStep}
    </CollectionGate>
  );
}
