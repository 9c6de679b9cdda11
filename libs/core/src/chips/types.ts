import type { TimestampedRecord } from "../records";

export const CHIP_KINDS = ["platform", "income_type", "expense_category"] as const;
export type ChipKind = (typeof CHIP_KINDS)[number];

export interface Chip extends TimestampedRecord {
    kind: ChipKind;
    label: string;
    sortIndex: number;
    archived: boolean;
}

export type ChipsById = Readonly<Record<string, Chip>>;

/** The Entry field that references a chip of each kind. */
export const CHIP_ID_FIELDS = {
    platform: "platformId",
    income_type: "typeId",
    expense_category: "categoryId",
} as const satisfies Record<ChipKind, string>;
