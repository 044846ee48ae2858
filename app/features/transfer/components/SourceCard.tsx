import type { ReactNode } from 'react';

import { Card, type Choice, ChoiceRow } from '@app/components';
import { useServices } from '@app/services';
import { formatQuantity } from '@data/numbers';
import { MAX_LEADING_ROW_COUNT } from '@data/spreadsheet/files/limits';

import type { ImportPlanner } from '../hooks/useImportPlan';
import { describeCells } from '../importSummary';
import type { SpreadsheetFile } from './FileChooser';
import { FileRow } from './FileRow';

const ROW_SAMPLE_LENGTH = 60;

interface SourceCardProps {
  file: SpreadsheetFile;
  planner: ImportPlanner;
  onChangeFile: () => void;
}

/** The file, and the choice of its sheet and header row. */
export function SourceCard({
  file,
  planner,
  onChangeFile,
}: SourceCardProps): ReactNode {
  const { locale } = useServices();
  const headerChoices: Choice<number | null>[] = [
    { value: null, label: 'None', subtitle: 'The file has only items' },
    ...planner.sheet.rows
      .slice(0, MAX_LEADING_ROW_COUNT)
      .map(({ rowNumber, cells }) => ({
        value: rowNumber,
        label: `Row ${rowNumber}`,
        subtitle: describeCells(cells, ROW_SAMPLE_LENGTH),
      })),
  ];

  return (
    <Card>
      <FileRow
        name={file.name}
        icon="file-table-outline"
        tint="green"
        onPress={onChangeFile}
      />
      {file.sheets.length > 1 && (
        <ChoiceRow
          label="Sheet"
          value={planner.sheet}
          choices={file.sheets.map(sheet => ({
            value: sheet,
            label: sheet.name,
            subtitle: formatQuantity(sheet.rows.length, 'row', locale),
          }))}
          onChange={planner.selectSheet}
        />
      )}
      <ChoiceRow
        label="Headings"
        value={planner.headerRowNumber}
        choices={headerChoices}
        onChange={planner.selectHeaderRow}
      />
    </Card>
  );
}
