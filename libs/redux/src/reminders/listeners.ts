import { isLaunchOrForeground } from "../device/slice";
import { recordsUpserted } from "../records/actions";
import { settingsChanged } from "../settings/slice";
import { createTaskQueue } from "../taskQueue";
import type { StartListening } from "../types";
import { permissionChecked } from "./slice";
import { prepareNotifications, reconcileReminders } from "./thunks";

export const addReminderListeners = (startListening: StartListening): void => {
    const enqueueTask = createTaskQueue();
    startListening({
        predicate: (action) =>
            isLaunchOrForeground(action) || (settingsChanged.match(action) && "language" in action.payload),
        effect: (_action, { dispatch }) => dispatch(prepareNotifications()),
    });
    startListening({
        predicate: (action) =>
            permissionChecked.match(action) || (recordsUpserted.match(action) && "entries" in action.payload),
        effect: (_action, { dispatch }) => enqueueTask(() => dispatch(reconcileReminders())),
    });
};
