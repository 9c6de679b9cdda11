import { MAX_RECEIPT_BYTES } from "@gigtally/core";
import { screen } from "@testing-library/react-native";
import { buildAttachment, buildEntry } from "../builders";
import { changeAppState, renderApp, restartApp } from "../renderApp";
import { readStoredRecords } from "../testStore";
import {
    enterText,
    expectText,
    getEntryNames,
    openEditForm,
    openNewEntry,
    pressButton,
    pressText,
} from "../userActions";

let services;

const listReceiptFiles = () =>
    [services.documentFiles, services.cacheFiles].flatMap((files) => files.listFiles("receipts"));
const countThumbnails = () => screen.queryAllByRole("button", { name: /^Receipt \d+$/ }).length;

const choosePhotos = async (photoCount) => {
    jest.spyOn(services.images, "pickImages").mockResolvedValue(
        Array.from({ length: photoCount }, (_, index) => `file:///picked/${index}.heic`)
    );
    await pressButton("Choose photos");
};

describe("on a new entry", () => {
    beforeEach(async () => {
        services = await renderApp();
        await openNewEntry();
        await enterText("Amount", "100");
    });

    it("stores one file for each record, in the documents directory", async () => {
        await choosePhotos(2);
        await pressButton("Save");

        const paths = (await readStoredRecords(services)).attachments.map(({ localUri }) => localUri);
        expect(paths.map(services.documentFiles.hasFile)).toEqual([true, true]);
        expect(listReceiptFiles()).toHaveLength(2);
    });

    it("leaves no file when the form is discarded", async () => {
        await choosePhotos(2);

        await pressButton("Close");
        await pressButton("Discard");

        expect(listReceiptFiles()).toEqual([]);
    });

    it("keeps 10 of 11 images, with the reason", async () => {
        await choosePhotos(11);

        expect(countThumbnails()).toBe(10);
        expectText(/up to 10 receipts/);
    });

    it("refuses an image over 10 MB and keeps the other", async () => {
        jest.spyOn(services.images, "encodeJpeg").mockResolvedValueOnce(new Uint8Array(MAX_RECEIPT_BYTES + 1));

        await choosePhotos(2);

        expect(countThumbnails()).toBe(1);
        expectText(/over 10 MB/);
    });

    it("explains how to allow access when it is denied", async () => {
        jest.spyOn(services.images, "pickImages").mockResolvedValue("denied");

        await pressButton("Take photo");

        expectText(/open Settings and allow Gigtally/);
    });

    it("stores no record if the file cannot be written", async () => {
        await choosePhotos(1);
        services.documentFiles.mode = "diskFull";

        await pressButton("Save");

        expectText(/^Could not save/);
        expect(await readStoredRecords(services)).toMatchObject({ entries: [], attachments: [] });
    });
});

describe("on an entry with two receipts and a reminder", () => {
    const entry = buildEntry({ deadline: "2024-06-01", deadlineLeadDays: 1 });
    const attachments = [buildAttachment(entry), buildAttachment(entry)];

    beforeEach(async () => {
        services = await renderApp({ entries: [entry], attachments });
        services.notifications.mode = "granted";
        await changeAppState("active");
    });

    it("deleting removes the entry, its files and its reminders", async () => {
        const countItems = () =>
            [getEntryNames(), listReceiptFiles(), services.notifications.scheduledNotifications].map(
                ({ length }) => length
            );
        expect(countItems()).toEqual([1, 2, 1]);

        await pressText("Logo design");
        await pressButton("Delete entry");
        await pressButton("Delete");

        expect(countItems()).toEqual([0, 0, 0]);
    });

    it("saving deletes the file of a removed receipt", async () => {
        await openEditForm("Logo design");

        await pressButton("Receipt 1");
        await pressButton("Remove receipt");
        await pressButton("Save");

        expect(listReceiptFiles()).toEqual([attachments[1].localUri]);
    });

    it("a receipt opens after the documents directory has moved", async () => {
        services.documentFiles.getUri = (path) => `file:///B/Documents/${path}`;
        await restartApp(services);

        await pressText("Logo design");
        await pressButton("Receipt 1");

        expect(screen.getByRole("img", { name: "Receipt 1" })).toHaveProp("source", {
            uri: `file:///B/Documents/${attachments[0].localUri}`,
        });
    });
});
