const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const UPLOAD_SERVICE_NAME =
  'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';

/**
 * Removes the service through which ML Kit uploads usage metrics. ML Kit has no official opt-out.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withoutAndroidMetricsUpload(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    const otherServices = (application.service ?? []).filter(
      (service) => service.$['android:name'] !== UPLOAD_SERVICE_NAME,
    );
    application.service = [
      ...otherServices,
      { $: { 'android:name': UPLOAD_SERVICE_NAME, 'tools:node': 'remove' } },
    ];
    return manifestConfig;
  });
};
