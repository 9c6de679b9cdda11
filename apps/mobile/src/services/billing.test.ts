import { createBilling, PRO_PRODUCT_ID } from "./billing";

const buildPurchase = (overrides) => ({
    productId: PRO_PRODUCT_ID,
    token: "token-1",
    state: "purchased",
    isFinished: true,
    ...overrides,
});

const createMockModule = (...purchases) => ({
    getPrice: jest.fn(async () => "¥1,500"),
    purchaseProduct: jest.fn(async () => "completed"),
    listPurchases: jest.fn(async () => purchases),
    finishPurchase: jest.fn(async () => {}),
    syncPurchases: jest.fn(async () => {}),
    addListener: jest.fn(),
});

it.each([
    ["getPrice", null],
    ["buyPro", "unavailable"],
    ["restorePurchase", "unavailable"],
    ["getOwnership", "unavailable"],
])("without the native module resolves %s to %s", async (methodName, expectedResult) => {
    expect(await createBilling(null)[methodName]()).toBe(expectedResult);
});

it("resolves getPrice to the store's price", async () => {
    expect(await createBilling(createMockModule()).getPrice()).toBe("¥1,500");
});

it.each([
    [{}, "owned"],
    [{ state: "pending" }, "pending"],
    [{ state: "unverified" }, "failed"],
    [{ productId: "other" }, "notOwned"],
])("reads the purchase %j as %s", async (fields, expectedOutcome) => {
    expect(await createBilling(createMockModule(buildPurchase(fields))).getOwnership()).toBe(expectedOutcome);
});

it.each([
    [{ isFinished: false }, [["token-1"]]],
    [{}, []],
    [{ state: "pending", isFinished: false }, []],
])("for the purchase %j calls finishPurchase with %j", async (fields, expectedCalls) => {
    const nativeModule = createMockModule(buildPurchase(fields));

    await createBilling(nativeModule).getOwnership();

    expect(nativeModule.finishPurchase.mock.calls).toEqual(expectedCalls);
});

it("reports ownership even if finishPurchase fails", async () => {
    const nativeModule = createMockModule(buildPurchase({ isFinished: false }));
    nativeModule.finishPurchase.mockRejectedValue({ code: "ERR_STORE_UNAVAILABLE" });

    expect(await createBilling(nativeModule).buyPro()).toBe("owned");
});

it.each([
    ["ERR_USER_CANCELLED", "cancelled"],
    ["ERR_STORE_UNAVAILABLE", "unavailable"],
    ["ERR_UNEXPECTED", "failed"],
])("maps the error %s to %s", async (code, expectedOutcome) => {
    const nativeModule = createMockModule();
    nativeModule.purchaseProduct.mockRejectedValue({ code });

    expect(await createBilling(nativeModule).buyPro()).toBe(expectedOutcome);
});

it("reports a completed purchase that is not listed yet as pending", async () => {
    expect(await createBilling(createMockModule()).buyPro()).toBe("pending");
});

it.each([
    ["restorePurchase", 1],
    ["getOwnership", 0],
    ["buyPro", 0],
])("in %s calls syncPurchases %d times", async (methodName, expectedCount) => {
    const nativeModule = createMockModule();

    await createBilling(nativeModule)[methodName]();

    expect(nativeModule.syncPurchases).toHaveBeenCalledTimes(expectedCount);
});
