import type { Billing, PurchaseOutcome } from "@gigtally/core";
import type { StoreBillingModule } from "../../modules/store-billing";

/** The id of the non-consumable product in App Store Connect and of the one-time product in Play Console. */
export const PRO_PRODUCT_ID = "gigtally_pro";

const OUTCOMES_BY_ERROR_CODE: Record<string, PurchaseOutcome> = {
    ERR_USER_CANCELLED: "cancelled",
    ERR_STORE_UNAVAILABLE: "unavailable",
};

const readOwnership = async (store: StoreBillingModule): Promise<PurchaseOutcome> => {
    const purchases = (await store.listPurchases()).filter((purchase) => purchase.productId === PRO_PRODUCT_ID);
    const ownedPurchase = purchases.find((purchase) => purchase.state === "purchased");
    if (ownedPurchase !== undefined) {
        if (!ownedPurchase.isFinished) {
            // Google refunds a purchase that stays unfinished for 3 days. Each launch and foreground tries again.
            await store.finishPurchase(ownedPurchase.token).catch(() => {});
        }
        return "owned";
    }
    if (purchases.some((purchase) => purchase.state === "pending")) {
        return "pending";
    }
    // An unverified purchase proves neither ownership nor its absence.
    return purchases.length === 0 ? "notOwned" : "failed";
};

/** nativeModule is null in a build without it, such as Expo Go. */
export const createBilling = (nativeModule: StoreBillingModule | null): Billing => {
    const callStore = async (
        sendRequest: (store: StoreBillingModule) => Promise<PurchaseOutcome>
    ): Promise<PurchaseOutcome> => {
        if (nativeModule === null) {
            return "unavailable";
        }
        return sendRequest(nativeModule).catch(
            (error: { code?: string }) => OUTCOMES_BY_ERROR_CODE[error.code ?? ""] ?? "failed"
        );
    };
    return {
        getPrice: async () => nativeModule?.getPrice(PRO_PRODUCT_ID).catch(() => null) ?? null,
        buyPro: () =>
            callStore(async (store) => {
                if ((await store.purchaseProduct(PRO_PRODUCT_ID)) === "pending") {
                    return "pending";
                }
                const ownership = await readOwnership(store);
                // The store's list can lag behind a completed purchase, and a later ownership check finds it.
                return ownership === "notOwned" ? "pending" : ownership;
            }),
        restorePurchase: () =>
            callStore(async (store) => {
                await store.syncPurchases();
                return readOwnership(store);
            }),
        getOwnership: () => callStore(readOwnership),
        addPurchaseListener(listener) {
            nativeModule?.addListener("onPurchasesChanged", listener);
        },
    };
};
