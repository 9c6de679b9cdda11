import { createTombstone } from "@gigtally/core";
import { buildAttachment, buildEntry, NOW } from "@gigtally/test/builders";
import { createSeededServices, launchStore } from "@gigtally/test/testStore";

beforeEach(() => jest.useFakeTimers());

it("deletes at launch the receipt file of an entry whose delete was interrupted", async () => {
    const entry = createTombstone(buildEntry(), NOW);
    const services = await createSeededServices({ entries: [entry], attachments: [buildAttachment(entry)] });

    await launchStore(services);
    await jest.advanceTimersByTimeAsync(0);

    expect(services.documentFiles.listFiles("receipts")).toEqual([]);
});
