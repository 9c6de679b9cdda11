import { formatTimestamp } from "@gigtally/core";
import type { Recovery, RecoveryChoice } from "@gigtally/redux";
import type { FC } from "react";
import { useTranslation } from "react-i18next";
import { AppButton } from "../../components/AppButton";
import { AppText } from "../../components/AppText";
import { FullScreenMessage } from "../../components/FullScreenMessage";
import { Panel } from "../../components/layout";
import { Notice } from "../../components/Notice";
import { useServices } from "../../hooks/useServices";

interface RecoveryScreenProps {
    /** Null if opening failed before the problem was known. */
    recovery: Recovery | null;
    isBusy: boolean;
    hasFailed: boolean;
    onReopen(choice?: RecoveryChoice): void;
}

export const RecoveryScreen: FC<RecoveryScreenProps> = ({ recovery, isBusy, hasFailed, onReopen }) => {
    const { t, i18n } = useTranslation();
    const { device } = useServices();
    return (
        <FullScreenMessage
            icon="database-alert-outline"
            title={t("recovery.title")}
            message={t(`recovery.problems.${recovery?.problem ?? "readRejected"}`)}
        >
            {hasFailed && <Notice isError message={t("recovery.failed")} />}
            <AppButton mode="contained" label={t("common.retry")} disabled={isBusy} onPress={() => onReopen()} />
            {recovery !== null && recovery.backupCreatedAt !== null && (
                <Panel>
                    <AppText>
                        {t("recovery.backupNote", {
                            time: formatTimestamp(recovery.backupCreatedAt, i18n.language, device.getLocale().timeZone),
                        })}
                    </AppText>
                    <AppButton
                        mode="contained-tonal"
                        label={t("recovery.restore")}
                        disabled={isBusy}
                        onPress={() => onReopen("restoreBackup")}
                    />
                </Panel>
            )}
            {recovery?.choices.includes("continue") && (
                <Panel>
                    <AppText>{t("recovery.continueNote", { count: recovery.readableEntryCount })}</AppText>
                    <AppButton
                        mode="outlined"
                        label={t("recovery.continue")}
                        disabled={isBusy}
                        onPress={() => onReopen("continue")}
                    />
                </Panel>
            )}
        </FullScreenMessage>
    );
};
