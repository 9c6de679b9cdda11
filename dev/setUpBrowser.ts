import "./browser.css";
import type { Services } from "@gigtally/core";
import { listCommands } from "./commands";
import { createDevServices } from "./createDevServices";
import { browserPdfPrinter, browserShareSheet, createBlobUri } from "./fakes/browserFiles";
import { browserImages } from "./fakes/browserImages";
import { createFakeFileStore } from "./fakes/fakeFileStore";
import { createFakeNotifications } from "./fakes/fakeNotifications";
import { createSampleRateSource } from "./fakes/sampleRateSource";

/** Replaces what a browser lacks, and runs the commands that the query string names. */
export const setUpBrowser = async (): Promise<Services> => {
    const services: Services = {
        ...createDevServices(),
        documentFiles: createFakeFileStore(createBlobUri),
        cacheFiles: createFakeFileStore(createBlobUri),
        rateSource: createSampleRateSource(),
        notifications: createFakeNotifications(),
        images: browserImages,
        pdfPrinter: browserPdfPrinter,
        shareSheet: browserShareSheet,
    };
    const query = new URLSearchParams(window.location.search);
    for (const { name, value, runCommand } of listCommands(services)) {
        if (query.get(name) === value) {
            await runCommand();
        }
    }
    return services;
};
