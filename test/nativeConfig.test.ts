import { execFileSync } from "node:child_process";
import path from "node:path";
import { LANGUAGES } from "@gigtally/core";

const APP_DIRECTORY = path.join(__dirname, "../apps/mobile");

const runJsonCommand = (modulePath, ...commandArguments) =>
    JSON.parse(
        execFileSync(process.execPath, [require.resolve(modulePath), ...commandArguments, "--json"], {
            cwd: APP_DIRECTORY,
            env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
        })
    );

const listLinkedPackages = (platform) =>
    runJsonCommand("expo/bin/autolinking", "resolve", "--platform", platform).modules.map(
        ({ packageName }) => packageName
    );

const config = runJsonCommand("expo/bin/cli", "config", "--type", "introspect");
const { ios, android } = config._internal.modResults;
const { manifest } = android.manifest;
const usageDescriptionKeys = Object.keys(ios.infoPlist)
    .filter((key) => key.endsWith("UsageDescription"))
    .sort();

describe("iOS", () => {
    it("describes only the permissions that the app uses", () => {
        expect(usageDescriptionKeys).toEqual([
            "NSCameraUsageDescription",
            "NSLocalNetworkUsageDescription",
            "NSPhotoLibraryUsageDescription",
        ]);
    });

    it.each(LANGUAGES)("has every permission text in %s", (language) => {
        expect(Object.keys(require(path.join(APP_DIRECTORY, config.locales[language])).ios).sort()).toEqual(
            usageDescriptionKeys
        );
    });

    it("has no push or other entitlement", () => {
        expect(ios.entitlements).toEqual({});
    });

    it("includes storage in device backups", () => {
        expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
    });
});

describe("Android", () => {
    it("declares only the permissions that the app uses", () => {
        const permissions = manifest["uses-permission"]
            .filter(({ $ }) => $["tools:node"] !== "remove")
            .map(({ $ }) => $["android:name"].split(".").pop());

        // The camera needs WRITE_EXTERNAL_STORAGE before Android 10.
        expect(permissions.sort()).toEqual(["INTERNET", "SCHEDULE_EXACT_ALARM", "VIBRATE", "WRITE_EXTERNAL_STORAGE"]);
    });

    it.each(["firebase_messaging_auto_init_enabled", "firebase_analytics_collection_enabled"])(
        "sets %s to false",
        (name) => {
            expect(manifest.application[0]["meta-data"]).toContainEqual({
                $: { "android:name": name, "android:value": "false" },
            });
        }
    );

    it("has no backup rules that would exclude the ledger", () => {
        expect(manifest.application[0].$).not.toHaveProperty("android:fullBackupContent");
    });

    it("raises the size limit of AsyncStorage", () => {
        expect(android.gradleProperties).toContainEqual({
            type: "property",
            key: "AsyncStorage_db_size_in_MB",
            value: "512",
        });
    });
});

describe.each(["apple", "android"])("autolinking for %s", (platform) => {
    const linkedPackages = listLinkedPackages(platform);

    it("finds the billing module", () => {
        expect(linkedPackages).toContain("store-billing");
    });

    it("links no analytics or update module", () => {
        expect(
            linkedPackages.filter((name) => /analytics|firebase|insights|observe|sentry|tracking|updates/.test(name))
        ).toEqual([]);
    });
});
