const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * Lets React Native handle a change of the system font size. Android would otherwise recreate the
 * activity, which discards a draft, scan or conversation, and after which expo-speech keeps using
 * an engine that it has shut down.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withAndroidFontScaleChanges(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(manifestConfig.modResults).$;
    const configChanges = new Set(attributes['android:configChanges']?.split('|')).add('fontScale');
    attributes['android:configChanges'] = [...configChanges].join('|');
    return manifestConfig;
  });
};
