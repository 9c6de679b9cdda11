import type { FileStore, WriteChunk } from "@gigtally/core";
import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";

export const deleteExistingFile = (file: File): void => {
    if (file.exists) {
        file.delete();
    }
};

/** Reads a temporary file that an Expo module has written, and deletes it. */
export const consumeTemporaryFile = async (uri: string): Promise<Uint8Array> => {
    const file = new File(uri);
    try {
        return await file.bytes();
    } finally {
        deleteExistingFile(file);
    }
};

/** Uses a FileHandle, because File.write in append mode crashes on iOS when the disk is full. */
const writeChunks = async (file: File, produceChunks: (writeChunk: WriteChunk) => Promise<void>): Promise<void> => {
    file.create({ intermediates: true });
    const handle = file.open();
    let byteCount = 0;
    try {
        await produceChunks((chunk) => {
            handle.writeBytes(chunk);
            byteCount += chunk.length;
        });
    } finally {
        handle.close();
    }
    // On Android the write that fills the disk can be partial without an error.
    if (file.size !== byteCount) {
        throw new Error(`${file.name} has ${file.size} of ${byteCount} bytes`);
    }
};

export const createFileStore = (rootName: "document" | "cache"): FileStore => {
    const getFile = (path: string): File => new File(Paths[rootName], path);

    const moveFile = (fromPath: string, toPath: string): Promise<void> =>
        getFile(fromPath).move(getFile(toPath), { overwrite: true });

    const streamFile: FileStore["streamFile"] = async (path, produceChunks) => {
        const temporaryPath = `${path}.${randomUUID()}.tmp`;
        try {
            await writeChunks(getFile(temporaryPath), produceChunks);
            await moveFile(temporaryPath, path);
        } finally {
            deleteExistingFile(getFile(temporaryPath));
        }
    };

    return {
        getUri: (path) => getFile(path).uri,
        hasFile: (path) => getFile(path).exists,
        listFiles(directoryPath) {
            const directory = new Directory(Paths[rootName], directoryPath);
            return directory.exists ? directory.list().map(({ name }) => `${directoryPath}/${name}`) : [];
        },
        readBytes: (path) => getFile(path).bytes(),
        readText: (path) => getFile(path).text(),
        writeFile: (path, content) => streamFile(path, async (writeChunk) => writeChunk(content)),
        streamFile,
        moveFile,
        deleteFile: (path) => deleteExistingFile(getFile(path)),
    };
};
