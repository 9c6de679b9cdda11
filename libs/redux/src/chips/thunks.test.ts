import { createSeededServices, launchStore } from "@gigtally/test/testStore";
import fc from "fast-check";
import { selectOrderedChips } from "./selectors";
import { addChip, moveChip, restoreChip, setChipArchived } from "./thunks";

const getLabels = (chips) => chips.map(({ label }) => label);

/** Applies operation to store, and returns the labels expected afterwards from those expected before. */
const applyOperation = (store, { active, archived }, { type, label, toIndex }) => {
    const chipId = Object.values(store.getState().chips.entities).find((chip) => chip.label === label)?.id;
    const otherActive = active.filter((other) => other !== label);
    const withLabelLast = { active: [...otherActive, label], archived: archived.filter((other) => other !== label) };
    if (type === "add") {
        store.dispatch(addChip("platform", label));
        return active.includes(label) ? { active, archived } : withLabelLast;
    }
    if (type === "restore" && archived.includes(label)) {
        store.dispatch(restoreChip(chipId));
        return withLabelLast;
    }
    if (type === "archive" && active.includes(label)) {
        store.dispatch(setChipArchived(chipId, true));
        return { active: otherActive, archived: [...archived, label].sort() };
    }
    if (type === "move" && active.includes(label)) {
        store.dispatch(moveChip(chipId, toIndex));
        return { active: otherActive.toSpliced(toIndex, 0, label), archived };
    }
    return { active, archived };
};

it("keeps each chip exactly once and in the expected order through any add, move, archive and restore", async () => {
    const operation = fc.record({
        type: fc.constantFrom("add", "move", "archive", "restore"),
        label: fc.constantFrom("A", "B", "C", "D", "E"),
        toIndex: fc.nat(4),
    });
    const property = fc.asyncProperty(fc.array(operation, { minLength: 20, maxLength: 60 }), async (operations) => {
        const store = await launchStore(await createSeededServices({ chips: [] }));

        const expectedLabels = operations.reduce((labels, step) => applyOperation(store, labels, step), {
            active: [],
            archived: [],
        });

        const { activeChips, archivedChips } = selectOrderedChips(store.getState(), "platform");
        expect({ active: getLabels(activeChips), archived: getLabels(archivedChips).sort() }).toEqual(expectedLabels);
    });

    await fc.assert(property, { seed: 1, numRuns: 100 });
});
