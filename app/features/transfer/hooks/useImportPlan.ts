import { useCallback, useState } from 'react';

import { type Checkpoint, scaleCheckpoint } from '@data/checkpoint';
import type { CollectionContent } from '@data/model';
import { buildTable } from '@data/spreadsheet/import/buildTable';
import { findHeaderRowNumber } from '@data/spreadsheet/import/findHeaderRow';
import {
  type ImportPlan,
  planImport,
} from '@data/spreadsheet/import/planImport';
import { proposeMapping } from '@data/spreadsheet/import/proposeMapping';
import { proposeSheet } from '@data/spreadsheet/import/proposeSheet';
import type { ColumnMapping, Table } from '@data/spreadsheet/import/types';
import type { Sheet } from '@data/spreadsheet/types';

import { useComputation } from './useComputation';

/** The share of the first analysis that building the table takes. */
const TABLE_SHARE = 0.4;

interface Choices {
  sheet: Sheet;
  headerRowNumber: number | null;
  /** The user's mapping, and the table that it is for. Absent while the proposal stands. */
  edited?: { table: Table; mappings: ColumnMapping[] };
}

export interface ImportAnalysis {
  table: Table;
  mappings: ColumnMapping[];
  plan: ImportPlan;
}

export interface ImportPlanner extends Omit<Choices, 'edited'> {
  /** Absent until the chosen sheet is analysed. Its `plan` is outdated while `isPlanning`. */
  analysis: ImportAnalysis | undefined;
  isPlanning: boolean;
  progress: number;
  error: unknown;
  isEdited: boolean;
  selectSheet: (sheet: Sheet) => void;
  selectHeaderRow: (rowNumber: number | null) => void;
  setMappings: (table: Table, mappings: ColumnMapping[]) => void;
}

function proposeChoices(sheet: Sheet): Choices {
  return { sheet, headerRowNumber: findHeaderRowNumber(sheet) };
}

async function analyzeSheet(
  { sheet, headerRowNumber, edited }: Choices,
  content: CollectionContent,
  checkpoint: Checkpoint,
): Promise<ImportAnalysis> {
  const table =
    edited?.table ??
    (await buildTable(
      sheet,
      headerRowNumber,
      scaleCheckpoint(checkpoint, 0, TABLE_SHARE),
    ));
  const mappings = edited?.mappings ?? proposeMapping(table, content);
  const plan = await planImport(
    table,
    mappings,
    content,
    scaleCheckpoint(checkpoint, TABLE_SHARE, 1),
  );
  return { table, mappings, plan };
}

/** Holds the user's choices for one file, and replans the import after each. */
export function useImportPlan(
  sheets: readonly [Sheet, ...Sheet[]],
  content: CollectionContent,
): ImportPlanner {
  const [choices, setChoices] = useState(() =>
    proposeChoices(proposeSheet(sheets)),
  );
  const { result, isRunning, progress, error } = useComputation(
    useCallback(
      (checkpoint: Checkpoint) => analyzeSheet(choices, content, checkpoint),
      [choices, content],
    ),
  );
  const setMappings = useCallback<ImportPlanner['setMappings']>(
    (table, mappings) =>
      setChoices(current => ({ ...current, edited: { table, mappings } })),
    [],
  );

  const { sheet, headerRowNumber, edited } = choices;
  const isForOtherTable = isRunning && !edited;
  return {
    sheet,
    headerRowNumber,
    analysis: result && !isForOtherTable ? { ...result, ...edited } : undefined,
    isPlanning: isRunning,
    progress,
    error,
    isEdited: edited !== undefined,
    selectSheet: nextSheet => setChoices(proposeChoices(nextSheet)),
    selectHeaderRow: rowNumber =>
      setChoices({ sheet, headerRowNumber: rowNumber }),
    setMappings,
  };
}
