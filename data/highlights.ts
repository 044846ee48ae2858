import { memoizeByValue } from '@data/memoize';
import type { Field, Item, RowsById } from '@data/model';
import { listSearchableFields } from '@data/search';
import { foldText } from '@data/text';

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** An excerpt of the description (`field` is undefined) or of a field's raw value. */
export interface Snippet {
  field: Field | undefined;
  segments: TextSegment[];
}

/** Code points of context before and after a snippet's first match. */
const LEADING_CONTEXT_LENGTH = 20;
const TRAILING_CONTEXT_LENGTH = 120;

const foldCharacter = memoizeByValue(foldText);

/** Returns, for each of `characters`, whether it is part of a match. Folding changes lengths, so offsets are mapped back. */
function markMatches(
  characters: readonly string[],
  terms: readonly string[],
): boolean[] {
  const foldedCharacters = characters.map(foldCharacter);
  const foldedText = foldedCharacters.join('');
  const isMatchAtOffset = new Array<boolean>(foldedText.length).fill(false);
  terms.forEach(term => {
    for (
      let start = foldedText.indexOf(term);
      start >= 0;
      start = foldedText.indexOf(term, start + 1)
    ) {
      isMatchAtOffset.fill(true, start, start + term.length);
    }
  });
  let offset = 0;
  return foldedCharacters.map(folded => {
    // A combining accent folds to nothing, and goes with the letter before it.
    const start = folded === '' ? Math.max(0, offset - 1) : offset;
    offset += folded.length;
    return folded.length > 1
      ? isMatchAtOffset.slice(start, offset).includes(true)
      : isMatchAtOffset[start] === true;
  });
}

function joinSegments(
  characters: readonly string[],
  marks: readonly boolean[],
): TextSegment[] {
  const segments: TextSegment[] = [];
  characters.forEach((character, index) => {
    const isMatch = marks[index] === true;
    const lastSegment = segments[segments.length - 1];
    if (lastSegment?.isMatch === isMatch) {
      lastSegment.text += character;
    } else {
      segments.push({ text: character, isMatch });
    }
  });
  return segments;
}

/** Splits `text` at the matches of `terms`, which come from `parseQuery`. */
export function highlightText(
  text: string,
  terms: readonly string[],
): TextSegment[] {
  const characters = Array.from(text);
  return joinSegments(characters, markMatches(characters, terms));
}

function containsAny(text: string, terms: readonly string[]): boolean {
  const foldedText = foldText(text);
  return terms.some(term => foldedText.includes(term));
}

/** Returns the first word with a match and enough context for an excerpt, with white space collapsed. */
function cropToFirstMatch(text: string, terms: readonly string[]): string {
  const words = text.split(/\s+/);
  const matchIndex = words.findIndex(word => containsAny(word, terms));
  const start = words.slice(0, matchIndex).join(' ').length;
  const end = start + 1 + (words[matchIndex]?.length ?? 0);
  // A code point takes up to two code units.
  return words
    .join(' ')
    .slice(
      Math.max(0, start - 2 * (LEADING_CONTEXT_LENGTH + 1)),
      end + 2 * TRAILING_CONTEXT_LENGTH,
    );
}

function createExcerpt(text: string, terms: readonly string[]): TextSegment[] {
  const characters = Array.from(cropToFirstMatch(text, terms));
  const marks = markMatches(characters, terms);
  const matchIndex = marks.indexOf(true);
  const contextIndex = matchIndex - LEADING_CONTEXT_LENGTH;
  const wordIndex = characters.indexOf(' ', contextIndex) + 1;
  const isWordInContext = wordIndex > 0 && wordIndex <= matchIndex;
  const start =
    contextIndex <= 0 ? 0 : isWordInContext ? wordIndex : contextIndex;
  const end = matchIndex + TRAILING_CONTEXT_LENGTH;
  const segments = joinSegments(
    characters.slice(start, end),
    marks.slice(start, end),
  );
  return start > 0 ? [{ text: '…', isMatch: false }, ...segments] : segments;
}

/** Returns the text that explains a match, when the item's name does not hold all `terms`. */
export function findSnippet(
  item: Item,
  fields: RowsById<Field>,
  terms: readonly string[],
): Snippet | undefined {
  const foldedName = foldText(item.name);
  const remainingTerms = terms.filter(term => !foldedName.includes(term));
  if (remainingTerms.length === 0) {
    return undefined;
  }
  const sources = [
    ...listSearchableFields(fields).map(field => ({
      field,
      text: String(item.values[field.id] ?? ''),
    })),
    { field: undefined, text: item.description },
  ];
  const source = sources.find(({ text }) => containsAny(text, remainingTerms));
  return (
    source && {
      field: source.field,
      segments: createExcerpt(source.text, terms),
    }
  );
}
