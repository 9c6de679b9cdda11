import { createDecimal, type Decimal } from "../money";
import type { EntryFields } from "./types";

export const applyEntrySign = (entry: Pick<EntryFields, "kind">, value: Decimal): Decimal =>
    entry.kind === "expense" ? value.negated() : value;

/** Returns the amount in the entry's own currency, negative for an expense, or null if it has no value yet. */
export const getSignedAmount = (entry: Pick<EntryFields, "kind" | "amountMinor">): Decimal | null =>
    entry.amountMinor === null ? null : applyEntrySign(entry, createDecimal(entry.amountMinor));
