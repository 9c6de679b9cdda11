import {
    addDays,
    createEntry,
    type EntryFields,
    getLocalDate,
    type IsoDate,
    type Services,
    STARTER_CHIP_IDS as CHIP_IDS,
} from "@gigtally/core";
import {
    completeFirstLaunch,
    openStore,
    recordsUpserted,
    selectHasEntries,
    settingsChanged,
    waitForStorage,
} from "@gigtally/redux";
import { createSampleSnapshot } from "./fakes/sampleRateSource";

type SampleFields = Partial<EntryFields> & Pick<EntryFields, "name" | "earnedDate">;

const DEFAULT_FIELDS = {
    kind: "income",
    autoNamed: false,
    amountMinor: null,
    currency: "EUR",
    rateMode: "fixed",
    status: null,
    platformId: null,
    typeId: null,
    categoryId: null,
    deadline: null,
    expectedPayDate: null,
    paidDate: null,
    notes: "",
    deadlineLeadDays: null,
    paymentLeadDays: null,
} as const;

const SPONSORED_VIDEO = { platformId: CHIP_IDS.video, typeId: CHIP_IDS.sponsorship };
const COMMISSION = { platformId: CHIP_IDS.commissions, typeId: CHIP_IDS.sales };

/** getDate takes a count of days from today. */
const listRecentEntries = (getDate: (dayOffset: number) => IsoDate): SampleFields[] => [
    {
        ...COMMISSION,
        name: "Album cover",
        amountMinor: "85000",
        currency: "JPY",
        rateMode: "live",
        status: "in_progress",
        earnedDate: getDate(0),
        deadline: getDate(2),
        expectedPayDate: getDate(43),
        deadlineLeadDays: 1,
    },
    {
        ...SPONSORED_VIDEO,
        name: "Spring campaign video",
        amountMinor: "1200",
        currency: "USD",
        status: "awaiting",
        earnedDate: getDate(-4),
        deadline: getDate(-4),
        expectedPayDate: getDate(-2),
        paymentLeadDays: 3,
        notes: "Invoice 014 sent to the agency.",
    },
    { ...SPONSORED_VIDEO, name: "Camera bag review", kind: "barter", earnedDate: getDate(-5) },
    {
        name: "Microphone",
        kind: "expense",
        amountMinor: "129",
        categoryId: CHIP_IDS.equipment,
        earnedDate: getDate(-5),
    },
    {
        name: "Newsletter feature",
        amountMinor: "350",
        status: "paid",
        platformId: CHIP_IDS.blog,
        earnedDate: getDate(-6),
        paidDate: getDate(0),
    },
    {
        ...COMMISSION,
        name: "貼圖設計 Sticker set",
        amountMinor: "8000",
        currency: "TWD",
        status: "in_progress",
        earnedDate: getDate(-33),
        deadline: getDate(-1),
    },
    {
        name: "Workshop slides",
        amountMinor: "420",
        status: "awaiting",
        earnedDate: getDate(-12),
        expectedPayDate: getDate(4),
    },
    {
        ...COMMISSION,
        name: "Podcast intro",
        amountMinor: "300",
        currency: "USD",
        status: "awaiting",
        earnedDate: getDate(-15),
        expectedPayDate: getDate(24),
    },
    {
        ...SPONSORED_VIDEO,
        name: "Travel series",
        amountMinor: "2400",
        currency: "GBP",
        status: "pitched",
        earnedDate: getDate(-18),
        deadline: getDate(30),
    },
    {
        name: "Creator conference",
        kind: "expense",
        amountMinor: "1480",
        categoryId: CHIP_IDS.travel,
        earnedDate: getDate(-240),
    },
];

const listEntriesOfPastMonth = (earnedDate: IsoDate, monthIndex: number): SampleFields[] => {
    const payment = { earnedDate, status: "paid", paidDate: addDays(earnedDate, 21) } as const;
    return [
        {
            ...payment,
            name: "Channel ad revenue",
            amountMinor: `${520 - monthIndex * 31}.42`,
            currency: "USD",
            platformId: CHIP_IDS.video,
            typeId: CHIP_IDS.adRevenue,
        },
        { ...payment, ...COMMISSION, name: "Character illustration", amountMinor: `${240 + (monthIndex % 4) * 170}` },
        { name: "Editing software", kind: "expense", amountMinor: "24.99", categoryId: CHIP_IDS.software, earnedDate },
    ];
};

/** Completes the first launch in EUR and stores a year of entries. It does nothing to a ledger that has entries. */
export const loadSampleLedger = async (services: Services): Promise<void> => {
    const result = await openStore(services);
    if (!("store" in result) || selectHasEntries(result.store.getState())) {
        return;
    }
    const now = new Date().toISOString();
    const today = getLocalDate(now, services.device.getLocale().timeZone);
    const pastEntries = Array.from({ length: 11 }, (_, index) =>
        listEntriesOfPastMonth(addDays(today, -30 * (index + 1)), index)
    );
    const samples = [...listRecentEntries((dayOffset) => addDays(today, dayOffset)), ...pastEntries.flat()];
    const fixedSnapshots = Object.fromEntries(
        samples.map(({ earnedDate }) => [earnedDate, createSampleSnapshot(earnedDate)])
    );
    const entries = samples.map((fields, index) =>
        createEntry(
            { ...DEFAULT_FIELDS, ...fields, id: services.device.createId(), caseNumber: index + 1 },
            { latestSnapshot: null, fixedSnapshots },
            now
        )
    );
    result.store.dispatch(settingsChanged({ refCurrency: DEFAULT_FIELDS.currency }));
    result.store.dispatch(completeFirstLaunch());
    result.store.dispatch(recordsUpserted({ entries, fixedSnapshots: Object.values(fixedSnapshots) }));
    await result.store.dispatch(waitForStorage());
};
