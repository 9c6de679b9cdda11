import { appBackgrounded } from "../device/slice";
import { recordsUpserted } from "../records/actions";
import { selectIsFirstLaunch } from "../settings/selectors";
import { createTaskQueue } from "../taskQueue";
import type { StartListening } from "../types";
import { hasBackup, writeBackup } from "./backup";

/** Android deletes AsyncStorage's database after a failed open, so the records are also kept in a file. */
export const addBackupListeners = (startListening: StartListening): void => {
    const enqueueTask = createTaskQueue();
    let changeCount = 0;
    let backedUpChangeCount = 0;
    startListening({
        actionCreator: recordsUpserted,
        effect: () => {
            changeCount += 1;
        },
    });
    startListening({
        actionCreator: appBackgrounded,
        effect: (_action, { getState, extra: { documentFiles } }) =>
            enqueueTask(async () => {
                const currentChangeCount = changeCount;
                const isBackupCurrent = currentChangeCount === backedUpChangeCount && hasBackup(documentFiles);
                if (!isBackupCurrent && !selectIsFirstLaunch(getState())) {
                    await writeBackup(documentFiles, getState());
                    backedUpChangeCount = currentChangeCount;
                }
            }),
    });
};
