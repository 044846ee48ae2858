const SURROGATE_PAIR = /[\ud800-\udbff][\udc00-\udfff]/g;
// eslint-disable-next-line no-control-regex -- PostgreSQL cannot store NUL.
const NUL_OR_SURROGATE = /[\u0000\ud800-\udfff]/;
// eslint-disable-next-line no-control-regex -- On Hermes, this is twice as fast as a search for another character.
const ASCII_TEXT = /^[\u0000-\u007f]*$/;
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
const ACCENTS_AND_SPELLED_LETTERS = new RegExp(
  `[\u0300-\u036f${Object.keys(LETTER_SPELLINGS).join('')}]`,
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
  if (ASCII_TEXT.test(lowerCase)) {
    return lowerCase;
  }
  return lowerCase
    .normalize('NFD')
    .replace(
      ACCENTS_AND_SPELLED_LETTERS,
      character => LETTER_SPELLINGS[character] ?? '',
    );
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
