/** Container paths and tags, each of which is a list in one cell. */
import { normalizeTags } from '@data/tags';

/** How one column separates the elements of its lists. */
export interface ListSyntax {
  separator: RegExp | string;
  /** A backslash makes the next character part of the element. */
  hasEscapes: boolean;
}

export const EXPORTED_PATH_SYNTAX = { separator: '/', hasEscapes: true };
export const EXPORTED_TAG_SYNTAX = { separator: ',', hasEscapes: true };
export const TYPED_TAG_SYNTAX = { separator: /[,;|\n]/, hasEscapes: false };

export const SPACED_PATH_SEPARATOR = /\s[/\\>]\s|[›»→]|\s->\s/;
const BARE_PATH_SEPARATOR = /[/\\>]/;
/** "Shelf 1/2", "w/o lid" and "N/A" are single names. */
const SLASH_INSIDE_NAME = /\d\/\d|\b[a-z]\/(?:[a-z]\b|\s)/i;
const ESCAPE_SEQUENCE = /(\\[\\/,])/;

/** A bare slash separates names only in a column that has no spaced separator. */
export function detectPathSyntax(texts: readonly string[]): ListSyntax {
  const needsSpaces = texts.some(
    text => SPACED_PATH_SEPARATOR.test(text) || SLASH_INSIDE_NAME.test(text),
  );
  return {
    separator: needsSpaces ? SPACED_PATH_SEPARATOR : BARE_PATH_SEPARATOR,
    hasEscapes: false,
  };
}

function splitEscaped(
  text: string,
  separator: ListSyntax['separator'],
): string[] {
  const elements = [''];
  text.split(ESCAPE_SEQUENCE).forEach((part, index) => {
    const isEscapeSequence = index % 2 === 1;
    const [continuation, ...nextElements] = isEscapeSequence
      ? [part.slice(1)]
      : part.split(separator);
    elements[elements.length - 1] += continuation ?? '';
    nextElements.forEach(element => elements.push(element));
  });
  return elements;
}

export function parseList(text: string, syntax: ListSyntax): string[] {
  const elements =
    syntax.hasEscapes && text.includes('\\')
      ? splitEscaped(text, syntax.separator)
      : text.split(syntax.separator);
  return elements.map(element => element.trim()).filter(Boolean);
}

export function parseTags(text: string, syntax: ListSyntax): string[] {
  return normalizeTags(parseList(text, syntax)).sort();
}

export function formatPath(names: readonly string[]): string {
  return names.map(name => name.replace(/[\\/]/g, '\\$&')).join(' / ');
}

export function formatTags(tags: readonly string[]): string {
  return tags.map(tag => tag.replace(/[\\,]/g, '\\$&')).join(', ');
}
