const appConfig = require("../apps/mobile/app.json");

// Asset and plugin paths resolve from this directory.
const rebasePath = (_key, value) => (typeof value === "string" ? value.replace(/^\.\//, "../apps/mobile/") : value);
const { expo } = JSON.parse(JSON.stringify(appConfig), rebasePath);

// Its own identifiers keep a development build, with its fakes and sample data, apart from a real ledger.
module.exports = {
    ...expo,
    name: "Gigtally Dev",
    platforms: [...expo.platforms, "web"],
    ios: { ...expo.ios, bundleIdentifier: `${expo.ios.bundleIdentifier}.dev` },
    android: { ...expo.android, package: `${expo.android.package}.dev` },
    web: { favicon: expo.icon },
};
