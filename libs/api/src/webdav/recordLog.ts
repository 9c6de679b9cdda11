import { type LedgerRecords, mergeRecords, parseLedgerRecords, SyncError } from "@gigtally/core";
import type { RemoteFile } from "./multistatus";
import { MAX_FILE_BYTES, type WebDavClient } from "./webDavClient";

const LOG_DIRECTORY = "gigtally-v1/log/";
const LOG_FILE_PATTERN = /^[\da-f-]{36}\.[\da-f]{64}\.json$/;
const COMPACTION_FILE_COUNT = 50;
const MAX_LIST_ATTEMPTS = 5;

export interface LogCrypto {
    createId(): string;
    /** Resolves to the lowercase hexadecimal digest of the UTF-8 bytes of text. */
    computeSha256(text: string): Promise<string>;
}

/** A directory of immutable files, "<uuid>.<sha256>.json", whose merge is the remote state. */
export interface RecordLog {
    readRecords(): Promise<{ records: LedgerRecords; skippedFileCount: number }>;
    appendRecords(records: LedgerRecords): Promise<void>;
}

const parseRecords = async (text: string): Promise<LedgerRecords | "invalid"> => {
    try {
        return await parseLedgerRecords(JSON.parse(text));
    } catch {
        return "invalid";
    }
};

export const createRecordLog = (client: WebDavClient, crypto: LogCrypto): RecordLog => {
    /** The valid files of the last listing, and those written since. */
    const recordsByFileName = new Map<string, LedgerRecords>();

    const downloadFile = async ({ name, bytes }: RemoteFile): Promise<LedgerRecords | "invalid" | "missing"> => {
        if (bytes > MAX_FILE_BYTES) {
            return "invalid";
        }
        const text = await client.readText(LOG_DIRECTORY + name);
        if (text === null) {
            return "missing";
        }
        return name.endsWith(`.${await crypto.computeSha256(text)}.json`) ? parseRecords(text) : "invalid";
    };

    /** Makes the cache match files. Returns false if another device's compaction has deleted one of them. */
    const cacheFiles = async (files: readonly RemoteFile[]): Promise<boolean> => {
        for (const cachedName of recordsByFileName.keys()) {
            if (!files.some(({ name }) => name === cachedName)) {
                recordsByFileName.delete(cachedName);
            }
        }
        let isListingCurrent = true;
        for (const file of files.filter(({ name }) => !recordsByFileName.has(name))) {
            const content = await downloadFile(file);
            if (content === "missing") {
                isListingCurrent = false;
            } else if (content !== "invalid") {
                recordsByFileName.set(file.name, content);
            }
        }
        return isListingCurrent;
    };

    const uploadFile = async (records: LedgerRecords): Promise<{ path: string; text: string }> => {
        const text = JSON.stringify(records);
        if (new TextEncoder().encode(text).length > MAX_FILE_BYTES) {
            throw new SyncError("failed", `records exceed ${MAX_FILE_BYTES} bytes, so no reader would accept the file`);
        }
        const name = `${crypto.createId()}.${await crypto.computeSha256(text)}.json`;
        const path = LOG_DIRECTORY + name;
        try {
            await client.writeFile(path, text);
        } catch (error) {
            // A failed PUT can leave a truncated file. If it cannot be deleted, readers skip it.
            await client.deleteFile(path).catch(() => {});
            throw error;
        }
        recordsByFileName.set(name, records);
        return { path, text };
    };

    const compactFiles = async (): Promise<void> => {
        const mergedNames = [...recordsByFileName.keys()];
        const { path, text } = await uploadFile(mergeRecords([...recordsByFileName.values()]));
        if ((await client.readText(path)) !== text) {
            recordsByFileName.clear();
            return;
        }
        for (const name of mergedNames) {
            await client.deleteFile(LOG_DIRECTORY + name);
            recordsByFileName.delete(name);
        }
    };

    return {
        async readRecords() {
            for (let attempt = 1; attempt <= MAX_LIST_ATTEMPTS; attempt += 1) {
                const listing = (await client.listFiles(LOG_DIRECTORY)) ?? [];
                const files = listing.filter(({ name }) => LOG_FILE_PATTERN.test(name));
                if (await cacheFiles(files)) {
                    const records = mergeRecords([...recordsByFileName.values()]);
                    return { records, skippedFileCount: files.length - recordsByFileName.size };
                }
            }
            throw new SyncError("failed", `${LOG_DIRECTORY} changed during each of ${MAX_LIST_ATTEMPTS} reads`);
        },
        async appendRecords(records) {
            await uploadFile(records);
            if (recordsByFileName.size > COMPACTION_FILE_COUNT) {
                await compactFiles();
            }
        },
    };
};
