import { Buffer } from "buffer";
import type { FileStore } from "@gigtally/core";
import type { FakeModes } from "./fakeModes";

export interface FakeFileStore extends FileStore, FakeModes<"succeed" | "diskFull"> {
    /** The content of each file, by path. */
    files: Map<string, Uint8Array>;
}

export const createFakeFileStore = (createUri: (path: string, content: Uint8Array) => string): FakeFileStore => {
    const getContent = (path: string): Uint8Array => {
        const content = fake.files.get(path);
        if (content === undefined) {
            throw new Error(`no file has the path ${path}`);
        }
        return content;
    };
    const fake: FakeFileStore = {
        modes: ["succeed", "diskFull"],
        mode: "succeed",
        files: new Map(),
        getUri: (path) => createUri(path, getContent(path)),
        hasFile: (path) => fake.files.has(path),
        listFiles: (directory) => [...fake.files.keys()].filter((path) => path.startsWith(`${directory}/`)),
        readBytes: async (path) => getContent(path),
        readText: async (path) => Buffer.from(getContent(path)).toString(),
        writeFile: (path, content) => fake.streamFile(path, async (writeChunk) => writeChunk(content)),
        async streamFile(path, produceChunks) {
            const chunks: Uint8Array[] = [];
            await produceChunks((chunk) => {
                if (fake.mode === "diskFull") {
                    throw new Error(`no space is left for ${path}`);
                }
                chunks.push(chunk);
            });
            fake.files.set(path, new Uint8Array(Buffer.concat(chunks)));
        },
        async moveFile(fromPath, toPath) {
            fake.files.set(toPath, getContent(fromPath));
            fake.files.delete(fromPath);
        },
        deleteFile: (path) => void fake.files.delete(path),
    };
    return fake;
};
