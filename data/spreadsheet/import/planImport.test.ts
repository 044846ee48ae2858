import fc from 'fast-check';

import { applyEdits } from '@data/edits/apply';
import { generateId } from '@data/ids';
import { listItems } from '@data/shards';
import {
  buildContainer,
  buildContent,
  buildField,
  buildItem,
} from '@dev/testing/rows';
import { planFile, previewFile, proposeFile } from '@dev/testing/spreadsheets';

import { SpreadsheetFileError } from '../files/limits';
import { answerQuestion, changeTarget } from './changeTarget';
import { findBlocker } from './findBlocker';
import { planImport } from './planImport';

const EMPTY_CONTENT = buildContent({});

describe('new items', () => {
  it('stay separate when their rows are identical', async () => {
    const { drafts } = await planFile(['Name', 'Sou', 'Sou']);

    expect(listItems(applyEdits(EMPTY_CONTENT, drafts))).toHaveLength(2);
  });

  it('keep a long name in the description', async () => {
    const name = '🪙'.repeat(121);

    const { items } = await planFile(['Name,Notes', `${name},Worn`]);

    expect(items[0]).toMatchObject({
      name: `${'🪙'.repeat(119)}…`,
      description: `${name}\n\nWorn`,
    });
  });

  it('get a warning when a comma may have shifted their cells', async () => {
    const { warnings } = await planFile([
      'Name,Maker,Notes',
      'Rug,Ikea,',
      'Lamp, brass,Jieldé,',
    ]);

    expect(warnings).toMatchObject([
      { rowNumber: 3, reason: expect.stringContaining('extra cell') },
    ]);
  });

  it('go into existing containers, whatever the case', async () => {
    const content = buildContent({ containers: [buildContainer('Garage')] });

    const plan = await planFile(
      ['Name,Location', 'Saw,garage / Shelf', 'Awl,Garage / shelf'],
      content,
    );

    expect(plan.newContainers).toMatchObject([
      { name: 'Shelf', parentId: 'Garage' },
    ]);
  });
});

describe('a row that cannot be imported', () => {
  const content = buildContent({
    fields: [
      buildField('Copies', { type: 'number', isCount: true }),
      buildField('Mint'),
    ],
  });

  it.each([
    [',1,,,', 'Name', 'The name is empty.'],
    ['Sou,many,,,', 'Copies', "“many” isn't a number."],
    ['Sou,-1,,,', 'Copies', "A count can't be less than 0."],
    [
      `Sou,,${'a'.repeat(4001)},,`,
      'Mint',
      'A value can have up to 4000 characters.',
    ],
    [`Sou,,,${'a'.repeat(31)},`, 'Tags', 'A tag can have up to 30 characters.'],
    [
      `Sou,,,,${'a'.repeat(81)}`,
      'Box',
      "A container's name can have up to 80 characters.",
    ],
    ['Sou, worn,1,Paris,old,Tray', null, expect.stringContaining('more cells')],
  ])(
    'is listed with its row, column and reason (%#)',
    async (line, columnLabel, reason) => {
      const plan = await planFile(
        [
          'Name,Copies,Mint,Tags,Box',
          'Écu,1,Paris,old,Tray',
          '',
          line,
          'Louis,2,Lyon,gold,Safe',
        ],
        content,
      );

      expect(plan.errors).toEqual([{ rowNumber: 4, columnLabel, reason }]);
      expect(plan.items.map(item => item.name)).toEqual(['Écu', 'Louis']);
    },
  );

  it('creates no container', async () => {
    const plan = await planFile(['Name,Location', 'Saw,Garage', ',Attic']);

    expect(plan.newContainers.map(container => container.name)).toEqual([
      'Garage',
    ]);
  });
});

describe('a sheet without a header', () => {
  const lines = ['Lamp,2,red', 'Rug,3,blue', 'Vase,1,red'];

  it('has its title lines left out, with the reason', async () => {
    const { items, errors } = await planFile([
      'Garage inventory',
      'Exported:,2024-01-05',
      ...lines,
    ]);

    const reason = 'It looks like a title, not an item.';
    expect(errors).toMatchObject([
      { rowNumber: 1, reason },
      { rowNumber: 2, reason },
    ]);
    expect(items.map(item => item.name)).toEqual(['Lamp', 'Rug', 'Vase']);
  });

  it('keeps a first row with only a name when other rows are like it', async () => {
    const { items } = await planFile(['Saw', ...lines, 'Awl']);

    expect(items[0].name).toBe('Saw');
  });
});

