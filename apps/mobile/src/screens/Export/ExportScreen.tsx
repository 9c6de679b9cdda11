import { EXPORT_FORMATS, type ExportOptions, getYear, getYearRange, INCOME_BASES } from "@gigtally/core";
import {
    exportLedger,
    type ExportRefusal,
    MAX_PDF_RECEIPT_COUNT,
    selectExportCounts,
    selectHasProAccess,
    selectToday,
} from "@gigtally/redux";
import { type FC, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ProgressBar } from "react-native-paper";
import { ActionBar } from "../../components/ActionBar";
import { AppButton } from "../../components/AppButton";
import { AppText, Caption, SectionTitle } from "../../components/AppText";
import { IconText } from "../../components/IconText";
import { ScreenScrollView } from "../../components/layout";
import { Notice } from "../../components/Notice";
import { BackButton, Screen } from "../../components/Screen";
import { SegmentedControl } from "../../components/SegmentedControl";
import { SwitchRow } from "../../components/SwitchRow";
import { useAppDispatch, useAppSelector } from "../../hooks/store";
import { PaywallScreen } from "../Paywall/PaywallScreen";
import { RangeFields } from "./RangeFields";

const ExportForm: FC = () => {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const currentYear = getYear(useAppSelector(selectToday));
    const [options, setOptions] = useState<ExportOptions>({
        range: getYearRange(currentYear),
        basis: "earned",
        format: "csv",
        includeReceipts: false,
    });
    const [progress, setProgress] = useState<number | null>(null);
    const [failure, setFailure] = useState<ExportRefusal | { reason: "writeFailed" } | null>(null);
    const { entryCount, unconvertedCount, receiptCount } = useAppSelector((state) =>
        selectExportCounts(state, options)
    );

    const changeOptions = (changes: Partial<ExportOptions>): void => {
        setOptions({ ...options, ...changes });
        setFailure(null);
    };
    const startExport = async (): Promise<void> => {
        setFailure(null);
        setProgress(0);
        setFailure(
            await dispatch(exportLedger(options, setProgress)).catch(() => ({ reason: "writeFailed" }) as const)
        );
        setProgress(null);
    };

    return (
        <Screen title={t("export.title")} leadingAction={<BackButton />}>
            <ScreenScrollView>
                <RangeFields
                    currentYear={currentYear}
                    range={options.range}
                    onChange={(range) => changeOptions({ range })}
                />
                <SegmentedControl
                    label={t("export.range")}
                    options={INCOME_BASES}
                    value={options.basis}
                    getLabel={(basis) => t(`export.bases.${basis}`)}
                    onChange={(basis) => changeOptions({ basis })}
                />
                <SectionTitle>{t("export.format")}</SectionTitle>
                <SegmentedControl
                    label={t("export.format")}
                    options={EXPORT_FORMATS}
                    value={options.format}
                    getLabel={(format) => format.toUpperCase()}
                    onChange={(format) => changeOptions({ format })}
                />
                <Caption>{t(`export.formatHints.${options.format}`)}</Caption>
                <SwitchRow
                    label={t("export.includeReceipts")}
                    description={t("export.receiptCount", { count: receiptCount })}
                    value={options.includeReceipts}
                    onChange={(includeReceipts) => changeOptions({ includeReceipts })}
                />
            </ScreenScrollView>
            <ActionBar>
                {failure !== null && (
                    <Notice
                        isError
                        message={t(`export.failures.${failure.reason}`, {
                            ...failure,
                            maxCount: MAX_PDF_RECEIPT_COUNT,
                        })}
                    />
                )}
                <AppText variant="titleSmall">
                    {entryCount === 0 ? t("export.failures.emptyRange") : t("common.entryCount", { count: entryCount })}
                </AppText>
                {unconvertedCount > 0 && (
                    <IconText
                        icon="alert-outline"
                        color="warning"
                        text={t("export.unconvertedCount", { count: unconvertedCount })}
                    />
                )}
                {progress !== null && (
                    <View>
                        <ProgressBar progress={progress} />
                    </View>
                )}
                <AppButton
                    mode="contained"
                    icon="export-variant"
                    label={t("export.start")}
                    loading={progress !== null}
                    disabled={entryCount === 0 || progress !== null}
                    onPress={startExport}
                />
            </ActionBar>
        </Screen>
    );
};

export const ExportScreen: FC = () => (useAppSelector(selectHasProAccess) ? <ExportForm /> : <PaywallScreen />);
