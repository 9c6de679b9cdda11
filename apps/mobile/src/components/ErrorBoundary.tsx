import { Component, type FC, type PropsWithChildren, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppButton } from "./AppButton";
import { FullScreenMessage } from "./FullScreenMessage";

const CrashMessage: FC<{ onRetry(): void }> = ({ onRetry }) => {
    const { t } = useTranslation();
    return (
        <FullScreenMessage icon="alert-circle-outline" title={t("crash.title")} message={t("crash.message")}>
            <AppButton mode="contained" label={t("common.retry")} onPress={onRetry} />
        </FullScreenMessage>
    );
};

interface ErrorBoundaryState {
    hasError: boolean;
}

export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
    override state: ErrorBoundaryState = { hasError: false };

    static getDerivedStateFromError(): ErrorBoundaryState {
        return { hasError: true };
    }

    override render(): ReactNode {
        return this.state.hasError ? (
            <CrashMessage onRetry={() => this.setState({ hasError: false })} />
        ) : (
            this.props.children
        );
    }
}