describe('a row with an item ID', () => {
  const id = generateId();
  const content = buildContent({
    fields: [buildField('Mint'), buildField('Grade')],
    items: [
      buildItem(id, {
        name: 'Sou',
        tags: ['old'],
        values: { Mint: 'Paris', Grade: 'Fine' },
      }),
    ],
  });

  it('changes only the cells that differ', async () => {
    const { drafts } = await planFile(
      ['Name,Mint,Stowbook ID', `Sou,Lyon,${id}`],
      content,
    );

    expect(drafts).toEqual([
      {
        entityType: 'item',
        entityId: id,
        operation: 'update',
        changes: { 'values.Mint': 'Lyon' },
      },
    ]);
  });

  it('clears a value whose cell is empty', async () => {
    const { drafts } = await planFile(
      ['Name,Mint,Stowbook ID', `Sou,,${id}`],
      content,
    );

    expect(drafts[0]?.changes).toEqual({ 'values.Mint': null });
  });

  it('gets a new ID in another collection', async () => {
    const { drafts } = await planFile(['Name,Stowbook ID', `Sou,${id}`]);

    expect(drafts).toMatchObject([
      { operation: 'create', entityId: expect.not.stringMatching(id) },
    ]);
  });

  it('is refused when an earlier row has that ID', async () => {
    const { errors } = await planFile(
      ['Name,Stowbook ID', `Sou,${id}`, `Copy,${id}`],
      content,
    );

    expect(errors).toMatchObject([
      { rowNumber: 3, reason: expect.stringContaining('Row 2') },
    ]);
  });
});

describe("the user's choices", () => {
  const lines = ['Name,Bought,Maker', 'Lamp,03/04/2021,Anglepoise'];

  it('must include an answer to each question', async () => {
    const { table, mappings } = await proposeFile(lines);

    const plan = await planImport(table, mappings, EMPTY_CONTENT);

    expect(findBlocker(plan, mappings, EMPTY_CONTENT, 'en')).toContain(
      'Bought',
    );
  });

  it('decide the order of an ambiguous date', async () => {
    const { table, mappings } = await proposeFile(lines);

    const answered = answerQuestion(mappings, table.columns[1], 'monthFirst');
    const { items } = await planImport(table, answered, EMPTY_CONTENT);

    expect(Object.values(items[0].values)).toContain('2021-03-04');
  });

  it('turn the former name column into a field', async () => {
    const { table, mappings } = await proposeFile(lines);

    const [former] = changeTarget(
      mappings,
      table.columns[2],
      { kind: 'name' },
      true,
    );

    expect(former.target).toEqual({ kind: 'newField', type: 'string' });
  });

  it('can join several columns into one path', async () => {
    const { table, mappings } = await proposeFile([
      'Name,Room,Shelf',
      'Saw,Garage,Top',
    ]);

    const changed = changeTarget(
      mappings,
      table.columns[2],
      { kind: 'container' },
      true,
    );
    const { newContainers } = await planImport(table, changed, EMPTY_CONTENT);

    expect(newContainers.map(container => container.name)).toEqual([
      'Garage',
      'Top',
    ]);
  });

  it('get a warning when a date field drops the times', async () => {
    const { table, mappings } = await proposeFile([
      'Name,Added',
      'Saw,2021-04-03 14:30',
    ]);

    const changed = changeTarget(
      mappings,
      table.columns[1],
      { kind: 'newField', type: 'date' },
      true,
    );
    const { fieldColumns } = await planImport(table, changed, EMPTY_CONTENT);

    expect(fieldColumns[0].warning).toContain('times are left out');
  });

  it("cannot pass the collection's limit of fields", async () => {
    const fields = Array.from({ length: 200 }, (_, index) =>
      buildField(`Field ${index}`),
    );
    const content = buildContent({ fields });
    const { table, mappings } = await proposeFile(
      ['Name,Year', 'Sou,1791'],
      content,
    );

    const plan = await planImport(table, mappings, content);

    expect(findBlocker(plan, mappings, content, 'en')).toContain('200 fields');
  });
});

describe('arbitrary input', () => {
  const fragments = [
    ...',;\t"\n\r/\\=\'.-€ 019aé\0\ufeff',
    'Name',
    'Tags',
    'Location',
    'Stowbook ID',
    '03/04/21',
    '1,234',
    '__proto__',
  ];
  const text = fc.string({
    unit: fc.constantFrom(...fragments),
    maxLength: 80,
    size: 'max',
  });

  it.each([
    ['text', text.map(content => Buffer.from(content))],
    ['bytes', fc.uint8Array({ maxLength: 200 })],
    [
      'ZIP content',
      fc
        .uint8Array()
        .map(bytes => Buffer.concat([Buffer.from('PK\x03\x04'), bytes])),
    ],
  ])('of %s gives named items or a refusal', async (_, file) => {
    await fc.assert(
      fc.asyncProperty(file, async bytes => {
        const result = await previewFile(bytes).catch(
          (error: unknown) => error,
        );

        if (result instanceof Error) {
          expect(result).toBeInstanceOf(SpreadsheetFileError);
        } else {
          expect(result).toMatchObject({
            items: expect.not.arrayContaining([
              expect.objectContaining({ name: '' }),
            ]),
          });
        }
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});
