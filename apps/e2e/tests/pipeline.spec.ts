import { expect, test } from "@playwright/test";
import { completeFirstLaunch, getVisibleText, openTab, tapButton } from "./pageActions";

const getCard = (page) => page.getByRole("button", { name: /^Logo design/ });

const fillNewEntry = async (page) => {
    await completeFirstLaunch(page);
    await tapButton(page, "Add your first case");
    await page.getByLabel("Amount").pressSequentially("1.234,56");
    await page.getByLabel("Name").fill("Logo design");
};

test("a case moves from pitched through Awaiting to paid and survives a reload", async ({ page }) => {
    await fillNewEntry(page);
    await page.getByRole("radio", { name: "Pitched" }).tap();
    await tapButton(page, "Save");

    await getCard(page).tap();
    await tapButton(page, "Start work");
    await tapButton(page, "Mark delivered");
    await tapButton(page, "Back");
    await openTab(page, "Awaiting");
    await expect(page.getByTestId("awaiting-total")).toHaveText("$1,234.56");

    await tapButton(page, "Mark paid");
    await tapButton(page, "Confirm");
    await expect(getVisibleText(page, "Nothing owed right now.")).toBeVisible();
    await expect(getVisibleText(page, "Moved to Paid")).toBeVisible();

    await page.reload();
    await expect(getCard(page)).toContainText("Paid");
});

test("a date picked in Tokyo is the same date in Los Angeles", async ({ browser }) => {
    const openPage = async (options) => {
        const page = await browser.newPage(options);
        await page.clock.setSystemTime("2026-01-15T12:00:00Z");
        return page;
    };
    const tokyoPage = await openPage({ timezoneId: "Asia/Tokyo" });
    await fillNewEntry(tokyoPage);
    await tapButton(tokyoPage, /^Earned date/);
    await tokyoPage.getByTestId("react-native-paper-dates-day-2026-0-1").tap();
    await tapButton(tokyoPage, "Done");
    await tapButton(tokyoPage, "Save");
    await expect(getVisibleText(tokyoPage, "Saved")).toBeVisible();

    const losAngelesPage = await openPage({
        timezoneId: "America/Los_Angeles",
        storageState: await tokyoPage.context().storageState(),
    });
    await losAngelesPage.goto("/");

    await expect(getCard(losAngelesPage)).toContainText(/Jan 1$/);
});
