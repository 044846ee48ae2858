const SURROGATE_PAIR = /[\ud800-\udbff][\udc00-\udfff]/g;
// eslint-disable-next-line no-control-regex -- PostgreSQL cannot store NUL.
const NUL_OR_SURROGATE = /[\u0000\ud800-\udfff]/;
const NON_ASCII = /[\u0080-\uffff]/;
const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
const DIGIT_RUN = /\d+/g;

/** Letters that Unicode does not decompose, with the spelling that people type for them. */
const LETTER_SPELLINGS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
  '’': "'",
};
const SPELLED_LETTERS = new RegExp(
  `[${Object.keys(LETTER_SPELLINGS).join('')}]`,
  'g',
);

export function countCodePoints(text: string): number {
  return text.length - (text.match(SURROGATE_PAIR)?.length ?? 0);
}

/** Whether `text` has no NUL and no lone surrogate, both of which the server rejects. */
export function isStorableText(text: string): boolean {
  return !NUL_OR_SURROGATE.test(text.replace(SURROGATE_PAIR, ''));
}

/** Removes case and accents, for matching and sorting. */
export function foldText(text: string): string {
  const lowerCase = text.toLowerCase();
  if (!NON_ASCII.test(lowerCase)) {
    return lowerCase;
  }
  return lowerCase
    .normalize('NFD')
    .replace(COMBINING_ACCENTS, '')
    .replace(SPELLED_LETTERS, letter => LETTER_SPELLINGS[letter] ?? letter);
}

/** Prefixes `digits` with their count, so that code unit order is numeric order. */
function encodeDigitRun(digits: string): string {
  const significant = digits[0] === '0' ? digits.replace(/^0+/, '') : digits;
  return '0' + String.fromCharCode(48 + significant.length) + significant;
}

/** Returns a key whose code unit order is the natural order: "Box 1", "box 2", "Box 10", "Éclair", "Fig". */
export function createSortKey(text: string): string {
  return foldText(text).replace(DIGIT_RUN, encodeDigitRun);
}

/** Orders two numbers, or two strings by code unit. `localeCompare` is too slow on Hermes. */
export function compareKeys<Key extends string | number>(
  left: Key,
  right: Key,
): number {
  if (left === right) {
    return 0;
  }
  return left < right ? -1 : 1;
}
