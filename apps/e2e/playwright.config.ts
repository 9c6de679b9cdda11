import { defineConfig } from "@playwright/test";
import which from "which";

const PORT = 8137;
const BASE_URL = `http://127.0.0.1:${PORT}`;

export default defineConfig({
    testDir: "tests",
    timeout: 90_000,
    expect: { timeout: 15_000 },
    workers: 1,
    reporter: "list",
    use: {
        baseURL: BASE_URL,
        viewport: { width: 390, height: 844 },
        hasTouch: true,
        isMobile: true,
        locale: "en-US",
        launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync("chromium") },
    },
    webServer: {
        command: `npx expo export --platform web && npx sirv dist --host 127.0.0.1 --port ${PORT} --quiet`,
        cwd: "../../dev",
        env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
        url: BASE_URL,
        timeout: 600_000,
    },
});
