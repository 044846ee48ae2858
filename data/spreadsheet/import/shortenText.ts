import { countCodePoints } from '@data/text';

/** Cuts `text` to `maximumLength` code points, the last of which is then an ellipsis. */
export function shortenText(text: string, maximumLength: number): string {
  if (text.length <= maximumLength || countCodePoints(text) <= maximumLength) {
    return text;
  }
  const start = Array.from(text).slice(0, maximumLength - 1);
  return `${start.join('').trimEnd()}…`;
}
