import { strToU8, zipSync } from 'fflate';

import { encodeFile, previewFile } from '@dev/testing/spreadsheets';

import { MAX_FILE_BYTES, MAX_UNZIPPED_BYTES } from './limits';
import { readSheets } from './readSheets';

const LINES = [
  'Name,Price,Bought',
  'Café table,1234.50,2021-04-23',
  'Écu – gold,12.25,1794-10-15',
];
const TEXT = `${LINES.join('\n')}\n`;
const UTF_16 = Buffer.from(TEXT, 'utf16le');

describe('a file as people save it', () => {
  it.each<[string, string[] | Uint8Array]>([
    ['tabs', LINES.map(line => line.replaceAll(',', '\t'))],
    [
      'semicolons and decimal commas',
      LINES.map(line => line.replaceAll(',', ';').replaceAll('.', ',')),
    ],
    ['a sep= line', ['sep=|', ...LINES.map(line => line.replaceAll(',', '|'))]],
    ['a BOM', Buffer.from(`\ufeff${TEXT}`)],
    ['Windows-1252', Buffer.from(TEXT.replace('–', '\x96'), 'latin1')],
    ['UTF-16 with a BOM', Buffer.from(`\ufeff${TEXT}`, 'utf16le')],
    ['UTF-16 without a BOM', UTF_16],
    ['big-endian UTF-16', Buffer.from(UTF_16).swap16()],
    ['CRLF', Buffer.from(TEXT.replaceAll('\n', '\r\n'))],
    ['CR', Buffer.from(TEXT.replaceAll('\n', '\r'))],
    ['no final line break', Buffer.from(TEXT.trim())],
    ['blank rows', LINES.flatMap(line => ['', line, ',,'])],
    ['empty columns', LINES.map(line => `,${line},,`)],
    ['spaces around cells', LINES.map(line => line.replaceAll(',', ' , '))],
    [
      'a title above the header',
      ['My things,,', 'Exported:,2024-01-05,', '', ...LINES],
    ],
    ['the header repeated', [LINES[0], LINES[1], LINES[0], LINES[2]]],
    ['a row of units', [LINES[0], ',(€),', LINES[1], LINES[2]]],
    ['a row of totals', [...LINES, 'Total,1246.75,']],
  ])('gives the clean result with %s', async (_, file) => {
    const { fields, items } = await previewFile(LINES);

    expect(await previewFile(file)).toMatchObject({
      fields,
      items,
      questions: [],
    });
  });

  it('finds an accent far into a Windows-1252 file', async () => {
    const text = `Name\n${'Plain name\n'.repeat(30_000)}Café\n`;

    const [{ rows }] = await readSheets(Buffer.from(text, 'latin1'));

    expect(rows.at(-1)?.cells).toEqual(['Café']);
  });

  it('reads text that starts like an image signature', async () => {
    const [{ rows }] = await readSheets(encodeFile(['BMW,1', 'Fiat,2']));

    expect(rows[0]?.cells).toEqual(['BMW', '1']);
  });
});

/** Returns a ZIP whose directory declares `byteCount` bytes for its one part. */
function buildZipDeclaring(byteCount: number): Uint8Array {
  const zip = Buffer.from(
    zipSync({ 'xl/workbook.xml': strToU8('<a/>') }, { level: 0 }),
  );
  const originalSizeOffset = zip.indexOf('PK\x01\x02') + 24;
  zip.writeUInt32LE(byteCount, originalSizeOffset);
  return zip;
}

describe('a refused file', () => {
  it.each<[string, string, () => string[] | Uint8Array]>([
    ['over 50 MB', 'fileTooLarge', () => new Uint8Array(MAX_FILE_BYTES + 1)],
    [
      'that unzips past the limit',
      'fileTooLarge',
      () => buildZipDeclaring(MAX_UNZIPPED_BYTES + 1),
    ],
    [
      'with 100,001 rows',
      'tooManyRows',
      () => ['Name', ...Array(100_001).fill('a')],
    ],
    ['with 201 columns', 'tooManyColumns', () => [Array(201).fill('a').join()]],
    ['with no bytes', 'empty', () => new Uint8Array()],
    ['with only blank rows', 'empty', () => [',,', ' ']],
    [
      'in the old Excel format',
      'legacyWorkbook',
      () => Buffer.from('d0cf11e0a1b11ae1', 'hex'),
    ],
    [
      'that is another kind of ZIP',
      'unreadableWorkbook',
      () => zipSync({ 'a.txt': strToU8('a') }),
    ],
    [
      'that is an image',
      'notSpreadsheet',
      () => Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex'),
    ],
    ['that is a PDF', 'notSpreadsheet', () => ['%PDF-1.7']],
  ])('%s has the code %s', async (_, code, createFile) => {
    await expect(previewFile(createFile())).rejects.toMatchObject({ code });
  });
});
