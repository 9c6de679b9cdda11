import type { CredentialStore } from "@gigtally/api";
import type { SyncCredentials } from "@gigtally/core";
import { deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";

const CREDENTIALS_KEY = "webdav-credentials";

export const credentialStore: CredentialStore = {
    async readCredentials() {
        // A restored Android backup holds the encrypted value without its key, and the read rejects.
        const text = await getItemAsync(CREDENTIALS_KEY).catch(() => null);
        return text === null ? null : (JSON.parse(text) as SyncCredentials);
    },
    writeCredentials: (credentials) => setItemAsync(CREDENTIALS_KEY, JSON.stringify(credentials)),
    deleteCredentials: () => deleteItemAsync(CREDENTIALS_KEY),
};
