import type { Billing, PurchaseOutcome } from "@gigtally/core";
import type { FakeModes } from "./fakeModes";

export interface FakeBilling
    extends Billing, FakeModes<"succeed" | "cancelled" | "pending" | "failed" | "unavailable"> {
    /** Changes the store account's purchase from outside the app, like an approval or a refund. */
    setOwned(isOwned: boolean): void;
}

export const createFakeBilling = (): FakeBilling => {
    let ownership: PurchaseOutcome = "notOwned";
    let purchaseListener: (() => void) | undefined;
    const fake: FakeBilling = {
        modes: ["succeed", "cancelled", "pending", "failed", "unavailable"],
        mode: "succeed",
        setOwned(isOwned) {
            ownership = isOwned ? "owned" : "notOwned";
            purchaseListener?.();
        },
        getPrice: async () => (fake.mode === "unavailable" ? null : "$9.99"),
        async buyPro() {
            if (fake.mode !== "succeed") {
                return fake.mode;
            }
            ownership = "owned";
            return ownership;
        },
        restorePurchase: async () => (fake.mode === "succeed" ? ownership : fake.mode),
        getOwnership: async () => (fake.mode === "unavailable" ? fake.mode : ownership),
        addPurchaseListener(listener) {
            purchaseListener = listener;
        },
    };
    return fake;
};
