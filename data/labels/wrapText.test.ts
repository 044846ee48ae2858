import { wrapText } from './wrapText';

const fits = line => line.length <= 10;

it('breaks at spaces', () => {
  expect(wrapText('Kitchen pots and pans', 3, fits)).toEqual([
    'Kitchen',
    'pots and',
    'pans',
  ]);
});

it('breaks inside a word that is too long', () => {
  expect(wrapText('Weihnachtsschmuck', 2, fits)).toEqual([
    'Weihnachts',
    'schmuck',
  ]);
});

it('ends the last line with an ellipsis when text is left', () => {
  expect(wrapText('Kitchen pots and pans', 2, fits)).toEqual([
    'Kitchen',
    'pots and…',
  ]);
});
