import type { Language, ThemeId } from "@gigtally/core";
import { getI18n } from "@gigtally/translations";
import { StatusBar } from "expo-status-bar";
import { type FC, type PropsWithChildren, useMemo } from "react";
import { I18nextProvider } from "react-i18next";
import { PaperProvider } from "react-native-paper";
import { ThemeProvider } from "styled-components/native";
import { createTheme } from "../theme/createTheme";

export const AppearanceProvider: FC<PropsWithChildren<{ themeId: ThemeId; language: Language }>> = ({
    themeId,
    language,
    children,
}) => {
    const theme = useMemo(() => createTheme(themeId), [themeId]);
    return (
        <I18nextProvider i18n={getI18n(language)}>
            <ThemeProvider theme={theme}>
                <StatusBar style={theme.dark ? "light" : "dark"} />
                <PaperProvider theme={theme}>{children}</PaperProvider>
            </ThemeProvider>
        </I18nextProvider>
    );
};
