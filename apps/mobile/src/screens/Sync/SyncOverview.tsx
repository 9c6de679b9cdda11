import { disconnectSyncAccount, runSync, selectSettings, selectSyncState, settingsChanged } from "@gigtally/redux";
import { type FC, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActionBar } from "../../components/ActionBar";
import { AppButton } from "../../components/AppButton";
import { AppText, Caption } from "../../components/AppText";
import { ConfirmDialog } from "../../components/ConfirmDialog";
import { Column, Panel, ScreenScrollView, WrapRow } from "../../components/layout";
import { Notice } from "../../components/Notice";
import { SwitchRow } from "../../components/SwitchRow";
import { useAppDispatch, useAppSelector } from "../../hooks/store";
import { useSyncStatusText } from "../../hooks/useSyncStatusText";

export const SyncOverview: FC<{ serverUrl: string; userName: string; onChangeAccount(): void }> = ({
    serverUrl,
    userName,
    onChangeAccount,
}) => {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { syncEnabled } = useAppSelector(selectSettings);
    const { isSyncing, pauseReason, skippedFileCount } = useAppSelector(selectSyncState);
    const statusText = useSyncStatusText();
    const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
    return (
        <>
            <ScreenScrollView>
                <Panel>
                    <SwitchRow
                        label={t("sync.enable")}
                        description={statusText}
                        value={syncEnabled}
                        onChange={(value) => dispatch(settingsChanged({ syncEnabled: value }))}
                    />
                </Panel>
                {syncEnabled && pauseReason !== null && <Notice message={t(`sync.failures.${pauseReason}`)} />}
                {syncEnabled && skippedFileCount > 0 && (
                    <Notice message={t("sync.skippedFiles", { count: skippedFileCount })} />
                )}
                <Panel>
                    <Column $gap={2}>
                        <AppText variant="titleMedium">{userName}</AppText>
                        <AppText color="onSurfaceVariant">{serverUrl}</AppText>
                    </Column>
                    <WrapRow>
                        <AppButton mode="outlined" label={t("sync.changeAccount")} onPress={onChangeAccount} />
                        <AppButton label={t("sync.signOut")} onPress={() => setIsConfirmingSignOut(true)} />
                    </WrapRow>
                </Panel>
                <Caption>{t("sync.localDataNote")}</Caption>
            </ScreenScrollView>
            <ActionBar>
                <AppButton
                    mode="contained"
                    icon="sync"
                    label={t("sync.syncNow")}
                    loading={isSyncing}
                    disabled={!syncEnabled || isSyncing}
                    onPress={() => dispatch(runSync())}
                />
            </ActionBar>
            {isConfirmingSignOut && (
                <ConfirmDialog
                    title={t("sync.signOutQuestion")}
                    message={t("sync.localDataNote")}
                    confirmLabel={t("common.confirm")}
                    onConfirm={() => dispatch(disconnectSyncAccount())}
                    onCancel={() => setIsConfirmingSignOut(false)}
                />
            )}
        </>
    );
};
