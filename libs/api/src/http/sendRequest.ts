import axios, { type AxiosRequestConfig, type AxiosResponse } from "axios";

export interface RequestLimits {
    /** The request is aborted after this long without data in either direction. */
    idleTimeoutMs: number;
    maxResponseBytes: number;
}

/**
 * Resolves with the response whatever its status. Rejects on a network failure or an exceeded limit.
 * Uses an AbortController because axios's timeout means idle time on iOS and total time on Android.
 */
export const sendRequest = async <Body>(
    config: AxiosRequestConfig,
    { idleTimeoutMs, maxResponseBytes }: RequestLimits
): Promise<AxiosResponse<Body>> => {
    const controller = new AbortController();
    let idleTimer: ReturnType<typeof setTimeout> | undefined;
    let isSettled = false;
    const restartIdleTimer = (): void => {
        clearTimeout(idleTimer);
        // axios throttles progress events, so the last one can arrive after the response.
        if (!isSettled) {
            idleTimer = setTimeout(() => controller.abort(), idleTimeoutMs);
        }
    };
    restartIdleTimer();
    try {
        return await axios.request<Body>({
            responseType: "text",
            ...config,
            headers: { "Cache-Control": "no-cache", ...config.headers },
            // React Native sends cookies by default, and a session cookie would hide a wrong password.
            withCredentials: false,
            validateStatus: null,
            signal: controller.signal,
            maxContentLength: maxResponseBytes,
            onUploadProgress: restartIdleTimer,
            // On a phone axios uses XMLHttpRequest, which ignores maxContentLength.
            onDownloadProgress: ({ loaded }) => (loaded > maxResponseBytes ? controller.abort() : restartIdleTimer()),
        });
    } finally {
        isSettled = true;
        clearTimeout(idleTimer);
    }
};
