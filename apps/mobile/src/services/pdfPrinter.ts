import type { PdfPrinter } from "@gigtally/core";
import { printToFileAsync } from "expo-print";
import { consumeTemporaryFile } from "./fileStore";

/** In points. iOS uses margins, and Android the @page rule of the HTML. */
const A4_PAGE = { width: 595, height: 842, margins: { top: 40, right: 40, bottom: 40, left: 40 } };

export const pdfPrinter: PdfPrinter = {
    async printHtml(html) {
        const { uri } = await printToFileAsync({ html, ...A4_PAGE });
        return consumeTemporaryFile(uri);
    },
};
