import { strToU8, unzipSync, zipSync } from 'fflate';

import { buildWorkbook, previewFile } from '@dev/testing/spreadsheets';

import { readSheets } from './readSheets';

describe('an XLSX file', () => {
  it('yields numbers, calendar dates, times and text', async () => {
    const date = new Date('2021-04-03T00:00:00Z');
    const moment = new Date('2021-04-03T14:30:00Z');
    const bytes = await buildWorkbook({
      Coins: [['007', 1.234, date, moment, true]],
    });

    const [{ rows }] = await readSheets(bytes);

    expect(rows[0]?.cells).toEqual([
      '007',
      1.234,
      '2021-04-03',
      '2021-04-03 14:30',
      'true',
    ]);
  });

  it('offers each sheet that has content', async () => {
    const bytes = await buildWorkbook({
      Blank: [[null]],
      Coins: [['a']],
      Notes: [['b']],
    });

    const sheets = await readSheets(bytes);

    expect(sheets.map(sheet => sheet.name)).toEqual(['Coins', 'Notes']);
  });

  it('is proposed from the sheet after a cover sheet', async () => {
    const bytes = await buildWorkbook({
      Cover: [['My coins'], ['Spring 2026']],
      Coins: [
        ['Name', 'Year'],
        ['Écu', 1794],
      ],
    });

    expect((await previewFile(bytes)).items).toMatchObject([{ name: 'Écu' }]);
  });

  it('asks no question about a number cell', async () => {
    const bytes = await buildWorkbook({
      Coins: [
        ['Name', 'Weight'],
        ['Écu', 1.234],
      ],
    });

    const { items, questions } = await previewFile(bytes);

    expect([items[0]?.values, questions]).toEqual([{ Weight: 1.234 }, []]);
  });

  it('is read with a sheet over 512 KB', async () => {
    const data = Array.from({ length: 10_000 }, (_, index) => [
      index,
      index / 8,
    ]);
    const bytes = await buildWorkbook({ Coins: data });

    const [{ rows }] = await readSheets(bytes);

    expect(
      unzipSync(bytes)['xl/worksheets/sheet1.xml']?.length,
    ).toBeGreaterThan(512 * 1024);
    expect(rows).toHaveLength(10_000);
  });
});

describe('reading an XLSX file', () => {
  const names = Array.from({ length: 2000 }, (_, index) => [
    `Копейка 🪙 ${index}`,
  ]);

  it('keeps the characters that span two chunks', async () => {
    const [{ rows }] = await readSheets(await buildWorkbook({ Coins: names }));

    expect(rows.map(row => row.cells)).toEqual(names);
  });

  it('reports progress during the parse', async () => {
    const fractions: number[] = [];

    await readSheets(await buildWorkbook({ Coins: names }), async fraction => {
      fractions.push(fraction);
    });

    expect(fractions.some(fraction => fraction > 0.4 && fraction < 0.8)).toBe(
      true,
    );
  });

  it.each([
    ['tooManyRows', '<row r="100021"><c r="A100021"><v>1</v></c></row>'],
    ['tooManyColumns', '<row r="1"><c r="GS1"><v>1</v></c></row>'],
  ])('stops with %s before the rest of the sheet', async (code, rowXml) => {
    const parts = unzipSync(await buildWorkbook({ Coins: [['Écu']] }));
    const malformedRest = '</unopened>';
    parts['xl/worksheets/sheet1.xml'] = strToU8(
      `<worksheet><sheetData>${rowXml}${malformedRest}`,
    );

    await expect(readSheets(zipSync(parts))).rejects.toMatchObject({ code });
  });
});

describe('a number with a display format', () => {
  async function previewNumber(value: number, format: string) {
    const { fields, items } = await previewFile(
      await buildWorkbook({
        Coins: [
          ['Name', 'Value'],
          ['Écu', { value, format, type: Number }],
        ],
      }),
    );
    return { ...fields[0].format, value: items[0].values.Value };
  }

  it.each([
    [0.15, '0%', { value: 15, suffix: '%', decimals: 0 }],
    [0.07, '0.0 %', { value: 7, suffix: ' %', decimals: 1 }],
    [15, '0"%"', { value: 15, suffix: '%' }],
    [12.5, '0.00', { value: 12.5, decimals: 2 }],
    [
      -3.1,
      '"$"#,##0.00_);[Red]\\("$"#,##0.00\\)',
      { value: -3.1, prefix: '$' },
    ],
    [
      1234.5,
      '#,##0.00\\ [$€-407]',
      { value: 1234.5, suffix: ' €', decimals: 2 },
    ],
    [5, '_-[$£-809]* #,##0.00_-', { value: 5, prefix: '£' }],
    [2.5, '0.0" kg"', { value: 2.5, suffix: ' kg' }],
    [1234, '00000', { value: '01234' }],
  ])(
    'reads %d in %s as the sheet shows it',
    async (value, format, expected) => {
      expect(await previewNumber(value, format)).toMatchObject(expected);
    },
  );

  it('is not rounded to the decimals that it shows', async () => {
    expect(await previewNumber(0.12345, '0%')).toMatchObject({
      value: 12.345,
      decimals: 0,
    });
  });

  it.each(['0.0" boxes"', '# ?/?', '0.00E+00', '#,##0,"k"'])(
    'keeps its stored value in %s',
    async format => {
      expect(await previewNumber(1500.5, format)).toMatchObject({
        value: 1500.5,
        suffix: '',
      });
    },
  );
});
