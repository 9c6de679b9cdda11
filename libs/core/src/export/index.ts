export * from "./csv";
export * from "./exportSelection";
export * from "./pdfHtml";
export * from "./zip";
