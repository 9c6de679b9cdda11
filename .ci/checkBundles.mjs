import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";

const DEVELOPMENT_SOURCE_PATTERN =
    /^\/(dev|test|bench)\/|\.test\.tsx?$|\/node_modules\/(@gigtally\/(dev|test)|react-native-web)\//;

for (const platform of ["ios", "android"]) {
    const bundleDirectory = `apps/mobile/dist/_expo/static/js/${platform}`;
    const mapName = readdirSync(bundleDirectory).find((name) => name.endsWith(".map"));
    const { sources } = JSON.parse(readFileSync(`${bundleDirectory}/${mapName}`, "utf8"));

    // Confirms that sources are relative to the repository root, which the pattern assumes.
    assert.ok(sources.includes("/apps/mobile/src/App.tsx"), `the sources of ${mapName} lack /apps/mobile/src/App.tsx`);
    assert.deepEqual(
        sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
        []
    );
    console.log(`${platform}: none of ${sources.length} modules is development code`);
}
