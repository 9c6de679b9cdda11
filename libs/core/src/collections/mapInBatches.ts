const BATCH_SIZE = 250;

/** Calls mapBatch on consecutive slices of items, and yields between them so that the screen can update. */
export const mapInBatches = async <Item, Result>(
    items: readonly Item[],
    mapBatch: (batch: Item[]) => Result
): Promise<Result[]> => {
    const results: Result[] = [];
    for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
        if (startIndex > 0) {
            await new Promise((resolve) => setTimeout(resolve, 0));
        }
        results.push(mapBatch(items.slice(startIndex, startIndex + BATCH_SIZE)));
    }
    return results;
};
