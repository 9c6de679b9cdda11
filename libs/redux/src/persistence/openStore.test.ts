import { buildEntry } from "@gigtally/test/builders";
import { createFakeServices } from "@gigtally/test/fakes/fakeServices";
import { createSeededServices, readStoredRecords } from "@gigtally/test/testStore";
import { selectEntries } from "../entries/selectors";
import { selectIsFirstLaunch } from "../settings/selectors";
import { openStore } from "./openStore";

const readableEntry = buildEntry({ id: "aa000000-0000-4000-8000-000000000000" });
const damagedEntry = buildEntry({ id: "bb000000-0000-4000-8000-000000000000" });
const DAMAGED_KEY = "gigtally/entries/bb";

const failMigration = () => {
    throw new Error("migration failed");
};

let services;

beforeEach(async () => {
    jest.useFakeTimers();
    services = await createSeededServices({ entries: [readableEntry, damagedEntry] });
});

it("treats empty storage as the first launch", async () => {
    const { store } = await openStore(createFakeServices());

    expect(selectIsFirstLaunch(store.getState())).toBe(true);
});

describe.each([
    {
        fault: "a rejected key listing",
        problem: "readRejected",
        injectFault: (storage) => jest.spyOn(storage, "getAllKeys").mockRejectedValue(new Error("I/O error")),
    },
    {
        fault: "a rejected read",
        problem: "readRejected",
        injectFault: (storage) => jest.spyOn(storage, "multiGet").mockRejectedValue(new Error("I/O error")),
    },
    {
        fault: "a corrupt shard",
        problem: "damaged",
        injectFault: (storage) => storage.items.set(DAMAGED_KEY, '{"version":1,"da'),
    },
    {
        fault: "a shard of the wrong shape",
        problem: "damaged",
        injectFault: (storage) => storage.items.set(DAMAGED_KEY, '{"version":1,"data":[null]}'),
    },
    { fault: "a missing shard", problem: "damaged", injectFault: (storage) => storage.items.delete(DAMAGED_KEY) },
    { fault: "a failed migration", problem: "damaged", migrations: [failMigration] },
    {
        fault: "a newer format",
        problem: "newerFormat",
        injectFault: (storage) => storage.items.set(DAMAGED_KEY, '{"version":99,"data":[]}'),
    },
])("after $fault", ({ problem, injectFault, migrations }) => {
    beforeEach(() => void injectFault?.(services.storage));

    it(`reports the problem ${problem}`, async () => {
        expect((await openStore(services, { migrations })).recovery.problem).toBe(problem);
    });

    it("writes nothing", async () => {
        await openStore(services, { migrations });
        await jest.advanceTimersByTimeAsync(60_000);

        expect(services.storage.writtenKeys).toEqual([]);
    });
});

describe("after a 6-second read", () => {
    let store;

    beforeEach(async () => {
        const { multiGet } = services.storage;
        services.storage.multiGet = (keys) => new Promise((resolve) => setTimeout(() => resolve(multiGet(keys)), 6000));
        const pendingResult = openStore(services);
        await jest.advanceTimersByTimeAsync(60_000);
        ({ store } = await pendingResult);
    });

    it("has every entry", () => {
        expect(selectEntries(store.getState())).toEqual([readableEntry, damagedEntry]);
    });

    it("writes nothing", () => {
        expect(services.storage.writtenKeys).toEqual([]);
    });
});

it("applies migrations to older shards", async () => {
    const addField = (key, data) => (key.includes("/entries/") ? data.map((entry) => ({ ...entry, tags: [] })) : data);

    const { store } = await openStore(services, { migrations: [addField] });

    expect(selectEntries(store.getState())).toMatchObject([{ tags: [] }, { tags: [] }]);
});

describe("with the choice to continue", () => {
    const continueWithCorruptShard = (key) => {
        services.storage.items.set(key, "corrupt text");
        return openStore(services, { recoveryChoice: "continue" });
    };

    it("opens the readable entries at the next launch too", async () => {
        await continueWithCorruptShard(DAMAGED_KEY);

        expect((await readStoredRecords(services)).entries).toEqual([readableEntry]);
    });

    it("preserves the unreadable text under another key", async () => {
        await continueWithCorruptShard(DAMAGED_KEY);

        expect([...services.storage.items]).toContainEqual([
            expect.stringMatching(/^gigtally-unreadable\//),
            "corrupt text",
        ]);
    });

    it.each(["manifest", "settings", "rates", "chips"])(
        "keeps every entry if only the %s shard is corrupt",
        async (shardName) => {
            const { store } = await continueWithCorruptShard(`gigtally/${shardName}`);

            expect(selectEntries(store.getState())).toHaveLength(2);
        }
    );

    it("writes nothing while a read is rejected", async () => {
        jest.spyOn(services.storage, "multiGet").mockRejectedValue(new Error("I/O error"));

        await openStore(services, { recoveryChoice: "continue" });

        expect(services.storage.writtenKeys).toEqual([]);
    });
});
