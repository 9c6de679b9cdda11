import { createAttachment, createStarterChips, EMPTY_RECORDS } from "@gigtally/core";
import { TRANSLATIONS } from "@gigtally/translations";

export const CREATED_AT = "2024-05-01T00:00:00.000Z";
export const NOW = "2024-05-10T12:00:00.000Z";
export const TODAY = "2024-05-10";

let idCount = 0;

/** Returns a UUID whose first two characters, which select its storage shard, differ between consecutive calls. */
export const buildId = () => {
    idCount += 1;
    return `${(idCount % 256).toString(16).padStart(2, "0")}000000-0000-4000-9000-${String(idCount).padStart(12, "0")}`;
};

export const buildEntryFields = (overrides = {}) => ({
    kind: "income",
    name: "Logo design",
    autoNamed: false,
    amountMinor: "100",
    currency: "EUR",
    rateMode: "live",
    status: (overrides.kind ?? "income") === "income" ? "in_progress" : null,
    platformId: null,
    typeId: null,
    categoryId: null,
    earnedDate: TODAY,
    deadline: null,
    expectedPayDate: null,
    paidDate: overrides.status === "paid" ? TODAY : null,
    notes: "",
    deadlineLeadDays: null,
    paymentLeadDays: null,
    ...overrides,
});

export const buildEntry = (overrides = {}) => ({
    id: buildId(),
    caseNumber: 1,
    fixedRate: null,
    fixedRateDate: null,
    fixedRateProvisional: false,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    fieldUpdatedAt: {},
    deleted: false,
    ...buildEntryFields(overrides),
});

export const buildSnapshot = (overrides = {}) => ({
    date: TODAY,
    base: "EUR",
    rates: { USD: "1.08", JPY: "168.5", GBP: "0.86" },
    fetchedAt: NOW,
    ...overrides,
});

/** Returns a USD entry that is earned on snapshot.date and fixed at its rate. */
export const buildFixedEntry = (snapshot, overrides = {}) =>
    buildEntry({
        currency: "USD",
        rateMode: "fixed",
        earnedDate: snapshot.date,
        fixedRateDate: snapshot.date,
        fixedRate: snapshot.rates[overrides.currency ?? "USD"] ?? null,
        ...overrides,
    });

export const buildChip = (overrides = {}) => ({
    id: buildId(),
    kind: "platform",
    label: "Podcast",
    sortIndex: 0,
    archived: false,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    fieldUpdatedAt: {},
    ...overrides,
});

export const buildStarterChips = (language = "en", createdAt = CREATED_AT) =>
    createStarterChips(TRANSLATIONS[language].chips.starters, createdAt);

export const RECEIPT_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0x00, 0x80);

export const buildAttachment = (entry) =>
    createAttachment({ id: buildId(), entryId: entry.id, bytes: RECEIPT_BYTES.length, createdAt: CREATED_AT });

export const buildContext = (overrides = {}) => ({
    refCurrency: "EUR",
    latestSnapshot: null,
    fixedSnapshots: {},
    ...overrides,
});

export const buildRecords = (overrides = {}) => ({ ...EMPTY_RECORDS, ...overrides });

export const indexById = (records) => Object.fromEntries(records.map((record) => [record.id, record]));
