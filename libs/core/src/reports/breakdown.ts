import { CHIP_ID_FIELDS, type ChipKind, type ChipsById } from "../chips";
import { groupItems } from "../collections";
import type { DateRange } from "../dates";
import { type Entry, filterExpenses, filterIncome, type IncomeBasis } from "../entries";
import type { Decimal } from "../money";
import { addTotals, type ConversionContext, sumEntries, type Total } from "../rates";
import { normalizeText } from "../text";

export interface BreakdownSlice {
    /** Null for entries without a chip. */
    label: string | null;
    value: Decimal;
    /** From 0 to 1. */
    share: number;
}

export interface Breakdown {
    /** Largest first. */
    slices: BreakdownSlice[];
    total: Total;
}

export interface BreakdownOptions {
    chipKind: ChipKind;
    basis: IncomeBasis;
    range: DateRange;
}

/** Sums income or expenses by chip. Chips with equal labels, which sync can produce, share a slice. */
export const computeBreakdown = (
    entries: readonly Entry[],
    { chipKind, basis, range }: BreakdownOptions,
    chipsById: ChipsById,
    context: ConversionContext
): Breakdown => {
    const includedEntries =
        chipKind === "expense_category" ? filterExpenses(entries, range) : filterIncome(entries, basis, range);
    const entriesByChip = groupItems(includedEntries, (entry) => entry[CHIP_ID_FIELDS[chipKind]] ?? "");
    const chipTotals = [...entriesByChip].map(([chipId, chipEntries]) => ({
        label: chipsById[chipId]?.label ?? null,
        ...sumEntries(chipEntries, context),
    }));
    const total = addTotals(chipTotals);
    const slices = [...groupItems(chipTotals, ({ label }) => normalizeText(label ?? "")).values()]
        .map((labelTotals) => ({ label: labelTotals[0]?.label ?? null, value: addTotals(labelTotals).value }))
        .filter(({ value }) => !value.isZero())
        .sort((left, right) => right.value.comparedTo(left.value))
        .map((slice) => ({ ...slice, share: slice.value.dividedBy(total.value).toNumber() }));
    return { slices, total };
};
