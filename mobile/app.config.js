const { createAppConfig } = require('./config/createAppConfig');

const apiUrl = process.env.TILIA_API_URL;

if (!URL.canParse(apiUrl) || new URL(apiUrl).protocol !== 'https:') {
  throw new Error(`TILIA_API_URL must be an https:// URL in a release build, but is ${apiUrl}`);
}

module.exports = createAppConfig({ apiUrl, projectDirectory: __dirname });
