export type PurchaseOutcome = "owned" | "notOwned" | "pending" | "cancelled" | "failed" | "unavailable";

/** The one-time Pro purchase. No method rejects: an unreachable store is an outcome. */
export interface Billing {
    /** Resolves to the store's localized price, or null if the store is unavailable. */
    getPrice(): Promise<string | null>;
    buyPro(): Promise<PurchaseOutcome>;
    /** May ask the user to sign in to the store. */
    restorePurchase(): Promise<PurchaseOutcome>;
    /** Never prompts. */
    getOwnership(): Promise<PurchaseOutcome>;
    /** Calls listener when a purchase completes or is revoked outside buyPro. */
    addPurchaseListener(listener: () => void): void;
}
