import { screen } from "@testing-library/react-native";
import { buildEntry } from "../builders";
import { renderApp } from "../renderApp";
import { readStoredRecords } from "../testStore";
import { expectNoText, pickDate, pressButton, pressText, selectOption } from "../userActions";

let services;

const openCase = async (fields) => {
    services = await renderApp({ entries: [buildEntry(fields)] });
    await pressText("Logo design");
};

const readStoredEntry = async () => (await readStoredRecords(services)).entries[0];

it.each([
    ["pitched", "Start work", "in_progress"],
    ["in_progress", "Mark delivered", "awaiting"],
])("advances from %s with '%s'", async (status, buttonName, expectedStatus) => {
    await openCase({ status });

    await pressButton(buttonName);

    expect((await readStoredEntry()).status).toBe(expectedStatus);
});

it("marks a pitched case paid today by default", async () => {
    await openCase({ status: "pitched" });

    await pressButton("Mark paid");
    await pressButton("Confirm");

    expect(await readStoredEntry()).toMatchObject({ status: "paid", paidDate: "2024-05-10" });
});

it("stores the chosen paid date", async () => {
    await openCase({ status: "awaiting" });

    await pressButton("Mark paid");
    await pickDate("Paid date", "2024-04-30");
    await pressButton("Confirm");

    expect((await readStoredEntry()).paidDate).toBe("2024-04-30");
});

it("clears the paid date when the stepper moves back", async () => {
    await openCase({ status: "paid" });

    await selectOption("Awaiting payment");

    expect(await readStoredEntry()).toMatchObject({ status: "awaiting", paidDate: null });
});

it("disables a step that is two steps away", async () => {
    await openCase({ status: "pitched" });

    expect(screen.getByRole("radio", { name: "Awaiting payment" })).toBeDisabled();
});

it.each(["expense", "barter"])("offers no pipeline for kind %s", async (kind) => {
    await openCase({ kind });

    expectNoText("Mark paid");
});

it.each([
    ["Delete", true],
    ["Cancel", false],
])("after '%s' in the confirmation stores deleted as %s", async (buttonName, isDeleted) => {
    await openCase();

    await pressButton("Delete entry");
    await pressButton(buttonName);

    expect((await readStoredEntry()).deleted).toBe(isDeleted);
});
