import { readFile } from "node:fs/promises";
import path from "node:path";
import { expect, test } from "@playwright/test";
import JSZip from "jszip";
import { completeFirstLaunch, openTab, tapButton } from "./pageActions";

// Metro bundles jszip's browser build for phones too, and like Hermes a browser has no Buffer. Jest covers neither.
test("a zip with a receipt is written by the bundled jszip", async ({ page }) => {
    await completeFirstLaunch(page);
    await tapButton(page, "Add your first case");
    await page.getByLabel("Amount").fill("100");
    page.once("filechooser", (chooser) => chooser.setFiles(path.join(__dirname, "../../mobile/assets/icon.png")));
    await tapButton(page, "Choose photos");
    await expect(page.getByRole("button", { name: "Receipt 1" })).toBeVisible();
    await tapButton(page, "Save");

    await openTab(page, "Settings");
    await tapButton(page, /^Export/);
    await page.getByRole("switch", { name: "Include receipts" }).tap();
    const [download] = await Promise.all([page.waitForEvent("download"), tapButton(page, "Export and share")]);

    const zip = await JSZip.loadAsync(await readFile(await download.path()), { checkCRC32: true });
    expect(Object.keys(zip.files).map((name) => path.extname(name))).toEqual([".csv", ".jpg"]);
});
