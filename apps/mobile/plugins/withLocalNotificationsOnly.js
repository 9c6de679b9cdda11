const { AndroidConfig, withAndroidManifest, withEntitlementsPlist } = require("expo/config-plugins");

const FIREBASE_FLAGS = ["firebase_messaging_auto_init_enabled", "firebase_analytics_collection_enabled"];

const removePushEntitlement = (config) => {
    delete config.modResults["aps-environment"];
    return config;
};

const disableFirebase = (config) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
    FIREBASE_FLAGS.forEach((name) =>
        AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, name, "false")
    );
    return config;
};

/** Undoes the push setup of expo-notifications. It is listed before that plugin, because mods run in reverse order. */
module.exports = (config) => withAndroidManifest(withEntitlementsPlist(config, removePushEntitlement), disableFirebase);
