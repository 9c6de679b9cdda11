import type { KeyValueStorage } from "@gigtally/core";

export interface FakeStorage extends KeyValueStorage {
    items: Map<string, string>;
    /** Every key written so far, in order. */
    writtenKeys: string[];
    /** The count of keys that can still be written. Like on iOS, multiSet can stop partway. */
    remainingWriteCount: number;
}

export const createFakeStorage = (initialItems: Iterable<[string, string]> = []): FakeStorage => {
    const fake: FakeStorage = {
        items: new Map(initialItems),
        writtenKeys: [],
        remainingWriteCount: Infinity,
        getAllKeys: async () => [...fake.items.keys()],
        multiGet: async (keys) => keys.map((key) => [key, fake.items.get(key) ?? null]),
        async multiSet(pairs) {
            if (pairs.length === 0) {
                throw new Error("pairs is empty");
            }
            for (const [key, value] of pairs) {
                if (fake.remainingWriteCount <= 0) {
                    throw new Error(`remainingWriteCount is 0 at key ${key}`);
                }
                fake.remainingWriteCount -= 1;
                fake.items.set(key, value);
                fake.writtenKeys.push(key);
            }
        },
    };
    return fake;
};
