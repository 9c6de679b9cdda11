import { randomUUID } from "node:crypto";
import type { DeviceLocale, Services } from "@gigtally/core";
import { createFakeBilling } from "@gigtally/dev/fakes/fakeBilling";
import { createFakeFileStore } from "@gigtally/dev/fakes/fakeFileStore";
import { createFakeNotifications } from "@gigtally/dev/fakes/fakeNotifications";
import { createFakeSyncStore } from "@gigtally/dev/fakes/fakeSyncStore";
import { createFakeRateSource } from "./fakeRateSource";
import { createFakeStorage } from "./fakeStorage";

const DEFAULT_LOCALE: DeviceLocale = {
    languageTags: ["en-US"],
    regionCode: "US",
    currencyCode: "USD",
    decimalSeparator: ".",
    timeZone: "UTC",
};

/** Returns the services of an empty, offline device. A test spies on the methods that it observes or scripts. */
export const createFakeServices = (locale: Partial<DeviceLocale> = {}): Services => ({
    device: {
        getLocale: () => ({ ...DEFAULT_LOCALE, ...locale }),
        createId: randomUUID,
        openSystemSettings: async () => {},
    },
    storage: createFakeStorage(),
    documentFiles: createFakeFileStore((path) => `file:///A/Documents/${path}`),
    cacheFiles: createFakeFileStore((path) => `file:///A/Caches/${path}`),
    rateSource: createFakeRateSource(),
    syncStore: createFakeSyncStore(),
    billing: createFakeBilling(),
    notifications: createFakeNotifications(),
    images: {
        pickImages: async () => [],
        deletePickedImage: () => {},
        encodeJpeg: async (uri) => new TextEncoder().encode(uri),
    },
    pdfPrinter: { printHtml: async (html) => new TextEncoder().encode(html) },
    shareSheet: { shareText: async () => {}, shareFile: async () => {} },
    haptics: { playImpactFeedback: () => {}, playSelectionFeedback: () => {} },
});
