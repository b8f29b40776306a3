export const CONNECTION_TYPES = ['bluetooth', 'network'] as const;
export const PAPER_WIDTHS_MM = [58, 80] as const;

export type ConnectionType = (typeof CONNECTION_TYPES)[number];
export type PaperWidthMm = (typeof PAPER_WIDTHS_MM)[number];

export interface PairedPrinter {
  connectionType: ConnectionType;
  /** The Bluetooth device ID, or the network address. */
  printerId: string;
  printerName: string;
}
