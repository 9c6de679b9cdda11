import { expect, test } from "@playwright/test";
import { completeFirstLaunch, openTab, tapButton } from "./pageActions";

const getLabels = (page) => page.getByTestId("chip-label");

const openChipManager = async (page) => {
    await openTab(page, "Settings");
    await tapButton(page, /^Chips/);
};

const getCenter = async (locator) => {
    // A trial tap waits until the element is stable and no closing dialog covers it.
    await locator.tap({ trial: true });
    const { x, y, width, height } = await locator.boundingBox();
    return { x: x + width / 2, y: y + height / 2 };
};

const getRowY = async (page, index) => (await getCenter(page.getByTestId("chip-row").nth(index))).y;

/** Puts a finger on point through the browser's input pipeline, so that the page receives real touch events. */
const startTouch = async (page, point) => {
    const session = await page.context().newCDPSession(page);
    const sendTouch = async (type, touchPoints) => {
        await session.send("Input.dispatchTouchEvent", { type, touchPoints });
        await page.evaluate(() => new Promise(requestAnimationFrame));
    };
    await sendTouch("touchStart", [point]);
    return {
        async moveToY(targetY, stepCount = 15) {
            for (let step = 1; step <= stepCount; step += 1) {
                await sendTouch("touchMove", [{ x: point.x, y: point.y + ((targetY - point.y) * step) / stepCount }]);
            }
        },
        endTouch: () => sendTouch("touchEnd", []),
    };
};

const touchHandle = async (page, index) => {
    const y = await getRowY(page, index);
    const { x, width } = await page.getByTestId("drag-handle").nth(index).boundingBox();
    return startTouch(page, { x: x + width / 2, y });
};

const dragChip = async (page, fromIndex, toIndex) => {
    const targetY = await getRowY(page, toIndex);
    const touch = await touchHandle(page, fromIndex);
    await touch.moveToY(targetY);
    await page.screenshot({ path: test.info().outputPath("mid-drag.png") });
    await touch.endTouch();
};

test.beforeEach(async ({ page }) => {
    await completeFirstLaunch(page);
    await openChipManager(page);
});

test("the third chip dragged to the top stays there after a reload and on the form", async ({ page }) => {
    const expectedLabels = ["Commissions", "Video", "Blog"];

    await dragChip(page, 2, 0);
    await expect(getLabels(page)).toHaveText(expectedLabels);

    await tapButton(page, "Back");
    await page.reload();
    await tapButton(page, "Add your first case");
    await expect(page.getByTestId("chip-field-platform").getByRole("radio")).toHaveText(expectedLabels);
    await tapButton(page, "Edit platforms");
    await expect(getLabels(page)).toHaveText(expectedLabels);
});

test("the first chip can be dragged to the end", async ({ page }) => {
    await dragChip(page, 0, 2);

    await expect(getLabels(page)).toHaveText(["Blog", "Commissions", "Video"]);
});

test("a chip that is dragged quickly past the end goes last", async ({ page }) => {
    const touch = await touchHandle(page, 0);

    await touch.moveToY(800, 3);
    await touch.endTouch();

    await expect(getLabels(page)).toHaveText(["Blog", "Commissions", "Video"]);
});

test("a drag works after a handle was released without moving", async ({ page }) => {
    await (await touchHandle(page, 2)).endTouch();

    await dragChip(page, 0, 1);

    await expect(getLabels(page)).toHaveText(["Blog", "Video", "Commissions"]);
});

test.describe("with 50 chips", () => {
    test.beforeEach(async ({ page }) => {
        await tapButton(page, "Back");
        await page.evaluate(() => {
            const shard = JSON.parse(localStorage.getItem("gigtally/chips"));
            for (let sortIndex = 3; sortIndex < 50; sortIndex += 1) {
                shard.data.push({
                    ...shard.data[0],
                    id: crypto.randomUUID(),
                    label: `Platform ${sortIndex + 1}`,
                    sortIndex,
                });
            }
            localStorage.setItem("gigtally/chips", JSON.stringify(shard));
        });
        await page.reload();
        await openChipManager(page);
    });

    test("holding a chip at the bottom edge scrolls it to the end", async ({ page }) => {
        const touch = await touchHandle(page, 0);

        await touch.moveToY(page.viewportSize().height - 10);
        await expect(page.getByRole("button", { name: "Add platform" })).toBeInViewport({ ratio: 1, timeout: 60_000 });
        await touch.endTouch();

        await expect(page.getByText("Video moved to position 50 of 50")).toBeVisible();
    });

    test("a chip can be dragged after the list has been scrolled", async ({ page }) => {
        await getLabels(page)
            .nth(30)
            .evaluate((label) => label.scrollIntoView({ block: "center" }));

        await dragChip(page, 30, 28);

        await expect(page.getByText("Platform 31 moved to position 29 of 50")).toBeVisible();
    });

    test("a chip that was released without moving follows the finger after a scroll", async ({ page }) => {
        await (await touchHandle(page, 8)).endTouch();
        await getRowY(page, 8);
        await page.getByTestId("chip-list").evaluate((list) => list.scrollBy(0, 200));

        await dragChip(page, 8, 7);

        await expect(page.getByText("Platform 9 moved to position 8 of 50")).toBeVisible();
    });

    test("a swipe on a label scrolls the list without reordering it", async ({ page }) => {
        const touch = await startTouch(page, await getCenter(getLabels(page).nth(8)));

        await touch.moveToY(200);
        await touch.endTouch();

        await expect(getLabels(page).first()).not.toBeInViewport();
        await expect(getLabels(page).nth(8)).toHaveText("Platform 9");
    });
});
