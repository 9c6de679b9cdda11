import { isLaunchOrForeground } from "../device/slice";
import { recordsUpserted } from "../records/actions";
import { settingsChanged } from "../settings/slice";
import type { StartListening } from "../types";
import { syncEnded } from "./slice";
import { runSync } from "./thunks";

const CHANGE_DEBOUNCE_MS = 3000;

export const addSyncListeners = (startListening: StartListening): void => {
    startListening({
        predicate: (action, state) =>
            state.settings.syncEnabled &&
            (isLaunchOrForeground(action) ||
                recordsUpserted.match(action) ||
                (settingsChanged.match(action) && "syncEnabled" in action.payload)),
        effect: async (action, { cancelActiveListeners, condition, delay, dispatch, getState }) => {
            cancelActiveListeners();
            if (recordsUpserted.match(action)) {
                await delay(CHANGE_DEBOUNCE_MS);
            }
            if (getState().sync.isSyncing) {
                await condition(syncEnded.match);
            }
            await dispatch(runSync());
        },
    });
};
