import { THEME_IDS } from "@gigtally/core";
import { argbFromHex, Contrast, lstarFromArgb } from "@material/material-color-utilities";
import { createTheme } from "./createTheme";

const TEXT_ROLES = ["onSurface", "onSurfaceVariant", "primary", "warning", "error"];
const ROLE_PAIRS = [
    ...["background", "card", "bar", "secondaryContainer"].flatMap((surface) =>
        TEXT_ROLES.map((text) => [text, surface])
    ),
    ["onHero", "hero"],
    ["onPrimary", "primary"],
    ["onPrimaryContainer", "primaryContainer"],
    ["onSecondaryContainer", "secondaryContainer"],
    ["onError", "error"],
    ["onErrorContainer", "errorContainer"],
    ["inverseOnSurface", "inverseSurface"],
    ["inversePrimary", "inverseSurface"],
];

const getContrastRatio = (colorPair) =>
    Contrast.ratioOfTones(...colorPair.map((color) => lstarFromArgb(argbFromHex(color))));

it.each(THEME_IDS)("gives all text in theme %d a contrast of at least 4.5", (themeId) => {
    const { colors, tagColors } = createTheme(themeId);
    const colorPairs = [
        ...ROLE_PAIRS.map((roles) => roles.map((role) => colors[role])),
        ...Object.values(tagColors).map(({ text, background }) => [text, background]),
    ];

    expect(Math.min(...colorPairs.map(getContrastRatio))).toBeGreaterThanOrEqual(4.5);
});
