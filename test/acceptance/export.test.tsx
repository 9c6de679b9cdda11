import { screen, waitFor } from "@testing-library/react-native";
import JSZip from "jszip";
import Papa from "papaparse";
import { buildAttachment, buildEntry, RECEIPT_BYTES } from "../builders";
import { advanceTime, renderApp, restartApp } from "../renderApp";
import { expectText, openSetting, pressButton, selectOption, setSwitch } from "../userActions";

const entry = buildEntry({ name: '動画,"春"', notes: "First line\nSecond line", earnedDate: "2024-01-01" });
const attachments = [buildAttachment(entry), buildAttachment(entry)];
const entries = [
    entry,
    buildEntry({ name: "=1+1", kind: "expense", amountMinor: "30", earnedDate: "2024-03-01" }),
    buildEntry({ name: "<b>x</b>", status: "pitched", earnedDate: "2024-12-31" }),
    buildEntry({ name: "插畫 動画 视频", currency: "TWD", earnedDate: "2024-06-01" }),
    buildEntry({
        name: "Paid late",
        status: "paid",
        amountMinor: "500",
        earnedDate: "2023-12-31",
        paidDate: "2024-01-15",
    }),
];

let services, shareFile;

const startExport = async () => {
    await pressButton("Export and share");
    await waitFor(() => expect(screen.getByRole("button", { name: "Export and share" })).toBeEnabled());
};

const exportFile = async () => {
    await startExport();
    return services.cacheFiles.readBytes(shareFile.mock.lastCall[0].replace("file:///A/Caches/", ""));
};

const decodeText = (bytes) => Buffer.from(bytes).toString();
const parseCsv = (bytes) => Papa.parse(decodeText(bytes), { header: true, skipEmptyLines: true }).data;

/** Resolves to the content of each file by path. jszip schedules its work on timers. */
const unzipFiles = async (bytes) => {
    const pendingFiles = JSZip.loadAsync(bytes, { checkCRC32: true }).then((zip) =>
        Promise.all(Object.values(zip.files).map(async (file) => [file.name, await file.async("uint8array")]))
    );
    await advanceTime(1000);
    return Object.fromEntries(await pendingFiles);
};

beforeEach(async () => {
    services = await renderApp({ now: "2025-02-01T12:00:00.000Z", entries, attachments });
    shareFile = jest.spyOn(services.shareSheet, "shareFile");
    await openSetting("Export");
    await selectOption("Last year");
});

it.each(["4 entries", "1 entry could not be converted"])("shows '%s' before exporting", (text) => {
    expectText(text);
});

describe("CSV for 2024 with receipts", () => {
    let rows, imageFiles;

    beforeEach(async () => {
        await setSwitch("Include receipts", true);
        const { "gigtally_2024-01-01_2024-12-31.csv": csv, ...otherFiles } = await unzipFiles(await exportFile());
        rows = parseCsv(csv);
        imageFiles = otherFiles;
    });

    it("has one row for each entry of the inclusive range", () => {
        expect(rows.map(({ earnedDate }) => earnedDate)).toEqual([
            "2024-01-01",
            "2024-03-01",
            "2024-06-01",
            "2024-12-31",
        ]);
    });

    it("holds exactly the images that receiptFiles names", () => {
        expect(Object.entries(imageFiles)).toEqual(
            rows[0].receiptFiles.split(";").map((path) => [path, RECEIPT_BYTES])
        );
        expect(Object.keys(imageFiles)).toHaveLength(2);
    });

    it("keeps a name with a comma and quotes, and a two-line note", () => {
        expect(rows[0]).toMatchObject({ name: '動画,"春"', notes: "First line\nSecond line" });
    });

    it("keeps a formula as text", () => {
        expect(rows[1].name).toBe("'=1+1");
    });
});

it("starts a CSV file with a UTF-8 BOM", async () => {
    expect([...(await exportFile()).subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

it("selects payments by paid date and expenses by their date", async () => {
    await selectOption("By paid date");

    expect(parseCsv(await exportFile()).map(({ netRefAmount }) => netRefAmount)).toEqual(["500.00", "-30.00"]);
});

describe("PDF with receipts, after the documents directory has moved", () => {
    let html;

    beforeEach(async () => {
        services.documentFiles.getUri = (path) => `file:///B/Documents/${path}`;
        await selectOption("PDF");
        await setSwitch("Include receipts", true);
        html = decodeText(await exportFile());
    });

    it("starts with earned, received, expenses and net", () => {
        expect([...html.matchAll(/<dd>([^<]+)/g)].map(([, amount]) => amount)).toEqual([
            "€100.00",
            "€500.00",
            "€30.00",
            "€70.00",
        ]);
    });

    it.each(["<td>&#60;b&#62;x&#60;/b&#62;</td>", "<td>=1+1</td>", "<td>插畫 動画 视频</td>"])(
        "has the name cell %s",
        (cell) => {
            expect(html).toContain(cell);
        }
    );

    it("embeds a receipt from the new directory as a data URI", () => {
        // The fake encoder returns the bytes of the URI that it was given.
        expect(html).toContain(
            `src="data:image/jpeg;base64,${btoa(`file:///B/Documents/${attachments[0].localUri}`)}"`
        );
    });
});

it.each([
    ["a full disk", /Free up some space/, () => Object.assign(services.cacheFiles, { mode: "diskFull" })],
    [
        "a missing receipt file",
        /^A receipt of “動画,"春"” is not on this device/,
        () => services.documentFiles.files.clear(),
    ],
])("explains %s and leaves no file", async (_fault, expectedMessage, injectFault) => {
    await setSwitch("Include receipts", true);
    injectFault();

    await startExport();

    expectText(expectedMessage);
    expect(services.cacheFiles.files.size).toBe(0);
});

it("explains an empty range and disables the export", async () => {
    await selectOption("This year");

    expectText("No entries in this date range");
    expect(screen.getByRole("button", { name: "Export and share" })).toBeDisabled();
});

it("removes old export files at the next launch", async () => {
    await exportFile();

    await restartApp(services);

    expect(services.cacheFiles.files.size).toBe(0);
});
