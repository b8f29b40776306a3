/** Makes a text from joinDetails wrap between its parts instead of inside one. */
export function keepDetailsUnbroken(text: string): string {
  const parts = text.split(' · ');
  if (parts.length === 1) return text;
  return parts.map((part) => part.replaceAll(' ', '\u00a0')).join(' · ');
}
