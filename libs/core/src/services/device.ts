import type { DeviceLocale } from "../settings";

export interface Device {
    getLocale(): DeviceLocale;
    /** Returns a random lowercase UUID. */
    createId(): string;
    /** Opens the app's page in the system settings. */
    openSystemSettings(): Promise<void>;
}
