export type SyncPauseReason = "signedOut" | "storageFull" | "offline" | "notWebDav" | "failed";

export class SyncError extends Error {
    readonly reason: SyncPauseReason;

    constructor(reason: SyncPauseReason, message: string) {
        super(message);
        this.name = "SyncError";
        this.reason = reason;
    }
}

export const getSyncPauseReason = (error: unknown): SyncPauseReason =>
    error instanceof SyncError ? error.reason : "failed";
