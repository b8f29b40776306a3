import anyAscii from 'any-ascii';

// Code page 850 has all of Latin-1, but the encoder maps § and ¶ to control bytes.
// No u flag: Babel's translation of it misses unpaired surrogates.
const UNPRINTABLE_RUN = /(?:[^ -~¡-ÿ]|[§¶])+/g;
// any-ascii gives a question mark for the few letters that have no transliteration.
const LETTER = /\p{L}/gu;
const CONTROL_OR_SPACE_RUN = /[\p{Cc} ]+/gu;

/** Returns one line of text in which every character encodes to a printable byte of code page 850. */
export function sanitizeText(text: string): string {
  return text
    .normalize('NFC')
    .replace(LETTER, (letter) => (anyAscii(letter).includes('?') ? '*' : letter))
    .replace(UNPRINTABLE_RUN, (characters) => anyAscii(characters))
    .replace(CONTROL_OR_SPACE_RUN, ' ');
}
