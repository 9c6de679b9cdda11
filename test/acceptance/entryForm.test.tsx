import { act, fireEvent, screen } from "@testing-library/react-native";
import { buildEntry } from "../builders";
import { advanceTime, renderApp } from "../renderApp";
import { readStoredRecords } from "../testStore";
import {
    enterText,
    expectNoText,
    expectText,
    getEntryNames,
    openEditForm,
    openNewEntry,
    pickCurrency,
    pickDate,
    pressButton,
    selectOption,
} from "../userActions";

const getSaveButton = () => screen.getByRole("button", { name: "Save" });

describe("a new entry", () => {
    let services;

    const saveAndReadEntries = async () => {
        await pressButton("Save");
        return (await readStoredRecords(services)).entries;
    };

    beforeEach(async () => {
        services = await renderApp();
        await openNewEntry();
    });

    it("disables Save with the hint 'Amount required'", () => {
        expectText("Amount required");
        expect(getSaveButton()).toBeDisabled();
    });

    it("enables Save for a barter without an amount", async () => {
        await selectOption("Barter");

        expect(getSaveButton()).toBeEnabled();
    });

    it("is titled with its platform and earned date if the name is blank", async () => {
        await enterText("Amount", "100");
        await selectOption("Video");
        await pressButton("Save");

        expect(getEntryNames()).toEqual(["Video 2024-05-10"]);
    });

    it("defaults to income in progress, today, at a fixed rate in the reference currency", async () => {
        await enterText("Amount", "100");

        expect(await saveAndReadEntries()).toMatchObject([
            { kind: "income", status: "in_progress", earnedDate: "2024-05-10", rateMode: "fixed", currency: "EUR" },
        ]);
    });

    it.each([
        ["14,99", "14.99"],
        ["1.234,56", "1234.56"],
        ["１２，０００", "12000"],
    ])("saves the amount %s as %s", async (text, amountMinor) => {
        await enterText("Amount", text);

        expect(await saveAndReadEntries()).toMatchObject([{ amountMinor }]);
    });

    it("validates the amount again when the currency changes", async () => {
        await enterText("Amount", "10.5");
        await pickCurrency("Currency", "JPY");

        expect(screen.getByTestId("save-hint")).toHaveTextContent(/too many decimal places/);
    });

    it("keeps an over-long name and gives a hint", async () => {
        await enterText("Amount", "100");
        await enterText("Name", "名".repeat(81));

        expect(screen.getByTestId("save-hint")).toHaveTextContent(/Name can have at most 80 characters/);
        expect(screen.getByLabelText("Name")).toHaveDisplayValue("名".repeat(81));
    });

    it("keeps hidden values when the kind changes and changes back", async () => {
        await pickDate("Deadline", "2024-06-01");
        await selectOption("Expense");
        await selectOption("Income");

        expectText("Jun 1, 2024");
    });

    it("confirms the save with a toast", async () => {
        await enterText("Amount", "100");
        await pressButton("Save");

        expectText("Saved");
    });

    it("is stored once after two quick presses of Save", async () => {
        await enterText("Amount", "100");
        const saveButton = getSaveButton();

        await act(async () => [saveButton, saveButton].forEach((button) => fireEvent.press(button)));
        await advanceTime();

        expect(getEntryNames()).toEqual(["Case #1"]);
    });

    it("asks before a changed form is left", async () => {
        await enterText("Notes", "Half a thought");
        await pressButton("Close");
        await pressButton("Keep editing");

        expect(screen.getByLabelText("Notes")).toHaveDisplayValue("Half a thought");
    });

    it("closes an untouched form without asking", async () => {
        await pressButton("Close");

        expectText("Your ledger is empty");
    });

    describe("whose write fails", () => {
        beforeEach(async () => {
            services.storage.remainingWriteCount = 0;
            await enterText("Amount", "100");
            await pressButton("Save");
        });

        it("shows an error instead of 'Saved'", () => {
            expectText(/^Could not save/);
            expectNoText("Saved");
        });

        it("is stored once by a later Save", async () => {
            services.storage.remainingWriteCount = Infinity;
            await enterText("Amount", "120");

            expect(await saveAndReadEntries()).toMatchObject([{ amountMinor: "120" }]);
        });
    });
});

describe("an edit", () => {
    it("writes only the changed field", async () => {
        const services = await renderApp({ entries: [buildEntry()] });
        await openEditForm("Logo design");

        await enterText("Notes", "Invoice sent");
        await pressButton("Save");

        expect(Object.keys((await readStoredRecords(services)).entries[0].fieldUpdatedAt)).toEqual(["notes"]);
    });

    it("does not offer a status two steps away", async () => {
        await renderApp({ entries: [buildEntry({ status: "pitched" })] });
        await openEditForm("Logo design");

        expect(screen.getByRole("radio", { name: "Awaiting" })).toBeDisabled();
    });

    it("counts a barter as earned once it has a value", async () => {
        await renderApp({ entries: [buildEntry({ kind: "barter", amountMinor: null })] });
        await openEditForm("Logo design");

        await enterText("Item value", "80");
        await pressButton("Save");

        expect(screen.getByTestId("summary-earned")).toHaveTextContent("€80.00");
    });
});
