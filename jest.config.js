const UNTRANSPILED_PACKAGES = [
    "(jest-)?react-native",
    "@react-native",
    "@react-navigation",
    "@?expo",
    "@material/material-color-utilities",
    "@shopify/flash-list",
    "color",
    "immer",
    "react-redux",
    "standard-navigation",
    "victory(?!-vendor)",
];

const createAppProject = (platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/apps/mobile/**/*.test.ts?(x)", "<rootDir>/test/**/*.test.tsx"],
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join("|")})`],
    // Metro resolves this package to its TypeScript source.
    moduleNameMapper: { "^react-native-draggable-flatlist$": "react-native-draggable-flatlist/src" },
    setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/test/setup/removeMissingHermesApis.ts"],
    setupFilesAfterEnv: ["<rootDir>/test/setup/mockNativeModules.ts"],
    fakeTimers: { enableGlobally: true },
});

module.exports = {
    // The first test of a file also pays for transforming React Native when the cache is cold.
    testTimeout: 180_000,
    projects: [
        {
            displayName: "node",
            testMatch: ["<rootDir>/{libs,test}/**/*.test.ts"],
            setupFiles: ["<rootDir>/test/setup/removeMissingHermesApis.ts"],
        },
        createAppProject("ios"),
        createAppProject("android"),
    ],
};
