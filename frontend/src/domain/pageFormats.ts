import type { PageFormat } from '../adapters/documents';

// The regions whose paper size is US Letter in the Unicode CLDR.
const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getDefaultPageFormat(regionCode: string | null): PageFormat {
  return regionCode && LETTER_REGION_CODES.includes(regionCode) ? 'letter' : 'a4';
}
