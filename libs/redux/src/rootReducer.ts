import { combineReducers } from "@reduxjs/toolkit";
import { attachmentsSlice } from "./attachments/slice";
import { chipsSlice } from "./chips/slice";
import { deviceSlice } from "./device/slice";
import { entriesSlice } from "./entries/slice";
import { persistenceSlice } from "./persistence/slice";
import { rateRefreshSlice } from "./rates/refreshSlice";
import { ratesSlice } from "./rates/slice";
import { remindersSlice } from "./reminders/slice";
import { settingsSlice } from "./settings/slice";
import { syncSlice } from "./sync/slice";

export const rootReducer = combineReducers({
    attachments: attachmentsSlice.reducer,
    chips: chipsSlice.reducer,
    device: deviceSlice.reducer,
    entries: entriesSlice.reducer,
    persistence: persistenceSlice.reducer,
    rateRefresh: rateRefreshSlice.reducer,
    rates: ratesSlice.reducer,
    reminders: remindersSlice.reducer,
    settings: settingsSlice.reducer,
    sync: syncSlice.reducer,
});
