import type { Services } from "@gigtally/core";
import { DevSettings } from "react-native";
import { listCommands } from "./commands";
import { createDevServices } from "./createDevServices";

/** Offers each command in the developer menu. */
export const setUpPhone = (): Services => {
    const services = createDevServices();
    for (const { name, value, needsReload, runCommand } of listCommands(services)) {
        DevSettings.addMenuItem(`${name}: ${value}`, async () => {
            await runCommand();
            if (needsReload) {
                DevSettings.reload();
            }
        });
    }
    return services;
};
