import { createFakeServices } from "../fakes/fakeServices";
import { mountApp, renderApp, restartApp } from "../renderApp";
import { expectText, openTab, pickCurrency, pressButton, selectMenuItem, selectOption } from "../userActions";

describe("on a fresh install with EUR chosen", () => {
    let services;

    beforeEach(async () => {
        services = await mountApp(createFakeServices());
        await pickCurrency("Reference currency", "EUR");
        await pressButton("Get started");
    });

    it("shows the empty Ledger", () => {
        expectText("Add your first case");
    });

    it("shows 7 days left in Settings", async () => {
        await openTab("Settings");

        expectText(/7 days left/);
    });

    it("keeps the currency after a restart", async () => {
        await restartApp(services);
        await openTab("Settings");

        expectText("EUR · Euro");
    });
});

it("defaults to the device's language and currency", async () => {
    await mountApp(createFakeServices({ languageTags: ["zh-TW"], regionCode: "TW", currencyCode: "TWD" }));

    expectText("TWD · 新台幣");
});

it("creates the starter chips in the chosen language", async () => {
    await mountApp(createFakeServices());

    await selectOption("日本語");
    await pressButton("はじめる");
    await pressButton("最初の案件を追加");

    expectText("動画");
});

it("translates open screens when the language changes in Settings", async () => {
    await renderApp();
    await openTab("Settings");

    await selectMenuItem(/^Language:/, "简体中文");
    await openTab("Ledger");

    expectText("添加第一个项目");
});
