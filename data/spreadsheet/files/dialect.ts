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

function splitLines(sample: string): string[] {
  return sample.split(/[\r\n]+/, SAMPLE_ROW_COUNT);
}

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
  const hasQuoteErrors = errors.length > 0;
  const records = hasQuoteErrors
    ? splitLines(sample).map(line => line.split(delimiter))
    : data;
  const widths = records.map(cells => cells.length).filter(width => width > 1);
  const uniformRowCounts = widths.map(
    width => widths.filter(otherWidth => otherWidth === width).length,
  );
  const quoteErrorPenalty = hasQuoteErrors ? 0.5 : 0;
  return widths.length + Math.max(0, ...uniformRowCounts) - quoteErrorPenalty;
}

function guessDelimiter(sample: string): string {
  const scores = DELIMITERS.map(delimiter => scoreDelimiter(sample, delimiter));
  const bestScore = Math.max(...scores);
  const lineCount = splitLines(sample).length;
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
