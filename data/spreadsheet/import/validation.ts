/** Each function returns the reason, in the user's words, why a value cannot be stored, or `null`. */
import { LIMITS } from '@data/limits';
import { createExactTextSchema } from '@data/schemas/text';
import { isStorableText } from '@data/text';

/** Runs the schema only on text that may fail it, because zod is slow for a whole sheet. */
export function findTextError(
  subject: string,
  text: string,
  maximumLength: number,
): string | null {
  if (text.length <= maximumLength && isStorableText(text)) {
    return null;
  }
  const { error } = createExactTextSchema(subject, maximumLength).safeParse(
    text,
  );
  return error?.issues[0]?.message ?? null;
}

function findElementError(
  subject: string,
  elements: readonly string[],
  maximumLength: number,
): string | null {
  return (
    elements
      .map(element => findTextError(subject, element, maximumLength))
      .find(Boolean) ?? null
  );
}

export function findPathError(names: readonly string[]): string | null {
  return findElementError(
    "A container's name",
    names,
    LIMITS.containerNameLength,
  );
}

export function findTagsError(tags: readonly string[]): string | null {
  return tags.length > LIMITS.tagsPerItem
    ? `An item can have up to ${LIMITS.tagsPerItem} tags.`
    : findElementError('A tag', tags, LIMITS.tagLength);
}
