import { isDarkTheme, type ThemeId } from "@gigtally/core";
import { argbFromHex, Hct, hexFromArgb } from "@material/material-color-utilities";
import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from "react-native-paper";

const SEED_COLORS: Record<ThemeId, string> = {
    1: "#0B6E5F",
    2: "#0B6E5F",
    3: "#B0476E",
    4: "#1F62A8",
    5: "#8A5A1E",
    6: "#7A55B3",
};

/** Degrees from the seed's hue for the chart series after the first, with neighbours far apart. */
const SERIES_HUE_OFFSETS = [85, 250, 145, 305, 200, 45];

export type TagTone = "neutral" | "info" | "warning" | "success";

export interface AppTheme extends MD3Theme {
    colors: MD3Theme["colors"] & Record<"card" | "bar" | "hero" | "onHero" | "warning", string>;
    tagColors: Record<TagTone, { background: string; text: string }>;
    seriesColors: string[];
    liftShadow: string;
}

/** Returns the colour of one hue at the Material tone, from 0 to 100, for the theme's brightness. */
type GetTone = (lightTone: number, darkTone: number) => string;

export const createTheme = (themeId: ThemeId): AppTheme => {
    const isDark = isDarkTheme(themeId);
    const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
    const seed = Hct.fromInt(argbFromHex(SEED_COLORS[themeId]));
    const createPalette =
        (hue: number, chroma: number): GetTone =>
        (lightTone, darkTone) =>
            hexFromArgb(Hct.from(hue, chroma, isDark ? darkTone : lightTone).toInt());
    const createTagColors = (hue: number): AppTheme["tagColors"][TagTone] => ({
        background: createPalette(hue, 24)(92, 28),
        text: createPalette(hue, 40)(28, 90),
    });
    const getPrimary = createPalette(seed.hue, seed.chroma);
    const getSecondary = createPalette(seed.hue, 16);
    const getNeutral = createPalette(seed.hue, 6);
    const getError = createPalette(25, 84);
    const bar = getNeutral(94, 17);

    return {
        ...baseTheme,
        colors: {
            ...baseTheme.colors,
            primary: getPrimary(40, 80),
            onPrimary: getPrimary(100, 20),
            primaryContainer: getPrimary(90, 30),
            onPrimaryContainer: getPrimary(10, 90),
            inversePrimary: getPrimary(80, 40),
            secondary: getSecondary(40, 80),
            onSecondary: getSecondary(100, 20),
            secondaryContainer: getSecondary(90, 30),
            onSecondaryContainer: getSecondary(10, 90),
            background: getNeutral(98, 6),
            onBackground: getNeutral(10, 90),
            surface: getNeutral(98, 6),
            onSurface: getNeutral(10, 90),
            surfaceVariant: getNeutral(90, 30),
            onSurfaceVariant: getNeutral(30, 80),
            inverseSurface: getNeutral(20, 90),
            inverseOnSurface: getNeutral(95, 20),
            outline: getNeutral(50, 60),
            outlineVariant: getNeutral(88, 26),
            error: getError(40, 80),
            onError: getError(100, 20),
            errorContainer: createPalette(25, 36)(92, 25),
            onErrorContainer: getError(10, 90),
            backdrop: isDark ? "#000000C0" : "#00000080",
            elevation: { level0: "transparent", level1: bar, level2: bar, level3: bar, level4: bar, level5: bar },
            card: getNeutral(100, 12),
            bar,
            hero: getPrimary(40, 30),
            onHero: getPrimary(100, 98),
            warning: createPalette(65, 50)(40, 80),
        },
        tagColors: {
            neutral: { background: getNeutral(94, 22), text: getNeutral(30, 80) },
            info: createTagColors(260),
            warning: createTagColors(85),
            success: createTagColors(150),
        },
        liftShadow: "0 3px 10px #00000047",
        seriesColors: [
            getPrimary(40, 80),
            ...SERIES_HUE_OFFSETS.map((offset, index) =>
                createPalette(seed.hue + offset, 48)(index % 2 === 0 ? 50 : 66, 66)
            ),
        ],
    };
};
