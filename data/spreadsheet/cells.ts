import Big from 'big.js';

import type { Cell, LiteralText } from './types';

/** Excel stores a date as the number of days since this one. */
export const EXCEL_EPOCH = '1899-12-30';

/** A formula's first character, after any apostrophes that escape it. */
const FORMULA_START = /^'*[=+\-@\t\r]/;
const TEXT_FORMULA = /^="((?:[^"]|"")*)"$/;

/** Formats `value` without an exponent or grouping. */
export function formatPlainNumber(value: number): string {
  const text = String(value);
  return text.includes('e') ? new Big(text).toFixed() : text;
}

export function isLiteralText(cell: Cell): cell is LiteralText {
  return typeof cell === 'object' && 'literal' in cell;
}

export function getCellText(cell: Cell): string {
  if (typeof cell === 'string') {
    return cell;
  }
  if (typeof cell === 'number') {
    return formatPlainNumber(cell);
  }
  return isLiteralText(cell) ? cell.literal : cell.numberText;
}

export function isBlankCell(cell: Cell): boolean {
  return typeof cell !== 'number' && getCellText(cell).trim() === '';
}

export function countFilledCells(cells: readonly Cell[]): number {
  return cells.filter(cell => !isBlankCell(cell)).length;
}

/** Prefixes an apostrophe to `text` if a spreadsheet would run it as a formula. */
export function escapeFormula(text: string): string {
  return FORMULA_START.test(text) ? `'${text}` : text;
}

/** The inverse of `escapeFormula`. It also unwraps `="text"`. */
export function unescapeFormula(text: string): Cell {
  if (text[0] === "'" && FORMULA_START.test(text)) {
    return { literal: text.slice(1) };
  }
  const quotedText = text[0] === '=' ? TEXT_FORMULA.exec(text)?.[1] : undefined;
  return quotedText === undefined
    ? text
    : { literal: quotedText.replace(/""/g, '"') };
}

/** Returns a column's spreadsheet name: A, B, …, Z, AA, AB, … */
export function getColumnLetters(columnIndex: number): string {
  const lastLetter = String.fromCharCode(65 + (columnIndex % 26));
  return columnIndex < 26
    ? lastLetter
    : getColumnLetters(Math.floor(columnIndex / 26) - 1) + lastLetter;
}

/** Trims `text` and converts its line breaks to `\n`. */
export function normalizeCellText(text: string): string {
  const trimmed = text.trim();
  return trimmed.includes('\r') ? trimmed.replace(/\r\n?/g, '\n') : trimmed;
}
