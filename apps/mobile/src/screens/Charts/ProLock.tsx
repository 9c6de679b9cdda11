import { useNavigation } from "@react-navigation/native";
import type { FC } from "react";
import { useTranslation } from "react-i18next";
import { AppButton } from "../../components/AppButton";
import { AppText } from "../../components/AppText";
import { IconText } from "../../components/IconText";
import { Panel } from "../../components/layout";

export const ProLock: FC<{ title: string; description: string }> = ({ title, description }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <Panel testID="pro-lock">
            <IconText icon="lock-outline" variant="titleMedium" color="onSurface" text={title} />
            <AppText color="onSurfaceVariant">{description}</AppText>
            <AppButton mode="contained-tonal" label={t("pro.unlock")} onPress={() => navigation.navigate("Paywall")} />
        </Panel>
    );
};
