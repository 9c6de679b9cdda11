import type { Services } from "@gigtally/core";
import type { Store, ThunkAction, ThunkDispatch, TypedStartListening, UnknownAction } from "@reduxjs/toolkit";
import type { rootReducer } from "./rootReducer";

export interface ThunkExtra extends Services {
    /** Resolves once every dispatched change is stored, and rejects if the write fails. */
    flushStorage(): Promise<void>;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkExtra, UnknownAction>;
export type StartListening = TypedStartListening<RootState, AppDispatch, ThunkExtra>;
