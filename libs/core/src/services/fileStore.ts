export type WriteChunk = (chunk: Uint8Array) => void;

/** The files under one root directory. Every path is relative to that root, and a write creates parent directories. */
export interface FileStore {
    /** Returns the absolute URI of path, for an Image or the share sheet. It is valid only until the app restarts. */
    getUri(path: string): string;
    hasFile(path: string): boolean;
    /** Returns the paths of the files in directory, or an empty array if directory does not exist. */
    listFiles(directory: string): string[];
    readBytes(path: string): Promise<Uint8Array>;
    readText(path: string): Promise<string>;
    /** Replaces the file through a temporary file, so that path never holds partial content. */
    writeFile(path: string, content: Uint8Array): Promise<void>;
    /** Like writeFile, for content that produceChunks emits in pieces. If it rejects, no file is left. */
    streamFile(path: string, produceChunks: (writeChunk: WriteChunk) => Promise<void>): Promise<void>;
    moveFile(fromPath: string, toPath: string): Promise<void>;
    /** Does nothing if path does not exist. */
    deleteFile(path: string): void;
}
