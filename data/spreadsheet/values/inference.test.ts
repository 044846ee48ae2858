import { previewColumn, previewFile } from '@dev/testing/spreadsheets';

describe('a column stays text', () => {
  it.each([
    ['a leading zero', ['007', '12']],
    ['a range of years', ['1984-1985', '1990']],
    ['a list of numbers', ['4,5,6', '3']],
    ['ISBNs', ['9780141439518', '9780441172719']],
    ['phone numbers', ['+4930123', '+331234']],
    ['codes with an E', ['1E5', '2E3']],
    ['version numbers', ['1.2.10', '2.3.11']],
    ['more digits than a number holds', ['0.12345678901234567891']],
    ['one value that is no number', ['12', '13', 'n/a']],
    ['two currencies', ['€5', '$5']],
    ['a unit on only some values', ['5 kg', '500']],
    ['both decimal marks', ['1.5', '2,5']],
    ['a date that does not exist', ['2023-02-28', '2023-02-29']],
    ['dates in both orders', ['13/01/2021', '01/13/2021']],
    ['a time of day', ['2021-04-03 14:30']],
    ['a month without a day', ['2021-04', '2021-04-03']],
  ])('with %s', async (_, cells) => {
    expect(await previewColumn(cells)).toMatchObject({
      type: 'string',
      values: cells,
    });
  });

  it.each([
    'accession_number',
    'Catalog#',
    'Serial no.',
    'Book Id',
    'ISBN13',
    'objectid',
  ])('under the header %s', async header => {
    const { values } = await previewColumn(['79.20', '81'], header);

    expect(values).toEqual(['79.20', '81']);
  });

  it('when its cells are text formulas', async () => {
    const { values } = await previewColumn(['="0140"', '="140"', '=""']);

    expect(values).toEqual(['0140', '140', undefined]);
  });
});

describe('a number column', () => {
  it.each([
    [['€1.234,50', '€3'], [1234.5, 3], { prefix: '€', decimals: 2 }],
    [['$1,234.50', '-$2.00', '($3.10)'], [1234.5, -2, -3.1], { prefix: '$' }],
    [['1 234,5 €', '0'], [1234.5, 0], { suffix: ' €', decimals: 1 }],
    [["CHF 1'200.00"], [1200], { prefix: 'CHF ' }],
    [['1,23,456.5'], [123456.5], { thousandsSep: true }],
    [['12.5 kg', '3 kg'], [12.5, 3], { suffix: ' kg' }],
    [['15%', '7%'], [15, 7], { suffix: '%' }],
    [['1.2345E+03'], [1234.5], { decimals: 1 }],
    [['6.3E+00', '7E+00'], [6.3, 7], { decimals: 1 }],
    [['１２．５', '٣'], [12.5, 3], { decimals: 1 }],
    [['1.250', '0.750'], [1.25, 0.75], { decimals: 3 }],
  ])('reads %j', async (cells, values, format) => {
    expect(await previewColumn(cells)).toMatchObject({
      type: 'number',
      values,
      format,
    });
  });

  it('shows years without a thousands separator', async () => {
    const { format } = await previewColumn(['1984', '2001', '-250']);

    expect(format.thousandsSep).toBe(false);
  });

  it('is found under a header that counts something', async () => {
    expect((await previewColumn(['279'], 'Number of Pages')).values).toEqual([
      279,
    ]);
  });

  it('asks whether 1,234 is a decimal', async () => {
    const { questions } = await previewColumn(['5', '1,234']);

    expect(questions).toEqual([
      {
        column: 'Value',
        example: '1,234',
        options: ['1234, a whole number', '1.234, a decimal'],
      },
    ]);
  });

  it('takes the decimal mark from the other columns', async () => {
    const { items } = await previewFile([
      'Name;Price;Mintage',
      'Écu;12,50;1.500',
    ]);

    expect(items[0]?.values).toEqual({ Price: 12.5, Mintage: 1500 });
  });
});

describe('a date column', () => {
  it.each([
    '2021-04-23',
    '2021/4/23',
    '23/04/2021',
    '4/23/2021',
    '23.04.2021',
    '23 Apr 2021',
    '23-Apr-2021',
    'Friday, April 23rd, 2021',
    '2021-04-23T00:00:00Z',
    '4/23/2021 12:00:00 AM',
  ])('reads %s', async cell => {
    expect(await previewColumn([cell])).toMatchObject({
      type: 'date',
      values: ['2021-04-23'],
      questions: [],
    });
  });

  it('takes the order from a date that has only one', async () => {
    const { values } = await previewColumn(['03/04/2021', '12/25/2021']);

    expect(values).toEqual(['2021-03-04', '2021-12-25']);
  });

  it('asks when either order is possible, and converts nothing meanwhile', async () => {
    expect(await previewColumn(['01/01/2021', '03/04/2021'])).toMatchObject({
      values: ['01/01/2021', '03/04/2021'],
      questions: [
        { example: '03/04/2021', options: ['3 April 2021', '4 March 2021'] },
      ],
    });
  });

  it('asks for the century of a two-digit year', async () => {
    const { questions } = await previewColumn(['25/12/21']);

    expect(questions[0]?.options).toEqual([
      '25 December 2021',
      '25 December 1921',
    ]);
  });

  it.each(['Purchase date', 'Bought'])(
    'reads Excel day numbers under the header %s',
    async header => {
      expect((await previewColumn(['44309'], header)).values).toEqual([
        '2021-04-23',
      ]);
    },
  );
});
