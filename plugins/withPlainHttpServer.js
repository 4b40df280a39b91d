const { AndroidConfig, withAndroidManifest, withInfoPlist } = require('expo/config-plugins');

/** Phones refuse plain http. A build made for a server at an http address is let through. */
module.exports = (config) => {
  const address = process.env.EXPO_PUBLIC_SERVER_URL;
  if (!address?.startsWith('http://')) return config;

  config = withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:usesCleartextTraffic'] = 'true';
    return mod;
  });
  return withInfoPlist(config, (mod) => {
    mod.modResults.NSLocalNetworkUsageDescription =
      'This build keeps your progress on a server in your local network.';
    mod.modResults.NSAppTransportSecurity = {
      ...mod.modResults.NSAppTransportSecurity,
      NSExceptionDomains: {
        [new URL(address).hostname]: { NSExceptionAllowsInsecureHTTPLoads: true },
      },
    };
    return mod;
  });
};
