import fc from 'fast-check';
import Papa from 'papaparse';

import { readCsv } from './readCsv';

async function readCells(text: string): Promise<unknown[][]> {
  return (await readCsv(text)).rows.map(row => row.cells);
}

describe('readCsv', () => {
  it('keeps delimiters, quotes and line breaks inside quoted cells', async () => {
    expect(await readCells('a,b\r\n"1,2","say ""hi""\r\nagain"\r\n')).toEqual([
      ['a', 'b'],
      ['1,2', 'say "hi"\r\nagain'],
    ]);
  });

  it('reads a file that mixes CRLF and LF', async () => {
    expect(await readCells('a,b\r\n1,"2"\r\n3,4\n5,6\r\n')).toEqual([
      ['a', 'b'],
      ['1', '2'],
      ['3', '4'],
      ['5', '6'],
    ]);
  });

  it('numbers rows as a spreadsheet does, counting blank ones', async () => {
    const { rows } = await readCsv('a,b\n\n"1\n2",3\n,\n4,5\n');

    expect(rows.map(row => row.rowNumber)).toEqual([1, 3, 5]);
  });

  it('prefers semicolons to the commas inside numbers', async () => {
    expect(await readCells('Lamp;1,5\nRug;2,5\n')).toEqual([
      ['Lamp', '1,5'],
      ['Rug', '2,5'],
    ]);
  });

  it('prefers commas to the semicolons inside tags', async () => {
    const { delimiter } = await readCsv('Name,Tags\nLamp,a;b;c\nRug,d;e;f\n');

    expect(delimiter).toBe(',');
  });

  it('keeps a stray quote as text when the row has the usual width', async () => {
    const cells = await readCells(
      'Title\tYear\n"Heroes" live\t1978\nLow\t1977\n',
    );

    expect(cells.slice(1)).toEqual([
      ['"Heroes" live', '1978'],
      ['Low', '1977'],
    ]);
  });

  it('confines an unclosed quote to its own row', async () => {
    const { rows } = await readCsv('a,b\n"1,2,3\n4,5\n6,7\n');

    expect(rows.map(row => row.fault)).toEqual([
      undefined,
      'malformedQuotes',
      undefined,
      undefined,
    ]);
  });

  it('keeps the start of a row that the file cuts short', async () => {
    const { rows } = await readCsv('a,b,c\n1,"two, thr');

    expect(rows[1]).toMatchObject({
      cells: ['1', 'two, thr'],
      fault: 'truncated',
    });
  });

  it('reads a cell that is longer than a chunk', async () => {
    const longText = 'line\n'.repeat(20_000);

    expect(await readCells(`a,b\n1,"${longText}"\n2,3\n`)).toEqual([
      ['a', 'b'],
      ['1', longText],
      ['2', '3'],
    ]);
  });

  it('stops when the checkpoint rejects', async () => {
    const checkpoint = async (fraction: number) => {
      if (fraction > 0) {
        throw new Error('cancelled');
      }
    };

    await expect(readCsv('a,b\n'.repeat(10_000), checkpoint)).rejects.toThrow(
      'cancelled',
    );
  });

  it('reads any well-formed file unchanged, wherever the chunks end', async () => {
    const cell = fc
      .string({ unit: fc.constantFrom('a', ' ', ',', '"', '\n', '\r\n', 'é') })
      .map(text => `x${text}`);
    const records = fc.array(fc.tuple(cell, cell), { minLength: 1 });

    await fc.assert(
      fc.asyncProperty(
        records,
        fc.constantFrom('\n', '\r\n'),
        async (rows, newline) => {
          const manyRows = [['a', 'b'], ...Array(400).fill(rows).flat()];

          expect(await readCells(Papa.unparse(manyRows, { newline }))).toEqual(
            manyRows,
          );
        },
      ),
      { seed: 1, numRuns: 25 },
    );
  });
});
