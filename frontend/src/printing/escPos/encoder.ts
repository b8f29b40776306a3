import ReceiptPrinterEncoder from '@point-of-sale/receipt-printer-encoder';
import type { PaperWidthMm } from '../../domain/printers';
import type {
  ColumnsRow,
  TextRow,
  TicketRow,
  TicketTextSize,
  TicketTextStyle,
} from '../ticketRows';
import { sanitizeText } from './sanitizer';

// Most 80 mm printers have 48 columns, but some Epson and Bixolon models have 42.
const COLUMN_COUNT_BY_PAPER_WIDTH: Record<PaperWidthMm, number> = { 58: 32, 80: 42 };
const SCALE_BY_SIZE: Record<TicketTextSize, { width: number; height: number }> = {
  normal: { width: 1, height: 1 },
  large: { width: 1, height: 2 },
  huge: { width: 2, height: 2 },
};
const INDENT_COLUMNS = 3;
const MIN_WRAPPED_LABEL_COLUMNS = 8;

/** Returns a complete ESC/POS job, from the printer's initialization to the cut. */
export function encodeTicketRows(rows: TicketRow[], paperWidthMm: PaperWidthMm): Uint8Array {
  const encoder = new ReceiptPrinterEncoder({
    language: 'esc-pos',
    columns: COLUMN_COUNT_BY_PAPER_WIDTH[paperWidthMm],
    newline: '\n',
    feedBeforeCut: 4,
  });
  encoder.initialize().codepage('cp850');
  for (const row of rows) {
    if (row.type === 'text') encodeTextRow(encoder, row);
    else if (row.type === 'columns') encodeColumnsRow(encoder, row);
    else encodeRule(encoder);
  }
  return encoder.cut('partial').encode();
}

function encodeTextRow(encoder: ReceiptPrinterEncoder, row: TextRow): void {
  const columnCount = applyStyle(encoder, row);
  const text = sanitizeText(row.text);
  const prefix = ' '.repeat(row.isIndented ? INDENT_COLUMNS : 0) + sanitizeText(row.prefix ?? '');
  const textColumn = {
    width: columnCount - prefix.length,
    align: row.isCentered ? 'center' : 'left',
  } as const;
  // A table cell wraps within its column, and its padding extends an inverted band to the edge.
  if (prefix) encoder.table([{ width: prefix.length }, textColumn], [[prefix, text]]);
  else encoder.table([textColumn], [[text]]);
}

function encodeColumnsRow(encoder: ReceiptPrinterEncoder, row: ColumnsRow): void {
  const columnCount = applyStyle(encoder, row);
  const label = sanitizeText(row.label);
  const value = sanitizeText(row.value);
  const valueWidth = value.length + 1;
  const labelWidth = columnCount - valueWidth;
  if (labelWidth > label.length || labelWidth >= MIN_WRAPPED_LABEL_COLUMNS) {
    encoder.table([{ width: labelWidth }, { width: valueWidth, align: 'right' }], [[label, value]]);
  } else {
    encoder.table([{ width: columnCount }], [[label], [{ content: value, align: 'right' }]]);
  }
}

function encodeRule(encoder: ReceiptPrinterEncoder): void {
  const columnCount = applyStyle(encoder, {});
  encoder.line('-'.repeat(columnCount));
}

/** Returns the number of characters per line in `style`. */
function applyStyle(encoder: ReceiptPrinterEncoder, style: TicketTextStyle): number {
  const { size = 'normal', isBold = false, isInverted = false } = style;
  const { width, height } = SCALE_BY_SIZE[size];
  encoder.size(width, height).bold(isBold).invert(isInverted);
  return encoder.columns / width;
}
