const ELLIPSIS = '…';

/** Returns the longest start of `text` that fits, and at least its first character. */
function takeFittingText(
  text: string,
  isWithinWidth: (line: string) => boolean,
): string {
  let length = 1;
  while (length < text.length && isWithinWidth(text.slice(0, length + 1))) {
    length += 1;
  }
  return text.slice(0, length);
}

/** Breaks `text` at spaces, or inside a word that is too long. The last line ends in an ellipsis when text is left. */
export function wrapText(
  text: string,
  maximumLineCount: number,
  isWithinWidth: (line: string) => boolean,
): string[] {
  const lines: string[] = [];
  let rest = text;
  while (!isWithinWidth(rest) && lines.length < maximumLineCount - 1) {
    const fittingLength = takeFittingText(rest, isWithinWidth).length;
    const spaceIndex = rest.lastIndexOf(' ', fittingLength);
    const lineLength = spaceIndex > 0 ? spaceIndex : fittingLength;
    lines.push(rest.slice(0, lineLength));
    rest = rest.slice(lineLength).trimStart();
  }
  const lastLine = isWithinWidth(rest)
    ? rest
    : takeFittingText(rest, line => isWithinWidth(line + ELLIPSIS)).trimEnd() +
      ELLIPSIS;
  return [...lines, lastLine];
}
