import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { pdfPrinter } from "./pdfPrinter";

jest.mock("expo-print");

const printedFile = new File(Paths.cache, "printed.pdf");

beforeEach(() => {
    printedFile.write(Uint8Array.of(1, 2));
    printToFileAsync.mockResolvedValue({ uri: printedFile.uri });
});

it("prints on A4", async () => {
    await pdfPrinter.printHtml("<p>");

    expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ html: "<p>", width: 595, height: 842 }));
});

it("resolves to the printed bytes", async () => {
    expect([...(await pdfPrinter.printHtml("<p>"))]).toEqual([1, 2]);
});

it("deletes the printer's file", async () => {
    await pdfPrinter.printHtml("<p>");

    expect(printedFile.exists).toBe(false);
});
