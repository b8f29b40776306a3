import type { QrCode } from '../api/types';

export const QR_CODES_PER_PAGE = 4;
/** Level Q still scans with a quarter of the code stained or scratched. */
export const QR_ERROR_CORRECTION_LEVEL = 'Q';

/** Returns the codes whose `field` is in `ids`, or every code if none is. */
export function filterQrCodes(
  qrCodes: QrCode[],
  field: 'zoneId' | 'tableId',
  ids: string[],
): QrCode[] {
  const matches = qrCodes.filter((qrCode) => ids.includes(qrCode[field]));
  return matches.length > 0 ? matches : qrCodes;
}

export function countPages(qrCodeCount: number): number {
  return Math.ceil(qrCodeCount / QR_CODES_PER_PAGE);
}
