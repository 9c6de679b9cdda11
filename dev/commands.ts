import type { Services } from "@gigtally/core";
import type { FakeModes } from "./fakes/fakeModes";
import { loadSampleLedger } from "./sampleLedger";

export interface DevCommand {
    name: string;
    value: string;
    /** True if the command writes to storage, which a running app does not read again. */
    needsReload: boolean;
    runCommand(): Promise<void>;
}

const hasModes = (service: object): service is FakeModes<string> => "modes" in service;

/** Returns "sampleData=load", and "<service name>=<mode>" for each mode of each fake among services. */
export const listCommands = (services: Services): DevCommand[] => [
    { name: "sampleData", value: "load", needsReload: true, runCommand: () => loadSampleLedger(services) },
    ...Object.entries(services).flatMap(([name, service]: [string, object]) =>
        hasModes(service)
            ? service.modes.map((mode) => ({
                  name,
                  value: mode,
                  needsReload: false,
                  runCommand: async (): Promise<void> => {
                      service.mode = mode;
                  },
              }))
            : []
    ),
];
