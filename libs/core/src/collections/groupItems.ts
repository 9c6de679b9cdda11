/** Groups items by key, in order, and omits those whose key is null. Hermes has no Map.groupBy. */
export const groupItems = <Item, Key>(items: readonly Item[], getKey: (item: Item) => Key | null): Map<Key, Item[]> => {
    const groups = new Map<Key, Item[]>();
    for (const item of items) {
        const key = getKey(item);
        if (key === null) {
            continue;
        }
        const group = groups.get(key);
        if (group === undefined) {
            groups.set(key, [item]);
        } else {
            group.push(item);
        }
    }
    return groups;
};
