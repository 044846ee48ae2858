import { buildContent, buildField } from '@dev/testing/rows';
import { previewFile, proposeFile } from '@dev/testing/spreadsheets';

async function previewFirstItem(lines: string[]) {
  return (await previewFile(lines)).items[0];
}

describe('the name column', () => {
  it.each([
    ['a title after other columns', ['Year,Author,Title', '1965,Herbert,Dune']],
    [
      'a name beside an item number',
      ['Item,Description,Qty', '1,Dune,1', '2,Emma,1'],
    ],
    ['a header in another language', ['Jahr,Titel', '1965,Dune']],
    ['a header that contains "name"', ['Shop,Book name', 'Foyles,Dune']],
    [
      'the most varied text, with no header',
      ['A-1,Novel,Dune', 'A-2,Novel,Emma'],
    ],
  ])('is %s', async (_, lines) => {
    expect((await previewFirstItem(lines))?.name).toBe('Dune');
  });
});

describe('the container column', () => {
  it.each([
    ['Location', 'Garage / Shelf 2', ['Garage', 'Shelf 2']],
    ['Location', 'Garage/Shelf 2', ['Garage', 'Shelf 2']],
    ['Location', 'Garage > AC/DC box', ['Garage', 'AC/DC box']],
    ['Location', 'Shelf 1/2', ['Shelf 1/2']],
    ['Kept', 'Garage / Shelf 2', ['Garage', 'Shelf 2']],
    ['Genre', 'Rock / Pop', []],
    ['Box', 'yes', []],
  ])('reads %s: %s', async (header, cell, containerPath) => {
    const item = await previewFirstItem([`Name,${header}`, `Drill,${cell}`]);

    expect(item?.containerPath).toEqual(containerPath);
  });
});

describe('field labels', () => {
  it('are distinct for repeated and empty headers', async () => {
    const item = await previewFirstItem([
      'Name,Size,Size,',
      'Rug,small,large,wool',
    ]);

    expect(item?.values).toEqual({
      Size: 'small',
      'Size 2': 'large',
      'Column D': 'wool',
    });
  });

  it('are shortened to 40 characters', async () => {
    const { fields } = await previewFile([
      `Name,Year,${'a'.repeat(50)}`,
      'Rug,1,b',
    ]);

    expect(fields[1]?.label).toBe(`${'a'.repeat(39)}…`);
  });
});

describe('an existing collection', () => {
  const content = buildContent({
    fields: [buildField('Notes'), buildField('Use by')],
  });
  const lines = ['Name,notes,use_by,Weight', 'Soup,Spicy,soon,2'];

  it('gets the columns that are named for its fields', async () => {
    const { mappings } = await proposeFile(lines, content);

    expect(mappings.map(mapping => mapping.target)).toEqual([
      { kind: 'name' },
      { kind: 'existingField', fieldId: 'Notes' },
      { kind: 'existingField', fieldId: 'Use by' },
      { kind: 'newField', type: 'number' },
    ]);
  });

  it('gets no new field from a writer', async () => {
    const collection = { ...content.collection, role: 'WRITE' as const };

    const { mappings } = await proposeFile(lines, { ...content, collection });

    expect(mappings[3]?.target).toEqual({ kind: 'skip' });
  });
});

