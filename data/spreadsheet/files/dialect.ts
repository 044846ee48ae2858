import Papa from 'papaparse';

export interface Dialect {
  delimiter: string;
  /** With `\n`, CRLF is read too, so one file can mix the two. */
  newline: '\n' | '\r';
  /** The index of the first row, after any `sep=` line. */
  startIndex: number;
}

/** In order of preference when scores are equal. */
const DELIMITERS = ['\t', ';', ',', '|'];
const SEPARATOR_LINE = /^"?sep=([\t;,|])"?[\t;,|]*(?:\r\n|\r|\n)/i;
const SAMPLE_LENGTH = 65_536;
const SAMPLE_ROW_COUNT = 50;

/**
 * Counts the rows that `delimiter` splits, and again those of the most common
 * width. Papa Parse's own guess fails on title lines and on decimal commas.
 */
function scoreDelimiter(sample: string, delimiter: string): number {
  const { data, errors } = Papa.parse<string[]>(sample, {
    delimiter,
    preview: SAMPLE_ROW_COUNT,
    skipEmptyLines: true,
  });
  const widths = data.map(cells => cells.length).filter(width => width > 1);
  const uniformRowCounts = widths.map(
    width => widths.filter(otherWidth => otherWidth === width).length,
  );
  const quoteErrorPenalty = errors.length > 0 ? 0.5 : 0;
  return widths.length + Math.max(0, ...uniformRowCounts) - quoteErrorPenalty;
}

function guessDelimiter(sample: string): string {
  const scores = DELIMITERS.map(delimiter => scoreDelimiter(sample, delimiter));
  const bestScore = Math.max(...scores);
  const lineCount = Math.min(sample.split(/[\r\n]+/).length, SAMPLE_ROW_COUNT);
  const splitsManyRows = bestScore > Math.min(2, lineCount / 2);
  return (splitsManyRows && DELIMITERS[scores.indexOf(bestScore)]) || ',';
}

export function detectDialect(text: string): Dialect {
  const [separatorLine = '', declaredDelimiter] =
    SEPARATOR_LINE.exec(text) ?? [];
  const sample = text.slice(separatorLine.length, SAMPLE_LENGTH);
  const { linebreak } = Papa.parse(sample, { delimiter: ',', preview: 1 }).meta;
  return {
    delimiter: declaredDelimiter ?? guessDelimiter(sample),
    newline: linebreak === '\r' ? '\r' : '\n',
    startIndex: separatorLine.length,
  };
}
