import { readCsv } from '../files/readCsv';
import { findHeaderRowNumber } from './findHeaderRow';

describe('findHeaderRowNumber', () => {
  it.each<[string, string[], number | null]>([
    ['known words', ['Title,Author', 'Dune,Herbert'], 1],
    ['unknown words above numbers', ['Pozycja,Sztuk', 'Lampa,2'], 1],
    ['years as headers', ['Item,Price,2023,2024', 'Tea,3,10,12'], 1],
    [
      'a title and a blank row',
      ['Garage inventory', '', 'Ding,Zahl,Farbe', 'Rad,2,rot'],
      3,
    ],
    [
      'group labels above the header',
      ['Details,,Values,', 'Name,Type,Price,Year', 'Écu,Coin,3,1794'],
      2,
    ],
    ['mostly empty headers', ['Name,,,', 'Écu,a,b,c', 'Sou,d,e,f'], 1],
    ['one named column', ['Name', 'Lamp', 'Rug'], 1],
    ['one unnamed column', ['Lamp', 'Rug'], null],
    ['numbers in the first row', ['Lamp,2,red', 'Rug,3,blue'], null],
    ['a first row whose values recur', ['Lamp,red', 'Rug,red'], null],
    ['data that spells a header', ['Écu,Coin,1794', 'Sou,Coin,1791'], null],
    [
      'data that spells two headers once',
      ['Azul,Game,Shelf,2017', 'Dune,Book,Attic,1965'],
      null,
    ],
  ])('handles %s', async (_, lines, expectedRowNumber) => {
    const sheet = await readCsv(lines.join('\n'));

    expect(findHeaderRowNumber(sheet)).toBe(expectedRowNumber);
  });
});
