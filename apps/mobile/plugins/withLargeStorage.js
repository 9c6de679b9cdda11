const { withGradleProperties } = require("expo/config-plugins");

const PROPERTY_KEY = "AsyncStorage_db_size_in_MB";

/** Raises the size limit of AsyncStorage on Android. The default of 6 MB holds fewer than 10,000 entries. */
module.exports = (config) =>
    withGradleProperties(config, (gradleConfig) => {
        const otherProperties = gradleConfig.modResults.filter(({ key }) => key !== PROPERTY_KEY);
        gradleConfig.modResults = [...otherProperties, { type: "property", key: PROPERTY_KEY, value: "512" }];
        return gradleConfig;
    });
