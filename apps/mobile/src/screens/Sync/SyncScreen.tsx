import { readSyncStatus, selectSyncState } from "@gigtally/redux";
import { type FC, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { BackButton, Screen } from "../../components/Screen";
import { useAppDispatch, useAppSelector } from "../../hooks/store";
import { AccountForm } from "./AccountForm";
import { SyncOverview } from "./SyncOverview";

export const SyncScreen: FC = () => {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { account } = useAppSelector(selectSyncState);
    const [view, setView] = useState<"loading" | "overview" | "accountForm">("loading");

    useEffect(() => {
        void dispatch(readSyncStatus()).finally(() => setView("overview"));
    }, [dispatch]);

    return (
        <Screen title={t("sync.title")} leadingAction={<BackButton />}>
            {view === "overview" && account !== null ? (
                <SyncOverview {...account} onChangeAccount={() => setView("accountForm")} />
            ) : (
                view !== "loading" && <AccountForm account={account} onConnected={() => setView("overview")} />
            )}
        </Screen>
    );
};
