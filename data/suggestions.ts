import { memoizeByReference, memoizeByValue } from '@data/memoize';
import type { CollectionContent, Item } from '@data/model';
import { listItems } from '@data/shards';
import { listTags, type TagCount } from '@data/tags';
import { foldText } from '@data/text';

type Content = Pick<CollectionContent, 'itemShards'>;

interface Candidate {
  text: string;
  foldedText: string;
}

const SUGGESTION_COUNT = 8;
/** A longer value is prose, which nobody enters twice. */
const MAXIMUM_SUGGESTION_LENGTH = 60;

function createCandidate(text: string): Candidate {
  return { text, foldedText: foldText(text) };
}

/** Returns the candidates that start with `typedText`, and then those that contain it. */
function selectSuggestions(
  candidates: readonly Candidate[],
  typedText: string,
  excludedTexts: readonly string[],
): string[] {
  const term = foldText(typedText.trim());
  const matches = candidates.filter(
    ({ text, foldedText }) =>
      foldedText.includes(term) && !excludedTexts.includes(text),
  );
  return matches
    .filter(match => match.foldedText.startsWith(term))
    .concat(matches.filter(match => !match.foldedText.startsWith(term)))
    .slice(0, SUGGESTION_COUNT)
    .map(match => match.text);
}

const getTagCandidates = memoizeByReference((tagCounts: readonly TagCount[]) =>
  tagCounts.map(({ tag }) => createCandidate(tag)),
);

/** Returns the collection's tags that match `typedText`, most used first, without `chosenTags`. */
export function suggestTags(
  content: Content,
  typedText: string,
  chosenTags: readonly string[],
): string[] {
  return selectSuggestions(
    getTagCandidates(listTags(content)),
    typedText,
    chosenTags,
  );
}

const getValueCandidateCache = memoizeByReference((items: readonly Item[]) =>
  memoizeByValue((fieldId: string): Candidate[] => {
    const counts = new Map<string, number>();
    items.forEach(item => {
      const value = item.values[fieldId];
      if (
        typeof value === 'string' &&
        value.length <= MAXIMUM_SUGGESTION_LENGTH
      ) {
        counts.set(value, (counts.get(value) ?? 0) + 1);
      }
    });
    return Array.from(counts)
      .sort((left, right) => right[1] - left[1])
      .map(([value]) => createCandidate(value));
  }),
);

/** Returns the earlier values of a text field that match `typedText`, most used first. */
export function suggestValues(
  content: Content,
  fieldId: string,
  typedText: string,
): string[] {
  return selectSuggestions(
    getValueCandidateCache(listItems(content))(fieldId),
    typedText,
    [typedText],
  );
}
