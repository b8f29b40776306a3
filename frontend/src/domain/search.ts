import anyAscii from 'any-ascii';

/** Removes differences of case and accents: "Crème brûlée" becomes "creme brulee". */
export function normalizeSearchText(text: string): string {
  return anyAscii(text).toLowerCase();
}

/** Returns a predicate for normalized text that contains every word of `query`, in any order. */
export function createSearchMatcher(query: string): (normalizedText: string) => boolean {
  const words = normalizeSearchText(query).split(/\s+/);
  return (normalizedText) => words.every((word) => normalizedText.includes(word));
}
