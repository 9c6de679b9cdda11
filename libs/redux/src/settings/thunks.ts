import { createStarterChips } from "@gigtally/core";
import { getTranslator } from "@gigtally/translations";
import { selectChipsById } from "../chips/selectors";
import { getCurrentTimestamp } from "../clock";
import { recordsUpserted } from "../records/actions";
import type { AppThunk } from "../types";
import { selectLanguage } from "./selectors";
import { settingsChanged } from "./slice";

/** Creates the starter chips in the chosen language and starts the trial. */
export const completeFirstLaunch = (): AppThunk => (dispatch, getState) => {
    const now = getCurrentTimestamp();
    const t = getTranslator(selectLanguage(getState()));
    // The chips exist already if recovery has lost only the settings.
    const chips = createStarterChips(t("chips.starters", { returnObjects: true }), now).filter(
        (chip) => !(chip.id in selectChipsById(getState()))
    );
    dispatch(recordsUpserted({ chips }));
    dispatch(settingsChanged({ trialStart: now }));
};
