import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';

import { applyEdits } from '@data/edits/apply';
import { listFields } from '@data/fields';
import { generateId } from '@data/ids';
import type {
  CollectionContent,
  FieldType,
  FieldValue,
  Item,
} from '@data/model';
import { listItems } from '@data/shards';
import { normalizeTags } from '@data/tags';
import { getPath } from '@data/tree';
import {
  buildContainer,
  buildContent,
  buildField,
  buildItem,
} from '@dev/testing/rows';
import { planFile } from '@dev/testing/spreadsheets';

import type { FileFormat } from '../types';
import { exportItems } from './exportItems';

const FRAGMENTS = [
  ...'a é🪙"\'\n\t,;/\\>=+-@<&01.',
  ' / ',
  '=1+1',
  '="0140"',
  '007',
  '1,234',
  '03/04/2021',
  '_x000A_',
  '\u0007',
];

function createTextArbitrary(maxLength: number): fc.Arbitrary<string> {
  return fc
    .string({ unit: fc.constantFrom(...FRAGMENTS), minLength: 1, maxLength })
    .map(text => text.trim())
    .filter(Boolean);
}

const VALUES: Record<FieldType, fc.Arbitrary<FieldValue>> = {
  string: fc.oneof(createTextArbitrary(6), fc.constantFrom('12', '2021-04-03')),
  number: fc
    .oneof(
      fc.double({ min: -1e15, max: 1e15, noNaN: true }),
      fc.integer(),
      fc.constant(1.234),
    )
    .map(value => value || 0),
  date: fc
    .oneof(
      fc.date({
        min: new Date('0001-01-01'),
        max: new Date('9999-12-31'),
        noInvalidDate: true,
      }),
      fc.date({
        min: new Date('1899-12-25'),
        max: new Date('1900-03-05'),
        noInvalidDate: true,
      }),
    )
    .map(date => date.toISOString().slice(0, 10)),
};

const fieldsArbitrary = fc.uniqueArray(
  fc.record({
    label: fc.oneof(
      createTextArbitrary(3).map(text => text.replace(/\s+/g, ' ')),
      fc.constantFrom(
        'Name',
        'tags',
        'Location',
        'ISBN',
        'Year (text)',
        'Stowbook ID',
      ),
    ),
    type: fc.constantFrom<FieldType>('string', 'number', 'date'),
  }),
  { selector: field => field.label.toLowerCase(), maxLength: 4 },
);

const contentArbitrary = fc
  .tuple(
    fieldsArbitrary,
    fc.array(fc.tuple(createTextArbitrary(5), fc.nat()), { maxLength: 5 }),
  )
  .chain(([fieldInputs, containerInputs]) => {
    const fields = fieldInputs.map((input, order) =>
      buildField(`field-${order}`, { ...input, order }),
    );
    const containers = containerInputs.map(([name, seed], index) => {
      const parentIndex = seed % (index + 1);
      return buildContainer(
        `box-${index}`,
        parentIndex === index ? null : `box-${parentIndex}`,
        { name },
      );
    });
    const item = fc.record({
      name: createTextArbitrary(8),
      description: fc.oneof(fc.constant(''), createTextArbitrary(12)),
      containerId: fc.constantFrom(null, ...containers.map(({ id }) => id)),
      tags: fc
        .array(createTextArbitrary(3), { maxLength: 3 })
        .map(tags => normalizeTags(tags).sort()),
      values: fc.record(
        Object.fromEntries(fields.map(({ id, type }) => [id, VALUES[type]])),
        { requiredKeys: [] },
      ),
    });
    return fc.array(item, { minLength: 1, maxLength: 6 }).map(inputs =>
      buildContent({
        fields,
        containers,
        items: inputs.map(input =>
          buildItem(generateId(), input as Partial<Item>),
        ),
      }),
    );
  });

/** Returns what an export carries, without IDs. */
function describeContent(content: CollectionContent) {
  const fields = listFields(content.fields);
  const items = listItems(content).map(item =>
    JSON.stringify([
      item.name,
      item.description,
      getPath(content.containers, item.containerId).map(({ name }) => name),
      item.tags,
      fields.map(field => item.values[field.id]),
    ]),
  );
  return {
    fields: fields.map(({ label, type }) => ({ label, type })),
    items: items.sort(),
  };
}

function exportAll(content: CollectionContent, format: FileFormat) {
  return exportItems(content, listItems(content), format);
}

describe.each<FileFormat>(['csv', 'xlsx'])('a %s export', format => {
  it('imports as the same collection', async () => {
    await fc.assert(
      fc.asyncProperty(contentArbitrary, async content => {
        const { drafts } = await planFile(await exportAll(content, format));

        const imported = applyEdits(buildContent({}), drafts);
        expect(describeContent(imported)).toEqual(describeContent(content));
      }),
      { seed: 1, numRuns: 150 },
    );
  });

  it('changes nothing when imported into its own collection', async () => {
    await fc.assert(
      fc.asyncProperty(contentArbitrary, async content => {
        const plan = await planFile(await exportAll(content, format), content);

        expect(plan).toMatchObject({ drafts: [], errors: [], questions: [] });
      }),
      { seed: 2, numRuns: 150 },
    );
  });
});

describe('the exported file', () => {
  const content = buildContent({
    containers: [buildContainer('Vinyl'), buildContainer('AC/DC', 'Vinyl')],
    fields: [
      buildField('Price', { type: 'number' }, { prefix: '€', decimals: 2 }),
      buildField('Year', { order: 1 }),
    ],
    items: [
      buildItem('item-1', {
        name: '=1+1',
        containerId: 'AC/DC',
        tags: ['live', 'rare'],
        values: { Price: -1234.5, Year: '1979' },
      }),
    ],
  });

  it('has raw values, paths, IDs and escaped formulas in CSV', async () => {
    const text = Buffer.from(await exportAll(content, 'csv')).toString();

    expect(text.split('\r\n')).toEqual([
      '\ufeffName,Description,Container,Tags,Price,Year (text),Stowbook ID',
      '\'=1+1,,Vinyl / AC\\/DC,"live, rare",-1234.5,1979,item-1',
      '',
    ]);
  });

  it('has no formula cell in XLSX', async () => {
    const parts = unzipSync(await exportAll(content, 'xlsx'));

    const sheetXml = strFromU8(parts['xl/worksheets/sheet1.xml']);
    expect(sheetXml).not.toContain('<f>');
    expect(sheetXml).toContain('>=1+1<');
  });
});
