import type { Services } from "@gigtally/core";
import { createServices } from "@gigtally/mobile/src/services/createServices";
import { createFakeBilling } from "./fakes/fakeBilling";
import { createFakeSyncStore } from "./fakes/fakeSyncStore";

/** The real services, except for those that need a store account or a server. */
export const createDevServices = (): Services => ({
    ...createServices(),
    billing: createFakeBilling(),
    syncStore: createFakeSyncStore(),
});
