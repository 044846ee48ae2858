/** A reading is a column's cells as one notation parses them. */
import {
  type Checkpoint,
  everyInChunks,
  forEachInChunks,
} from '@data/checkpoint';
import { formatDate } from '@data/dates';
import type { FieldValue } from '@data/model';

import { formatPlainNumber, getCellText } from '../cells';
import type { Cell } from '../types';
import type { Notation, ParsedValue } from './notations';

export interface NotationQuestion {
  /** A cell that the options read differently. */
  example: string;
  options: { notationId: string; label: string }[];
}

export interface Reading {
  notation: Notation;
  /** The result for each cell, in order. */
  results: (ParsedValue | null)[];
  failureCount: number;
}

/** Returns `null` as soon as more than `maximumFailureCount` cells fail to parse. */
async function readCells(
  cells: readonly Cell[],
  notation: Notation,
  maximumFailureCount: number,
  checkpoint: Checkpoint,
): Promise<Reading | null> {
  const reading: Reading = { notation, results: [], failureCount: 0 };
  const isComplete = await everyInChunks(cells, checkpoint, cell => {
    const result = notation.parseCell(cell);
    reading.results.push(result);
    reading.failureCount += result === null ? 1 : 0;
    return reading.failureCount <= maximumFailureCount;
  });
  return isComplete ? reading : null;
}

function hasSameValues(left: Reading, right: Reading): boolean {
  return left.results.every(
    (result, index) => result?.value === right.results[index]?.value,
  );
}

/** Returns the readings that parse the most `cells`. More than one means that the column is ambiguous. */
export async function findBestReadings(
  cells: readonly Cell[],
  notations: readonly Notation[],
  checkpoint: Checkpoint,
): Promise<Reading[]> {
  let best: Reading[] = [];
  for (const notation of notations) {
    const bestFailureCount = best[0]?.failureCount ?? Infinity;
    const reading = await readCells(
      cells,
      notation,
      bestFailureCount,
      checkpoint,
    );
    if (reading && reading.failureCount < bestFailureCount) {
      best = [reading];
    } else if (reading && !best.some(other => hasSameValues(reading, other))) {
      best.push(reading);
    }
  }
  return best;
}

function describeValue(value: FieldValue | undefined): string {
  if (typeof value === 'number') {
    return Number.isInteger(value)
      ? `${value}, a whole number`
      : `${formatPlainNumber(value)}, a decimal`;
  }
  return value === undefined ? 'Not valid' : formatDate(value, 'd MMMM yyyy');
}

/** Asks which of `readings` is right, using the cell that best tells them apart. */
export async function createNotationQuestion(
  cells: readonly Cell[],
  readings: readonly Reading[],
  checkpoint: Checkpoint,
): Promise<NotationQuestion> {
  let exampleIndex = 0;
  let exampleValueCount = 0;
  await forEachInChunks(cells, checkpoint, (_, index) => {
    const values = new Set(
      readings.map(({ results }) => results[index]?.value),
    );
    if (values.size > exampleValueCount) {
      exampleIndex = index;
      exampleValueCount = values.size;
    }
  });
  return {
    example: getCellText(cells[exampleIndex] ?? ''),
    options: readings.map(({ notation, results }) => ({
      notationId: notation.id,
      label: describeValue(results[exampleIndex]?.value),
    })),
  };
}
