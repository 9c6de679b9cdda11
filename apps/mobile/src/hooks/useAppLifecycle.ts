import { advanceClock, enterBackground, enterForeground } from "@gigtally/redux";
import { useEffect } from "react";
import { AppState } from "react-native";
import { useAppDispatch } from "./store";

const MINUTE_MS = 60_000;

/** Reports foreground, background and the start of each minute, midnight included, to the store. */
export const useAppLifecycle = (): void => {
    const dispatch = useAppDispatch();
    useEffect(() => {
        let clockTimer: ReturnType<typeof setTimeout> | undefined;
        const scheduleTick = (): void => {
            clearTimeout(clockTimer);
            clockTimer = setTimeout(
                () => {
                    dispatch(advanceClock());
                    scheduleTick();
                },
                MINUTE_MS - (Date.now() % MINUTE_MS)
            );
        };
        scheduleTick();
        const subscription = AppState.addEventListener("change", (status) => {
            if (status === "active") {
                dispatch(enterForeground());
                scheduleTick();
            } else if (status === "background") {
                clearTimeout(clockTimer);
                dispatch(enterBackground());
            }
        });
        return () => {
            clearTimeout(clockTimer);
            subscription.remove();
        };
    }, [dispatch]);
};
