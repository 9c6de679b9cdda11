import { appLaunched, isLaunchOrForeground } from "../device/slice";
import type { StartListening } from "../types";
import { checkOwnership } from "./thunks";

export const addBillingListeners = (startListening: StartListening): void => {
    startListening({
        actionCreator: appLaunched,
        effect: (_action, { dispatch, extra }) =>
            extra.billing.addPurchaseListener(() => void dispatch(checkOwnership())),
    });
    startListening({
        matcher: isLaunchOrForeground,
        effect: async (_action, { dispatch }) => {
            await dispatch(checkOwnership());
        },
    });
};
