function normalizeTypedText(text: string): string {
  return text
    .normalize()
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Compares texts while ignoring what keyboards vary: curly quotes, spacing and Unicode composition. */
export function isSameTypedText(left: string, right: string): boolean {
  return normalizeTypedText(left) === normalizeTypedText(right);
}