describe("another app's export", () => {
  it('is read from Homebox', async () => {
    const item = await previewFirstItem([
      'HB.import_ref,HB.location,HB.tags,HB.asset_id,HB.name,HB.quantity,HB.description,HB.notes,HB.purchase_price,HB.purchase_time,HB.serial_number,HB.field.Battery size',
      ',Home / Garage,Tools; DIY,000-001,Drill,1,Cordless,Lent once,89.99,2021-10-13,4471,18 V',
    ]);

    expect(item).toEqual({
      name: 'Drill',
      description: 'Cordless',
      containerPath: ['Home', 'Garage'],
      tags: ['diy', 'tools'],
      values: {
        'Asset id': '000-001',
        Quantity: 1,
        Notes: 'Lent once',
        'Purchase price': 89.99,
        'Purchase time': '2021-10-13',
        'Serial number': '4471',
        'Battery size': '18 V',
      },
    });
  });

  it('is read from Inventory', async () => {
    const purchaseTime = new Date(2021, 9, 13).getTime();

    const item = await previewFirstItem([
      'ID,Reference No.,Name,Notes,Purchase Date,Item Type,Container ID',
      `c3,'0042,Drill,Cordless,${purchaseTime},,b2`,
      'b2,,Toolbox,,,container,a1',
      'a1,,Garage,,,container,',
    ]);

    expect(item).toMatchObject({
      name: 'Drill',
      description: 'Cordless',
      containerPath: ['Garage', 'Toolbox'],
      values: { 'Reference No.': '0042', 'Purchase Date': '2021-10-13' },
    });
  });

  it('is read from Goodreads', async () => {
    const item = await previewFirstItem([
      'Book Id,Title,Author,ISBN,ISBN13,My Rating,Year Published,Date Read,Bookshelves,Exclusive Shelf,My Review',
      '77,Emma,Jane Austen,"=""0141439580""","=""""",4,2003,2024/03/02,"classics, owned",read,Witty',
    ]);

    expect(item).toEqual({
      name: 'Emma',
      description: 'Witty',
      containerPath: [],
      tags: ['classics', 'owned'],
      values: {
        'Book Id': '77',
        Author: 'Jane Austen',
        ISBN: '0141439580',
        'My Rating': 4,
        'Year Published': 2003,
        'Date Read': '2024-03-02',
        'Exclusive Shelf': 'read',
      },
    });
  });

  it('is read from Discogs', async () => {
    const item = await previewFirstItem([
      'Catalog#,Artist,Title,Label,Format,Released,release_id,CollectionFolder,Collection Notes',
      '151.10,The Harbour Band,Tide / Ebb,North Records,"7"", Single",1983,1965,Singles,Signed',
    ]);

    expect(item).toMatchObject({
      name: 'Tide / Ebb',
      description: 'Signed',
      containerPath: ['Singles'],
      tags: [],
      values: { 'Catalog#': '151.10', Label: 'North Records', Released: 1983 },
    });
  });

  it('is read from LibraryThing', async () => {
    const item = await previewFirstItem([
      'Book Id\tTitle\tSort Character\tPrimary Author\tDate\tComment\tTags\tCollections\tISBN\tDewey Decimal',
      '9\tEmma\t1\tAusten, Jane\t2003\tGift\tfiction, Regency\tYour library\t[0141439580]\t823.70',
    ]);

    expect(item).toMatchObject({
      name: 'Emma',
      description: 'Gift',
      tags: ['fiction', 'regency'],
      values: {
        'Primary Author': 'Austen, Jane',
        Date: 2003,
        'Dewey Decimal': '823.70',
      },
    });
  });

  it('is read from BoardGameGeek', async () => {
    const item = await previewFirstItem([
      'objectname,objectid,rating,comment,objecttype,originalname,yearpublished,bggrecplayers,invlocation',
      'Azul,230802,8,Quick,thing,Azul,2017,"2,3,4",Hall',
    ]);

    expect(item).toMatchObject({
      name: 'Azul',
      description: 'Quick',
      containerPath: ['Hall'],
      values: {
        objectid: '230802',
        yearpublished: 2017,
        bggrecplayers: '2,3,4',
      },
    });
  });

  const NUMISTA_LINES = [
    'Country,Face value,N# number (with link),Title,Year range,Year,Buying price (EUR),Private comment,Public comment,Storage location',
    'France,5,N#679,5 Francs,1960-1969,1963,12.50,Overpaid,Toned,Album 2',
  ];

  it('is read from Numista', async () => {
    expect(await previewFirstItem(NUMISTA_LINES)).toMatchObject({
      name: '5 Francs',
      description: 'Toned',
      containerPath: ['Album 2'],
      values: {
        'Year range': '1960-1969',
        Year: 1963,
        'Buying price (EUR)': 12.5,
      },
    });
  });

  it('keeps a private column from non-members', async () => {
    const { fields } = await previewFile(NUMISTA_LINES);

    expect(fields.filter(field => field.membersOnly)).toMatchObject([
      { label: 'Private comment' },
    ]);
  });
});
