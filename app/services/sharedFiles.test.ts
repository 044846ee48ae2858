import { buildFileName } from './sharedFiles';

const TIME = new Date(2027, 0, 10, 12).getTime();

describe('buildFileName', () => {
  it.each([
    ['Монеты', 'Монеты 2027-01-10.csv'],
    ['AC/DC: "live"?', 'AC DC live 2027-01-10.csv'],
    ['../..', 'Stowbook 2027-01-10.csv'],
    ['🪙'.repeat(80), `${'🪙'.repeat(50)} 2027-01-10.csv`],
  ])('makes a valid name of %s', (title, expectedName) => {
    expect(buildFileName(title, 'csv', TIME)).toBe(expectedName);
  });
});
