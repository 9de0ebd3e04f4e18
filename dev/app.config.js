const { createAppConfig } = require('@tilia/mobile/config/createAppConfig');

module.exports = createAppConfig({
  apiUrl: process.env.TILIA_API_URL ?? 'http://localhost:8000',
  projectDirectory: __dirname,
});
