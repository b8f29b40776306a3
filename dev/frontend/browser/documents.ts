import type { DocumentExporter, HtmlDocument } from '../../../frontend/src/adapters/documents';

async function openDocument({ html }: HtmlDocument): Promise<void> {
  const url = URL.createObjectURL(new Blob([html], { type: 'text/html;charset=utf-8' }));
  if (!window.open(url)) throw new Error(`the browser blocked the popup for ${url}`);
}

/** Opens the document in a new browser tab, from where it can be printed or saved as a PDF. */
export const browserDocumentExporter: DocumentExporter = {
  async printDocument(htmlDocument) {
    await openDocument(htmlDocument);
    return 'unknown';
  },
  sharePdf: openDocument,
};
