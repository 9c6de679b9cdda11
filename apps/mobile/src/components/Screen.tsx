import { selectHasWriteFailed } from "@gigtally/redux";
import { useNavigation } from "@react-navigation/native";
import type { FC, PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { styled } from "styled-components/native";
import { useAppSelector } from "../hooks/store";
import { SCREEN_PADDING } from "../theme/metrics";
import { AppIconButton } from "./AppButton";
import { AppText } from "./AppText";
import { Notice } from "./Notice";

const Background = styled(View)`
    flex: 1;
    background-color: ${({ theme }) => theme.colors.background};
`;

const Header = styled(View)`
    flex-direction: row;
    align-items: center;
    min-height: 60px;
    padding: 0 4px;
`;

interface ScreenProps {
    title: string;
    leadingAction?: ReactNode;
    actions?: ReactNode;
}

export const BackButton: FC = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return <AppIconButton icon="arrow-left" label={t("common.back")} onPress={() => navigation.goBack()} />;
};

export const Screen: FC<PropsWithChildren<ScreenProps>> = ({ title, leadingAction, actions, children }) => {
    const { t } = useTranslation();
    const { top, left, right } = useSafeAreaInsets();
    const hasWriteFailed = useAppSelector(selectHasWriteFailed);
    return (
        <Background style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}>
            <Header>
                {leadingAction}
                <AppText
                    role="heading"
                    variant="titleLarge"
                    style={{ flex: 1, marginLeft: leadingAction ? 4 : 12, fontWeight: "500" }}
                >
                    {title}
                </AppText>
                {actions}
            </Header>
            {hasWriteFailed && (
                <View style={{ paddingHorizontal: SCREEN_PADDING, paddingBottom: 8 }}>
                    <Notice isError message={t("storage.writeFailed")} />
                </View>
            )}
            {children}
        </Background>
    );
};
