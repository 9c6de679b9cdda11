import { type SyncCredentials, SyncError, type SyncStore } from "@gigtally/core";
import { createRecordLog, type LogCrypto, type RecordLog } from "./recordLog";
import { createWebDavClient, type WebDavClient } from "./webDavClient";

const RECEIPT_DIRECTORY = "gigtally-v1/receipts/";
const RECEIPT_EXTENSION = ".jpg";

export interface CredentialStore {
    /** Resolves to null if no credentials are stored or they are unreadable. */
    readCredentials(): Promise<SyncCredentials | null>;
    writeCredentials(credentials: SyncCredentials): Promise<void>;
    deleteCredentials(): Promise<void>;
}

interface Connection {
    client: WebDavClient;
    log: RecordLog;
}

const getRemoteReceiptPath = (attachmentId: string): string => RECEIPT_DIRECTORY + attachmentId + RECEIPT_EXTENSION;

export const createWebDavSyncStore = (credentialStore: CredentialStore, crypto: LogCrypto): SyncStore => {
    let connection: Connection | null = null;
    let skippedFileCount = 0;

    const getConnection = async (): Promise<Connection> => {
        if (connection === null) {
            const credentials = await credentialStore.readCredentials();
            if (credentials === null) {
                throw new SyncError("signedOut", "credentialStore has no credentials");
            }
            const client = createWebDavClient(credentials);
            connection = { client, log: createRecordLog(client, crypto) };
        }
        return connection;
    };

    return {
        async connectAccount(credentials) {
            if ((await createWebDavClient(credentials).listFiles("")) === null) {
                throw new SyncError("notWebDav", "PROPFIND of serverUrl returned status 404");
            }
            await credentialStore.writeCredentials(credentials);
            connection = null;
        },
        async disconnectAccount() {
            await credentialStore.deleteCredentials();
            connection = null;
            skippedFileCount = 0;
        },
        async getStatus() {
            const credentials = await credentialStore.readCredentials();
            const account = credentials && { serverUrl: credentials.serverUrl, userName: credentials.userName };
            return { account, skippedFileCount };
        },
        async readRecords() {
            const { log } = await getConnection();
            const result = await log.readRecords();
            skippedFileCount = result.skippedFileCount;
            return result.records;
        },
        async writeRecords(records) {
            const { log } = await getConnection();
            await log.appendRecords(records);
        },
        async listAttachmentFiles() {
            const { client } = await getConnection();
            const files = (await client.listFiles(RECEIPT_DIRECTORY)) ?? [];
            const receiptFiles = files.filter(({ name }) => name.endsWith(RECEIPT_EXTENSION));
            return new Map(receiptFiles.map(({ name, bytes }) => [name.slice(0, -RECEIPT_EXTENSION.length), bytes]));
        },
        async readAttachmentFile(attachmentId) {
            const { client } = await getConnection();
            return client.readBytes(getRemoteReceiptPath(attachmentId));
        },
        async writeAttachmentFile(attachmentId, content) {
            const { client } = await getConnection();
            await client.writeFile(getRemoteReceiptPath(attachmentId), content);
        },
        async deleteAttachmentFile(attachmentId) {
            const { client } = await getConnection();
            await client.deleteFile(getRemoteReceiptPath(attachmentId));
        },
    };
};
