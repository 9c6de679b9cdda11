import { createEcbRateSource, createWebDavSyncStore } from "@gigtally/api";
import type { Services } from "@gigtally/core";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { storeBillingModule } from "../../modules/store-billing";
import { createBilling } from "./billing";
import { credentialStore } from "./credentialStore";
import { device } from "./device";
import { createFileStore } from "./fileStore";
import { haptics } from "./haptics";
import { images } from "./images";
import { logCrypto } from "./logCrypto";
import { createNotifications } from "./notifications";
import { pdfPrinter } from "./pdfPrinter";
import { shareSheet } from "./shareSheet";

export const createServices = (): Services => ({
    device,
    storage: AsyncStorage,
    documentFiles: createFileStore("document"),
    cacheFiles: createFileStore("cache"),
    rateSource: createEcbRateSource(),
    syncStore: createWebDavSyncStore(credentialStore, logCrypto),
    billing: createBilling(storeBillingModule),
    notifications: createNotifications(),
    images,
    pdfPrinter,
    shareSheet,
    haptics,
});
