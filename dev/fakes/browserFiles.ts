import type { PdfPrinter, ShareSheet } from "@gigtally/core";

const blobUris = new WeakMap<Uint8Array, string>();

/** Returns a blob URI whose fragment is the file name, for browserShareSheet. */
export const createBlobUri = (path: string, content: Uint8Array): string => {
    const uri = blobUris.get(content) ?? URL.createObjectURL(new Blob([new Uint8Array(content)]));
    blobUris.set(content, uri);
    return `${uri}#${path.split("/").pop()}`;
};

/** A page cannot create a PDF, so the file holds the HTML that a phone would print. */
export const browserPdfPrinter: PdfPrinter = { printHtml: async (html) => new TextEncoder().encode(html) };

/** Shows text in an alert and downloads a file. */
export const browserShareSheet: ShareSheet = {
    shareText: async (text) => window.alert(text),
    async shareFile(uri) {
        const download = new URL(uri).hash.slice(1).replace(/\.pdf$/, ".html");
        Object.assign(document.createElement("a"), { href: uri, download }).click();
    },
};
