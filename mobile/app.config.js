const { withInfoPlist } = require('expo/config-plugins');

const { createAppConfig } = require('./config/createAppConfig');

const apiUrl = process.env.TILIA_API_URL;

if (!URL.canParse(apiUrl) || new URL(apiUrl).protocol !== 'https:') {
  throw new Error(`TILIA_API_URL must be an https:// URL in a release build, but is ${apiUrl}`);
}

// Prebuild applies the development client's plugin whenever that package is in the workspace.
function removeLocalNetworkKeys(config) {
  delete config.modResults.NSBonjourServices;
  delete config.modResults.NSLocalNetworkUsageDescription;
  return config;
}

module.exports = withInfoPlist(
  createAppConfig({ apiUrl, projectDirectory: __dirname }),
  removeLocalNetworkKeys,
);
