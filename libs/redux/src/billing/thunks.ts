import type { Billing, PurchaseOutcome } from "@gigtally/core";
import { settingsChanged } from "../settings/slice";
import type { AppThunk } from "../types";

type BillingThunk = AppThunk<Promise<PurchaseOutcome>>;

/** Only a definite reply of the store, "owned" or "notOwned", changes proOwned. */
const applyStoreReply =
    (sendRequest: (billing: Billing) => Promise<PurchaseOutcome>): BillingThunk =>
    async (dispatch, _getState, { billing }) => {
        const outcome = await sendRequest(billing);
        if (outcome === "owned" || outcome === "notOwned") {
            dispatch(settingsChanged({ proOwned: outcome === "owned" }));
        }
        return outcome;
    };

export const buyPro = (): BillingThunk => applyStoreReply((billing) => billing.buyPro());

export const restorePurchase = (): BillingThunk => applyStoreReply((billing) => billing.restorePurchase());

export const checkOwnership = (): BillingThunk => applyStoreReply((billing) => billing.getOwnership());
