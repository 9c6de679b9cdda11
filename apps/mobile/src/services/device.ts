import { type Device, isSupportedTimeZone } from "@gigtally/core";
import { randomUUID } from "expo-crypto";
import { getCalendars, getLocales } from "expo-localization";
import { Linking } from "react-native";

export const device: Device = {
    getLocale() {
        const locales = getLocales();
        const [{ regionCode, currencyCode, decimalSeparator }] = locales;
        const [{ timeZone }] = getCalendars();
        return {
            languageTags: locales.map((locale) => locale.languageTag),
            // Android reports a missing region as an empty string.
            regionCode: regionCode || null,
            currencyCode,
            decimalSeparator: decimalSeparator === "," ? "," : ".",
            // Hermes keeps a stale UTC offset after the zone changes, so its "system" zone is the last resort.
            timeZone: timeZone !== null && isSupportedTimeZone(timeZone) ? timeZone : "system",
        };
    },
    createId: randomUUID,
    openSystemSettings: () => Linking.openSettings(),
};
