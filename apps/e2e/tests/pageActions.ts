export const getVisibleText = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true });

export const tapButton = (page, name) => page.getByRole("button", { name, exact: true }).tap();

export const openTab = (page, name) => page.getByTestId(`tab-${name}`).tap();

export const completeFirstLaunch = async (page) => {
    await page.goto("/");
    await tapButton(page, "Get started");
};
