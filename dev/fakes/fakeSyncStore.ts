import { EMPTY_RECORDS, mergeRecords, SyncError, type SyncStore, type SyncStoreStatus } from "@gigtally/core";
import type { FakeModes } from "./fakeModes";

/** The only login that the fake accepts, with any https address. */
export const TEST_LOGIN = { userName: "demo", password: "gigtally-demo" };

export type FakeSyncStore = SyncStore & FakeModes<"succeed" | "signedOut" | "storageFull" | "offline">;

export const createFakeSyncStore = (): FakeSyncStore => {
    const files = new Map<string, Uint8Array>();
    let records = EMPTY_RECORDS;
    let account: SyncStoreStatus["account"] = null;

    const handleRequest = async <Result>(isAuthorized: boolean, getResult: () => Result): Promise<Result> => {
        if (fake.mode !== "succeed") {
            throw new SyncError(fake.mode, `mode is ${fake.mode}`);
        }
        if (!isAuthorized) {
            throw new SyncError("signedOut", "the credentials are missing or differ from TEST_LOGIN");
        }
        return getResult();
    };

    const fake: FakeSyncStore = {
        modes: ["succeed", "signedOut", "storageFull", "offline"],
        mode: "succeed",
        connectAccount: ({ serverUrl, userName, password }) =>
            handleRequest(userName === TEST_LOGIN.userName && password === TEST_LOGIN.password, () => {
                account = { serverUrl, userName };
            }),
        async disconnectAccount() {
            account = null;
        },
        getStatus: async () => ({ account, skippedFileCount: 0 }),
        readRecords: () => handleRequest(account !== null, () => records),
        writeRecords: (newRecords) =>
            handleRequest(account !== null, () => {
                records = mergeRecords([records, newRecords]);
            }),
        listAttachmentFiles: async () => new Map([...files].map(([id, content]) => [id, content.length])),
        readAttachmentFile: async (id) => files.get(id) ?? null,
        writeAttachmentFile: async (id, content) => void files.set(id, content),
        deleteAttachmentFile: async (id) => void files.delete(id),
    };
    return fake;
};
