import {
    type CredentialsError,
    getSyncPauseReason,
    type SyncCredentials,
    syncCredentialsSchema,
    type SyncPauseReason,
    type SyncStoreStatus,
} from "@gigtally/core";
import { connectSyncAccount } from "@gigtally/redux";
import { zodResolver } from "@hookform/resolvers/zod";
import { type FC, useState } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { AppButton } from "../../components/AppButton";
import { AppText, Caption } from "../../components/AppText";
import { DiscardGuard } from "../../components/DiscardGuard";
import type { TextFieldProps } from "../../components/fields/TextField";
import { FormTextField } from "../../components/form/FormTextField";
import { FormLayout } from "../../components/FormLayout";
import { Notice } from "../../components/Notice";
import { useAppDispatch } from "../../hooks/store";

export const AccountForm: FC<{ account: SyncStoreStatus["account"]; onConnected(): void }> = ({
    account,
    onConnected,
}) => {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const [failure, setFailure] = useState<SyncPauseReason | null>(null);
    const form = useForm({
        defaultValues: { serverUrl: "", userName: "", ...account, password: "" },
        resolver: zodResolver(syncCredentialsSchema),
    });
    const { errors, isDirty, isSubmitting } = form.formState;

    const getFieldProps = (name: keyof SyncCredentials): TextFieldProps & { name: keyof SyncCredentials } => ({
        name,
        label: t(`sync.fields.${name}`),
        error: errors[name] && t(`sync.errors.${errors[name].message as CredentialsError}`),
        isRequired: true,
        autoCapitalize: "none",
        autoCorrect: false,
    });
    const connectAccount = async (credentials: SyncCredentials): Promise<void> => {
        setFailure(null);
        await dispatch(connectSyncAccount(credentials)).then(onConnected, (error) =>
            setFailure(getSyncPauseReason(error))
        );
    };

    return (
        <FormProvider {...form}>
            <FormLayout
                actions={
                    <>
                        {failure !== null && <Notice isError message={t(`sync.failures.${failure}`)} />}
                        <AppButton
                            mode="contained"
                            label={t("sync.connect")}
                            loading={isSubmitting}
                            disabled={isSubmitting}
                            onPress={form.handleSubmit(connectAccount)}
                        />
                    </>
                }
            >
                <AppText color="onSurfaceVariant">{t("sync.introduction")}</AppText>
                <FormTextField
                    {...getFieldProps("serverUrl")}
                    inputMode="url"
                    placeholder="https://cloud.example.com/dav/"
                />
                <FormTextField {...getFieldProps("userName")} autoComplete="username" />
                <FormTextField {...getFieldProps("password")} autoComplete="current-password" secureTextEntry />
                <Caption>{t("sync.passwordHint")}</Caption>
            </FormLayout>
            <DiscardGuard hasChanges={isDirty} />
        </FormProvider>
    );
};
