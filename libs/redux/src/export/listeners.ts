import { appLaunched } from "../device/slice";
import type { StartListening } from "../types";
import { EXPORT_DIRECTORY } from "./exportJob";

export const addExportListeners = (startListening: StartListening): void => {
    // The receiving app can still be reading a file after the share sheet closes, so it stays until the next launch.
    startListening({
        actionCreator: appLaunched,
        effect: (_action, { extra: { cacheFiles } }) =>
            cacheFiles.listFiles(EXPORT_DIRECTORY).forEach((path) => cacheFiles.deleteFile(path)),
    });
};
