import type { LogCrypto } from "@gigtally/api";
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from "expo-crypto";

export const logCrypto: LogCrypto = {
    createId: randomUUID,
    computeSha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
};
