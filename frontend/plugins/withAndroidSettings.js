/* eslint-disable @typescript-eslint/no-require-imports -- Expo loads config plugins as CommonJS. */
const {
  AndroidConfig,
  withAndroidManifest,
  withAndroidStyles,
  withGradleProperties,
  withPlugins,
} = require("expo/config-plugins");

/** AsyncStorage holds the outbox, and rejects writes beyond 6 MB by default. */
function withLargeAsyncStorage(config) {
  return withGradleProperties(config, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      "AsyncStorage_db_size_in_MB",
      "200",
    );
    return mod;
  });
}

/** Connecting a Bluetooth scanner can change the `navigation` configuration, which restarts the activity. */
function withNavigationConfigChange(config) {
  return withAndroidManifest(config, (mod) => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults).$;
    const changes = new Set(attributes["android:configChanges"].split("|")).add("navigation");
    attributes["android:configChanges"] = [...changes].join("|");
    return mod;
  });
}

/** The app has a light palette only. The default DayNight theme would draw white native controls on it. */
function withLightTheme(config) {
  return withAndroidStyles(config, (mod) => {
    const theme = AndroidConfig.Styles.getStyleParent(mod.modResults, { name: "AppTheme" });
    theme.$.parent = "Theme.AppCompat.Light.NoActionBar";
    return mod;
  });
}

module.exports = (config) =>
  withPlugins(config, [withLargeAsyncStorage, withNavigationConfigChange, withLightTheme]);
