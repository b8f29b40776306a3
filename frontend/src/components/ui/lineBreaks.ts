const SEPARATOR = ' · ';
const ZERO_WIDTH_SPACE = '\u200b';
// A longer part may be wider than its line.
const MAX_UNBROKEN_LENGTH = 16;

/** Makes a text from joinDetails wrap between its parts instead of inside a short one. */
export function keepDetailsUnbroken(text: string): string {
  if (!text.includes(SEPARATOR)) return text;
  return text
    .split(SEPARATOR)
    .map((part) => (part.length > MAX_UNBROKEN_LENGTH ? part : part.replaceAll(' ', '\u00a0')))
    .join(SEPARATOR);
}

/** Makes an address that is wider than its line wrap before an at sign or a dot. */
export function addEmailBreakPoints(email: string): string {
  return email.replace(/[@.]/g, `${ZERO_WIDTH_SPACE}$&`);
}
