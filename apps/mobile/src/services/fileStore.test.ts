import { File, Paths } from "expo-file-system";
import { createFileStore } from "./fileStore";

// jest-expo backs expo-file-system with that package's in-memory mock.
const fileStore = createFileStore("document");
const PATH = "receipts/a.jpg";

const readContent = async (path = PATH) => [...(await fileStore.readBytes(path))];

beforeEach(() => fileStore.writeFile(PATH, Uint8Array.of(1)));

it("resolves a path against the current documents directory", () => {
    expect(fileStore.getUri(PATH)).toBe(new File(Paths.document, PATH).uri);
});

it("replaces a file with the streamed chunks", async () => {
    await fileStore.streamFile(PATH, async (writeChunk) => [Uint8Array.of(2, 3), Uint8Array.of(4)].forEach(writeChunk));

    expect(await readContent()).toEqual([2, 3, 4]);
});

describe("after a failed stream", () => {
    beforeEach(async () => {
        const produceChunks = async (writeChunk) => {
            writeChunk(Uint8Array.of(2));
            throw new Error("disk full");
        };
        await fileStore.streamFile(PATH, produceChunks).catch(() => {});
    });

    it("keeps the previous content", async () => {
        expect(await readContent()).toEqual([1]);
    });

    it("leaves no temporary file", () => {
        expect(fileStore.listFiles("receipts")).toEqual([PATH]);
    });
});

it("rejects a write that was partial without an error", async () => {
    jest.spyOn(File.prototype, "open").mockReturnValueOnce({ writeBytes: () => {}, close: () => {} });

    await expect(fileStore.writeFile(PATH, Uint8Array.of(2))).rejects.toThrow("0 of 1 bytes");
});

it("lists nothing for a missing directory", () => {
    expect(fileStore.listFiles("exports")).toEqual([]);
});

it("ignores a second deletion", () => {
    fileStore.deleteFile(PATH);
    fileStore.deleteFile(PATH);

    expect(fileStore.hasFile(PATH)).toBe(false);
});
