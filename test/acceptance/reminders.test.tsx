import { addDays } from "@gigtally/core";
import { act, screen } from "@testing-library/react-native";
import { buildEntry } from "../builders";
import { changeAppState, renderApp, restartApp } from "../renderApp";
import {
    expectText,
    openEditForm,
    openTab,
    pressButton,
    pressText,
    selectMenuItem,
    selectOption,
    setSwitch,
} from "../userActions";

let services;

const getScheduled = () => services.notifications.scheduledNotifications;

const openForm = async (expectedPayDate, settings) => {
    services = await renderApp({
        entries: [buildEntry({ status: "awaiting", expectedPayDate })],
        settings,
        locale: { timeZone: "Asia/Tokyo" },
    });
    await openEditForm("Logo design");
};

describe("a payment reminder with a 3-day lead", () => {
    const markPaid = async () => {
        await pressText("Logo design");
        await pressButton("Mark paid");
        await pressButton("Confirm");
    };

    beforeEach(async () => {
        await openForm("2024-05-20", { defaultLeadDays: 7 });
        await setSwitch("Payment reminder", true);
        await selectOption("3 days before");
        await pressButton("Save");
    });

    it("fires 3 days before expectedPayDate at 9:00 local time", () => {
        expect(getScheduled()).toMatchObject([
            { title: "Logo design", fireAt: new Date("2024-05-17T09:00+09:00").toISOString() },
        ]);
    });

    it("is cancelled when the case is marked paid", async () => {
        await markPaid();

        expect(getScheduled()).toEqual([]);
    });

    it("is restored when the case leaves paid", async () => {
        await markPaid();
        await selectOption("Awaiting payment");

        expect(getScheduled()).toHaveLength(1);
    });

    it("follows the app's language", async () => {
        await openTab("Settings");
        await selectMenuItem(/^Language:/, "日本語");

        expect(getScheduled()).toMatchObject([{ body: "入金予定日は5月20日です。" }]);
    });

    it("opens its case when the tap launches the app", async () => {
        services.notifications.addTapListener = (listener) => listener(getScheduled()[0].entryId);

        await restartApp(services);

        expectText("3 days before");
    });

    it("opens its case when tapped", async () => {
        await act(async () => services.notifications.tapNotification(getScheduled()[0]));

        expectText("3 days before");
    });
});

it("starts with the default lead from Settings", async () => {
    await openForm("2024-05-20", { defaultLeadDays: 0 });

    await setSwitch("Payment reminder", true);

    expect(screen.getByRole("radio", { name: "On the day" })).toBeChecked();
});

it("offers to open the system settings when permission is denied", async () => {
    await openForm("2024-05-20");
    services.notifications.mode = "denied";
    const openSystemSettings = jest.spyOn(services.device, "openSystemSettings");

    await setSwitch("Payment reminder", true);
    await pressText("Notifications off — open Settings");

    expect(openSystemSettings).toHaveBeenCalled();
});

it("disables a toggle without its date, with the reason", async () => {
    await openForm(null);

    expect(screen.getByRole("switch", { name: "Payment reminder" })).toBeDisabled();
    expectText("Set an expected pay-in date first");
});

it("says when a reminder's time has passed", async () => {
    await openForm("2024-05-13");

    await setSwitch("Payment reminder", true);

    expectText(/^This time has passed/);
});

describe("80 open cases with both reminders", () => {
    const getDeadline = (index) => addDays("2024-06-01", index);

    beforeEach(async () => {
        const entries = Array.from({ length: 80 }, (_, index) =>
            buildEntry({
                deadline: getDeadline(79 - index),
                expectedPayDate: "2025-01-01",
                deadlineLeadDays: 0,
                paymentLeadDays: 0,
            })
        );
        services = await renderApp({ entries });
        services.notifications.mode = "granted";
        await changeAppState("active");
    });

    it("schedule the soonest 60", () => {
        expect(getScheduled().map(({ fireAt }) => fireAt.slice(0, 10))).toEqual(
            Array.from({ length: 60 }, (_, index) => getDeadline(index))
        );
    });

    it("change nothing when reconciled again", async () => {
        const spies = ["scheduleNotification", "cancelNotification"].map((name) =>
            jest.spyOn(services.notifications, name)
        );

        await changeAppState("active");

        expect(spies.flatMap(({ mock }) => mock.calls)).toEqual([]);
    });
});
