import { getCalendars, getLocales } from "expo-localization";
import { device } from "./device";

jest.mock("expo-localization");

beforeEach(() => void getCalendars.mockReturnValue([{ timeZone: "Europe/Berlin" }]));

it("reads every language tag, the first locale's formats and the time zone", () => {
    getLocales.mockReturnValue([
        { languageTag: "de-DE", regionCode: "DE", currencyCode: "EUR", decimalSeparator: "," },
        { languageTag: "ja-DE" },
    ]);

    expect(device.getLocale()).toEqual({
        languageTags: ["de-DE", "ja-DE"],
        regionCode: "DE",
        currencyCode: "EUR",
        decimalSeparator: ",",
        timeZone: "Europe/Berlin",
    });
});

it("accepts a locale without a region, currency or separator", () => {
    getLocales.mockReturnValue([{ languageTag: "en", regionCode: "", currencyCode: null, decimalSeparator: null }]);

    expect(device.getLocale()).toMatchObject({ regionCode: null, currencyCode: null, decimalSeparator: "." });
});

it.each([null, "Unknown/Zone"])("uses the system zone if timeZone is %s", (timeZone) => {
    getLocales.mockReturnValue([{ languageTag: "en" }]);
    getCalendars.mockReturnValue([{ timeZone }]);

    expect(device.getLocale().timeZone).toBe("system");
});
