import { getAvailableTheme, THEME_IDS, type ThemeId } from "@gigtally/core";
import { selectActiveThemeId, selectHasProAccess, settingsChanged } from "@gigtally/redux";
import { useNavigation } from "@react-navigation/native";
import { type FC, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { TouchableRipple } from "react-native-paper";
import Svg, { Rect } from "react-native-svg";
import { IconText } from "../../components/IconText";
import { Column, WrapRow } from "../../components/layout";
import { useAppDispatch, useAppSelector } from "../../hooks/store";
import { createTheme } from "../../theme/createTheme";

/** A miniature Ledger in the colours of themeId. */
const ThemePreview: FC<{ themeId: ThemeId }> = ({ themeId }) => {
    const { colors } = useMemo(() => createTheme(themeId), [themeId]);
    return (
        <Svg width={76} height={64}>
            <Rect x={0.5} y={0.5} width={75} height={63} rx={10} fill={colors.background} stroke={colors.outline} />
            <Rect x={8} y={8} width={60} height={20} rx={5} fill={colors.hero} />
            <Rect x={14} y={16} width={24} height={4} rx={2} fill={colors.onHero} />
            <Rect x={8} y={34} width={60} height={22} rx={5} fill={colors.card} stroke={colors.outlineVariant} />
            <Rect x={14} y={43} width={26} height={4} rx={2} fill={colors.onSurfaceVariant} />
            <Rect x={48} y={41} width={14} height={8} rx={4} fill={colors.primary} />
        </Svg>
    );
};

const ThemeOption: FC<{ themeId: ThemeId }> = ({ themeId }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const dispatch = useAppDispatch();
    const isSelected = useAppSelector(selectActiveThemeId) === themeId;
    const isLocked = getAvailableTheme(themeId, useAppSelector(selectHasProAccess)) !== themeId;
    const name = t(`settings.themes.${themeId}`);
    const selectionIcon = isSelected ? "check-circle" : "circle-outline";
    return (
        <TouchableRipple
            role="radio"
            aria-label={isLocked ? `${name}, ${t("pro.title")}` : name}
            aria-checked={isSelected}
            onPress={() => (isLocked ? navigation.navigate("Paywall") : dispatch(settingsChanged({ theme: themeId })))}
            style={{ width: "33.3%", paddingVertical: 8 }}
        >
            <Column $gap={4} style={{ alignItems: "center" }}>
                <ThemePreview themeId={themeId} />
                <IconText
                    icon={isLocked ? "lock-outline" : selectionIcon}
                    variant="labelMedium"
                    color={isSelected ? "primary" : "onSurfaceVariant"}
                    text={name}
                />
            </Column>
        </TouchableRipple>
    );
};

export const ThemePicker: FC = () => (
    <WrapRow role="radiogroup" $gap={0} $rowGap={0} style={{ padding: 6 }}>
        {THEME_IDS.map((themeId) => (
            <ThemeOption key={themeId} themeId={themeId} />
        ))}
    </WrapRow>
);
