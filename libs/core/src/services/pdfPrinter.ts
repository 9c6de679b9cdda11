export interface PdfPrinter {
    /** Resolves to the bytes of an A4 PDF. */
    printHtml(html: string): Promise<Uint8Array>;
}
