/** In points, at 72 per inch. */
export const PAGE_SIZES = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
};

export type PageFormat = keyof typeof PAGE_SIZES;

export interface HtmlDocument {
  /** The name of the shared file, without its extension. */
  title: string;
  html: string;
  pageFormat: PageFormat;
}

/** Android does not tell an app whether the user printed or closed the dialog. */
export type PrintDialogOutcome = 'printed' | 'cancelled' | 'unknown';

/** The system's print dialog and share sheet. Cancelling either is not an error. */
export interface DocumentExporter {
  /** Resolves when the dialog has closed. */
  printDocument(htmlDocument: HtmlDocument): Promise<PrintDialogOutcome>;
  sharePdf(htmlDocument: HtmlDocument): Promise<void>;
}
