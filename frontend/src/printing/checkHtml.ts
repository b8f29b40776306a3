import { escape } from 'html-escaper';
import type { CheckRow, CheckSummary } from '../domain/checkSummary';
import { joinDetails } from '../domain/formatters';
import { LOGO_HEIGHT_SVG_UNITS, LOGO_PATH, LOGO_WIDTH_SVG_UNITS } from '../styles/logo';
import tokens from '../styles/tokens.json';

const { freeBorder, primary, text, textMuted } = tokens.colors.light;

// The body has the top margin because iOS ignores that of @page.
const STYLE_SHEET = `
  @page { margin: 12mm; }
  body {
    max-width: 110mm; margin: 0 auto; padding: 12mm 4mm; color: ${text};
    font: 11pt/1.4 -apple-system, Roboto, Helvetica, Arial, sans-serif; overflow-wrap: anywhere;
  }
  header, footer { text-align: center; }
  h1 { margin: 2mm 0 0; font: 600 20pt/1.25 Georgia, serif; }
  p { margin: 2mm 0 5mm; color: ${textMuted}; font-size: 10pt; }
  table { width: 100%; padding: 3mm 0; border-spacing: 0; border-top: 1px dashed ${freeBorder}; }
  tr { break-inside: avoid; vertical-align: baseline; }
  td { padding: 1mm 0; }
  td + td { padding-left: 5mm; text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums; }
  .strong { font-weight: 600; }
  .total { font-size: 16pt; font-weight: 700; }
`;

/** The page that the system's print dialog and the PDF export render. */
export function buildCheckHtml(summary: CheckSummary): string {
  const tables = summary.sections.map(
    (rows) => `<table>${rows.map(buildRowHtml).join('')}</table>`,
  );
  return `<!DOCTYPE html>
<html>
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${escape(summary.title)}</title>
    <style>${STYLE_SHEET}</style>
  </head>
  <body>
    <header>
      <svg width="44" viewBox="0 0 ${LOGO_WIDTH_SVG_UNITS} ${LOGO_HEIGHT_SVG_UNITS}">
        <path d="${LOGO_PATH}" fill="${primary}" fill-rule="evenodd"/>
      </svg>
      <h1>${escape(summary.restaurantName)}</h1>
      <p>${escape(joinDetails([summary.party, summary.dateTime]))}</p>
    </header>
    ${tables.join('')}
    <footer><p>${escape(summary.disclaimer)}</p></footer>
  </body>
</html>`;
}

function buildRowHtml({ label, amount, emphasis }: CheckRow): string {
  return `<tr class="${emphasis}"><td>${escape(label)}</td><td>${escape(amount)}</td></tr>`;
}
