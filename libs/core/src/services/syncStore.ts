import type { LedgerRecords } from "../records";
import type { SyncCredentials } from "../sync";

export interface SyncStoreStatus {
    /** Null if signed out. */
    account: Omit<SyncCredentials, "password"> | null;
    /** The remote files that the last readRecords call skipped as incomplete, invalid or too large. */
    skippedFileCount: number;
}

/** The user's own cloud storage. A method that cannot complete rejects with a SyncError. */
export interface SyncStore {
    /** Saves credentials only after the server has accepted them. */
    connectAccount(credentials: SyncCredentials): Promise<void>;
    disconnectAccount(): Promise<void>;
    getStatus(): Promise<SyncStoreStatus>;
    readRecords(): Promise<LedgerRecords>;
    /** Adds records to the remote's. It never removes any. */
    writeRecords(records: LedgerRecords): Promise<void>;
    /** Resolves to the size in bytes of each remote file, by attachment id. */
    listAttachmentFiles(): Promise<Map<string, number>>;
    /** Resolves to null if the remote has no such file. */
    readAttachmentFile(attachmentId: string): Promise<Uint8Array | null>;
    writeAttachmentFile(attachmentId: string, content: Uint8Array): Promise<void>;
    deleteAttachmentFile(attachmentId: string): Promise<void>;
}
