/** On paper, `large` has double height, and `huge` has double height and double width. */
export type TicketTextSize = 'normal' | 'large' | 'huge';

export interface TicketTextStyle {
  size?: TicketTextSize;
  isBold?: boolean;
  /** White text on a black band of the paper's width. */
  isInverted?: boolean;
}

export interface TextRow extends TicketTextStyle {
  type: 'text';
  text: string;
  /** Precedes `text`, whose wrapped lines stay aligned after it. */
  prefix?: string;
  isCentered?: boolean;
  isIndented?: boolean;
}

/** `label` wraps at the left, and `value` is right-aligned. */
export interface ColumnsRow extends TicketTextStyle {
  type: 'columns';
  label: string;
  value: string;
}

interface RuleRow {
  type: 'rule';
}

/** Rows have no width and hold unsanitized text: the encoder and TicketPaper each wrap them. */
export type TicketRow = TextRow | ColumnsRow | RuleRow;

export const RULE_ROW: RuleRow = { type: 'rule' };

export function createTextRow(text: string, style: Omit<TextRow, 'type' | 'text'> = {}): TextRow {
  return { type: 'text', text, ...style };
}

export function createColumnsRow(
  label: string,
  value: string,
  style: TicketTextStyle = {},
): ColumnsRow {
  return { type: 'columns', label, value, ...style };
}

export function createBannerRow(text: string, size: TicketTextSize = 'huge'): TextRow {
  return createTextRow(text, { size, isBold: true, isInverted: true, isCentered: true });
}
