import type { Services } from "@gigtally/core";
import { launchApp, type OpenResult, openStore, type RecoveryChoice } from "@gigtally/redux";
import { useCallback, useEffect, useState } from "react";

interface OpenedStore {
    /** Null until an attempt has resolved. */
    result: OpenResult | null;
    isOpening: boolean;
    /** True if the last attempt rejected, for example because a repair could not be written. */
    hasFailed: boolean;
    reopenStore(recoveryChoice?: RecoveryChoice): void;
}

export const useOpenedStore = (services: Services): OpenedStore => {
    const [state, setState] = useState<Omit<OpenedStore, "reopenStore">>({
        result: null,
        isOpening: true,
        hasFailed: false,
    });

    const startOpening = useCallback(
        (recoveryChoice?: RecoveryChoice): void => {
            openStore(services, { recoveryChoice })
                .then((result) => {
                    if ("store" in result) {
                        result.store.dispatch(launchApp());
                    }
                    setState({ result, isOpening: false, hasFailed: false });
                })
                .catch(() => setState(({ result }) => ({ result, isOpening: false, hasFailed: true })));
        },
        [services]
    );

    useEffect(() => startOpening(), [startOpening]);

    const reopenStore = (recoveryChoice?: RecoveryChoice): void => {
        setState({ ...state, isOpening: true });
        startOpening(recoveryChoice);
    };
    return { ...state, reopenStore };
};
