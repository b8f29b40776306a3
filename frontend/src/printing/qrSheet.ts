import { escape } from 'html-escaper';
import { toString as renderQrCode } from 'qrcode';
import { PAGE_SIZES, type HtmlDocument, type PageFormat } from '../adapters/documents';
import { waitForDelay } from '../adapters/timers';
import type { QrCode, Restaurant } from '../api/types';
import { splitIntoChunks } from '../domain/chunks';
import { QR_CODES_PER_PAGE, QR_ERROR_CORRECTION_LEVEL } from '../domain/qrCodes';
import { i18n } from '../i18n';
import { LOGO_HEIGHT_SVG_UNITS, LOGO_PATH, LOGO_WIDTH_SVG_UNITS } from '../styles/logo';
import tokens from '../styles/tokens.json';

// Two by two cards and their cut marks fit the printable area of both A4 and Letter.
const CARD_WIDTH_MM = 86;
const CARD_HEIGHT_MM = 115;
const CUT_MARK_LENGTH_MM = 5;
const CUT_MARGIN_MM = 7;
const SHEET_WIDTH_MM = 2 * (CARD_WIDTH_MM + CUT_MARGIN_MM);
const SHEET_HEIGHT_MM = 2 * (CARD_HEIGHT_MM + CUT_MARGIN_MM);
const QUIET_ZONE_MODULE_COUNT = 4;

const { brandNavy, ink, paper } = tokens.fixedColors;
const { accent, border, textMuted } = tokens.colors.light;

// iOS cannot load the app's font files in a printed document.
const STYLE_SHEET = `
  * { box-sizing: border-box; margin: 0; }
  body {
    color: ${ink}; background: ${paper}; font-family: ui-serif, 'Noto Serif', serif;
    text-align: center; -webkit-print-color-adjust: exact; print-color-adjust: exact;
  }
  .page { padding-top: 12mm; }
  .page + .page { page-break-before: always; }
  .sheet {
    position: relative; display: flex; flex-wrap: wrap; align-content: flex-start; margin: auto;
    width: ${SHEET_WIDTH_MM}mm; height: ${SHEET_HEIGHT_MM}mm; padding: ${CUT_MARGIN_MM}mm;
  }
  .cut-marks { position: absolute; inset: 0; stroke: ${ink}; stroke-width: 0.2; }
  article { width: 50%; height: 50%; border: 0.1mm solid ${border}; overflow: hidden; }
  header {
    display: flex; align-items: center; justify-content: center; gap: 3mm; height: 22mm;
    padding: 0 5mm; border-bottom: 1mm solid ${accent}; background: ${brandNavy}; color: ${paper};
    font-size: 13pt; font-weight: 600; line-height: 1.15; text-align: start;
    overflow: hidden; overflow-wrap: anywhere;
  }
  header svg { flex: none; width: 9mm; fill: ${accent}; }
  article > svg { display: block; width: 63mm; margin: 3mm auto 0; }
  h2 { font-size: 20pt; line-height: 1.2; }
  p { margin-top: 1.5mm; color: ${textMuted}; font: 500 12pt system-ui, sans-serif; }
`;

/** Builds one card per code, in the restaurant's language. */
export async function buildQrSheet(
  restaurant: Restaurant,
  qrCodes: QrCode[],
  pageFormat: PageFormat,
): Promise<HtmlDocument> {
  const title = `${i18n.t('qrCodes.title', { lng: restaurant.language })} · ${restaurant.name}`;
  const pages: string[] = [];
  for (const pageCodes of splitIntoChunks(qrCodes, QR_CODES_PER_PAGE)) {
    // Encoding is synchronous, and 500 codes would block touches and call alerts for seconds.
    if (pages.length > 0) await waitForDelay(0);
    const cards = await Promise.all(pageCodes.map((qrCode) => renderCard(restaurant, qrCode)));
    pages.push(renderPage(cards));
  }
  const { width, height } = PAGE_SIZES[pageFormat];
  const html = `<!doctype html>
    <html lang="${restaurant.language}">
      <head>
        <meta charset="utf-8">
        <title>${escape(title)}</title>
        <style>@page { size: ${width}pt ${height}pt; margin: 0; } ${STYLE_SHEET}</style>
      </head>
      <body>${pages.join('')}</body>
    </html>`;
  return { title, html, pageFormat };
}

async function renderCard(restaurant: Restaurant, { label, url }: QrCode): Promise<string> {
  const qrCodeSvg = await renderQrCode(url, {
    type: 'svg',
    errorCorrectionLevel: QR_ERROR_CORRECTION_LEVEL,
    margin: QUIET_ZONE_MODULE_COUNT,
  });
  return `<article>
    <header>
      <svg viewBox="0 0 ${LOGO_WIDTH_SVG_UNITS} ${LOGO_HEIGHT_SVG_UNITS}"><path fill-rule="evenodd" d="${LOGO_PATH}"/></svg>
      <bdi>${escape(restaurant.name)}</bdi>
    </header>
    ${qrCodeSvg}
    <h2 dir="auto">${escape(label)}</h2>
    <p>${escape(i18n.t('qrCodes.scanPrompt', { lng: restaurant.language }))}</p>
  </article>`;
}

function renderPage(cards: string[]): string {
  return `<section class="page"><div class="sheet">${renderCutMarks()}${cards.join('')}</div></section>`;
}

/** Draws a mark at both ends of each of the three vertical and three horizontal cuts. */
function renderCutMarks(): string {
  const segments = [0, 1, 2].flatMap((cutIndex) => {
    const x = CUT_MARGIN_MM + cutIndex * CARD_WIDTH_MM;
    const y = CUT_MARGIN_MM + cutIndex * CARD_HEIGHT_MM;
    return [
      `M${x} 0v${CUT_MARK_LENGTH_MM}`,
      `M${x} ${SHEET_HEIGHT_MM}v-${CUT_MARK_LENGTH_MM}`,
      `M0 ${y}h${CUT_MARK_LENGTH_MM}`,
      `M${SHEET_WIDTH_MM} ${y}h-${CUT_MARK_LENGTH_MM}`,
    ];
  });
  return `<svg class="cut-marks" viewBox="0 0 ${SHEET_WIDTH_MM} ${SHEET_HEIGHT_MM}">
    <path d="${segments.join('')}"/>
  </svg>`;
}
