import type { IsoTimestamp } from "../dates";
import { chooseFixedRate, getFixedRateOnSave, type StoredRates } from "../rates";
import { editRecord } from "../records";
import { type Entry, ENTRY_FIELD_UNITS, type EntryFields, type FixedRateFields } from "./types";

export const createEntry = (
    fields: EntryFields & Pick<Entry, "id" | "caseNumber">,
    storedRates: StoredRates,
    now: IsoTimestamp
): Entry => ({
    ...fields,
    ...chooseFixedRate(fields, storedRates, now),
    createdAt: now,
    updatedAt: now,
    fieldUpdatedAt: {},
    deleted: false,
});

/** Returns the fields of editedFields that differ from initialFields, each with the rest of its unit. */
export const getChangedFields = <Fields extends Partial<Entry>>(
    initialFields: Fields,
    editedFields: Fields
): Partial<Fields> => {
    const changedNames: string[] = (Object.keys(editedFields) as (keyof Entry)[])
        .filter((name) => editedFields[name] !== initialFields[name])
        .flatMap((name) => ENTRY_FIELD_UNITS.find((unit) => unit.includes(name)) ?? [name]);
    return Object.fromEntries(
        Object.entries(editedFields).filter(([name]) => changedNames.includes(name))
    ) as Partial<Fields>;
};

/** Applies changes, and chooses the fixed rate again only if earnedDate, rateMode or currency changes. */
export const editEntry = (
    entry: Entry,
    changes: Partial<EntryFields>,
    storedRates: StoredRates,
    now: IsoTimestamp
): Entry => {
    const rateFields = getFixedRateOnSave(entry, { ...entry, ...changes }, storedRates, now);
    return editRecord<Entry>(entry, { ...changes, ...getChangedFields<FixedRateFields>(entry, rateFields) }, now);
};

export const createTombstone = (entry: Entry, now: IsoTimestamp): Entry =>
    editRecord(entry, { deleted: true, name: "", notes: "", amountMinor: null }, now);
