import { configureStore, createListenerMiddleware, type Reducer } from "@reduxjs/toolkit";
import { setAutoFreeze } from "immer";
import { addAttachmentListeners } from "./attachments/listeners";
import { addBillingListeners } from "./billing/listeners";
import { addExportListeners } from "./export/listeners";
import { addBackupListeners } from "./persistence/listeners";
import { addRateListeners } from "./rates/listeners";
import { addReminderListeners } from "./reminders/listeners";
import { addSyncListeners } from "./sync/listeners";
import type { AppDispatch, AppStore, RootState, ThunkExtra } from "./types";

// Immer would deep-freeze every loaded record during the first edit, which triples the time of that edit.
setAutoFreeze(false);

export const createStore = (reducer: Reducer<RootState>, extra: ThunkExtra): AppStore => {
    const { middleware, startListening } = createListenerMiddleware<RootState, AppDispatch, ThunkExtra>({ extra });
    addAttachmentListeners(startListening);
    addBackupListeners(startListening);
    addBillingListeners(startListening);
    addExportListeners(startListening);
    addRateListeners(startListening);
    addReminderListeners(startListening);
    addSyncListeners(startListening);
    return configureStore({
        reducer,
        // Both checks walk the whole state on every action, which makes a large ledger unusable in development.
        middleware: (getDefaultMiddleware) =>
            getDefaultMiddleware({
                thunk: { extraArgument: extra },
                immutableCheck: false,
                serializableCheck: false,
            }).prepend(middleware),
    });
};
