import "./installBuffer";
import JSZip from "jszip";

export interface ZipFile {
    path: string;
    readBytes(): Promise<Uint8Array>;
}

/**
 * Returns the part of a Node readable stream that jszip uses. jszip resumes one input at a time, and this one reads
 * its file only then, so a single file is in memory. A promise or an array as input would be read at once.
 */
const createLazyStream = (file: ZipFile): NodeJS.ReadableStream => {
    const listeners = new Map<string, (value?: unknown) => void>();
    let hasStarted = false;
    const emitContent = async (): Promise<void> => {
        listeners.get("data")?.(await file.readBytes());
        listeners.get("end")?.();
    };
    const stream = {
        on: (eventName: string, listener: (value?: unknown) => void): unknown => {
            listeners.set(eventName, listener);
            return stream;
        },
        pause: (): void => {},
        resume: (): void => {
            if (!hasStarted) {
                hasStarted = true;
                emitContent().catch(listeners.get("error"));
            }
        },
    };
    return stream as unknown as NodeJS.ReadableStream;
};

/** Passes an uncompressed zip of files to writeChunk. Rejects with the first error of readBytes or writeChunk. */
export const streamZip = (files: readonly ZipFile[], writeChunk: (chunk: Uint8Array) => void): Promise<void> =>
    new Promise((resolve, reject) => {
        const zip = new JSZip();
        for (const file of files) {
            zip.file(file.path, createLazyStream(file), { binary: true, createFolders: false });
        }
        const output = zip.generateInternalStream({ type: "uint8array", compression: "STORE" });
        output
            .on("data", (chunk) => {
                try {
                    writeChunk(chunk);
                } catch (error) {
                    output.pause();
                    reject(error);
                }
            })
            .on("error", reject)
            .on("end", resolve)
            .resume();
    });
