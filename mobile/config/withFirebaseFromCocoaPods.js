const { withPodfile } = require('expo/config-plugins');

const DISABLE_SPM_LINE = '$RNFirebaseDisableSPM = true\n';

/**
 * `pod install` refuses Firebase's Swift packages with static frameworks. Firebase's own plugin has
 * the option `disableSPM`, but a build without the Google services files cannot apply that plugin.
 */
module.exports = function withFirebaseFromCocoaPods(appConfig) {
  return withPodfile(appConfig, (config) => {
    const podfile = config.modResults;
    podfile.contents = DISABLE_SPM_LINE + podfile.contents.replace(DISABLE_SPM_LINE, '');
    return config;
  });
};
