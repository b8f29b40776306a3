// With up to four digits, a generated label stays within MAX_TABLE_LABEL_LENGTH.
export const MAX_LABEL_PREFIX_LENGTH = 6;

const NUMBERED_LABEL_PATTERN = new RegExp(`^(\\D{0,${MAX_LABEL_PREFIX_LENGTH}})(\\d{1,3})$`);

/** Returns the prefix of the last numbered label, as "P" for ["P1", "P2", "Window"]. */
export function findLabelPrefix(labels: string[]): string | undefined {
  return parseNumberedLabels(labels).at(-1)?.prefix;
}

/** Returns `count` unused labels. They count up from the lowest number that `prefix` has. */
export function generateLabels(usedLabels: string[], prefix: string, count: number): string[] {
  const lowerCaseLabels = usedLabels.map((label) => label.toLowerCase());
  const usedNumbers = parseNumberedLabels(lowerCaseLabels)
    .filter((label) => label.prefix === prefix.toLowerCase())
    .map((label) => label.number);
  const firstNumber = usedNumbers.length > 0 ? Math.min(...usedNumbers) : 1;

  const labels: string[] = [];
  for (let number = firstNumber; labels.length < count; number += 1) {
    const label = `${prefix}${number}`;
    if (!lowerCaseLabels.includes(label.toLowerCase())) labels.push(label);
  }
  return labels;
}

function parseNumberedLabels(labels: string[]): { prefix: string; number: number }[] {
  return labels.flatMap((label) => {
    const [, prefix, digits] = NUMBERED_LABEL_PATTERN.exec(label) ?? [];
    return prefix === undefined ? [] : { prefix, number: Number(digits) };
  });
}
