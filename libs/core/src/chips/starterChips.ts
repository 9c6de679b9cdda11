import type { IsoTimestamp } from "../dates";
import { EPOCH_TIMESTAMP } from "../records";
import { type Chip, CHIP_KINDS } from "./types";

/** Identical on every device, so that sync merges starter chips instead of duplicating them. */
export const STARTER_CHIP_IDS = {
    video: "00000000-0000-4000-8000-000000000101",
    blog: "00000000-0000-4000-8000-000000000102",
    commissions: "00000000-0000-4000-8000-000000000103",
    sponsorship: "00000000-0000-4000-8000-000000000201",
    adRevenue: "00000000-0000-4000-8000-000000000202",
    sales: "00000000-0000-4000-8000-000000000203",
    equipment: "00000000-0000-4000-8000-000000000301",
    software: "00000000-0000-4000-8000-000000000302",
    travel: "00000000-0000-4000-8000-000000000303",
} as const;

export type StarterChipLabels = Record<keyof typeof STARTER_CHIP_IDS, string>;

const STARTER_CHIP_NAMES = {
    platform: ["video", "blog", "commissions"],
    income_type: ["sponsorship", "adRevenue", "sales"],
    expense_category: ["equipment", "software", "travel"],
} as const;

/** The epoch field timestamps lose every merge against an edit made on another device. */
export const createStarterChips = (labels: StarterChipLabels, now: IsoTimestamp): Chip[] =>
    CHIP_KINDS.flatMap((kind) =>
        STARTER_CHIP_NAMES[kind].map((name, sortIndex) => ({
            id: STARTER_CHIP_IDS[name],
            kind,
            label: labels[name],
            sortIndex,
            archived: false,
            createdAt: now,
            updatedAt: now,
            fieldUpdatedAt: { label: EPOCH_TIMESTAMP, sortIndex: EPOCH_TIMESTAMP, archived: EPOCH_TIMESTAMP },
        }))
    );
