/**
 * Parses "12,50" or "12.50" to an integer count of 10^-`decimals` units. Returns null for any other
 * text, including "1,250" with 2 decimals, which could mean either 1250 or 1.25.
 */
export function parseDecimalInput(text: string, decimals: number): number | null {
  const match = /^(\d*)(?:[.,](\d*))?$/.exec(text.trim());
  if (!match) return null;
  const [, wholeDigits = '', fractionDigits = ''] = match;
  if (wholeDigits + fractionDigits === '' || fractionDigits.length > decimals) return null;
  return Number(wholeDigits + fractionDigits.padEnd(decimals, '0'));
}
