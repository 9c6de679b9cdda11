import { App } from "@gigtally/mobile/src/App";
import { act, render, screen } from "@testing-library/react-native";
import { AppState } from "react-native";
import { NOW } from "./builders";
import { createSeededServices } from "./testStore";

/** Runs the timers and promises that are due within durationMs. */
export const advanceTime = (durationMs = 50) => act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Renders the whole App on services, and resolves to them once start-up has settled. */
export const mountApp = async (services) => {
    AppState.addEventListener.mockClear();
    render(<App services={services} />);
    await advanceTime();
    await advanceTime();
    return services;
};

/** Renders the whole App on a device that createSeededServices builds from seed, with the clock at now. */
export const renderApp = async ({ now = NOW, ...seed } = {}) => {
    jest.setSystemTime(new Date(now));
    return mountApp(await createSeededServices(seed));
};

/** Starts the app again from what it has stored. */
export const restartApp = (services) => {
    screen.unmount();
    return mountApp(services);
};

export const changeAppState = async (status) => {
    await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(status)));
    await advanceTime();
};

export const returnToAppAt = async (timestamp) => {
    await changeAppState("background");
    jest.setSystemTime(new Date(timestamp));
    await changeAppState("active");
};
