// knip evaluates mobile/app.config.js, which requires an API address.
process.env.TILIA_API_URL = 'https://api.tilia.example';

module.exports = {
  ignore: ['mobile/src/api/generated/**'],
  ignoreBinaries: ['poetry'],
  workspaces: {
    '.': {
      entry: ['e2e/**/*.spec.mjs', 'load-test/*/run.mjs', 'load-test/app/{prepare,benchmark}.mjs'],
      project: ['e2e/**', 'load-test/**'],
      // Pins the version that npm installs for the libraries' peer dependencies.
      ignoreDependencies: ['react-dom'],
    },
    mobile: {
      entry: ['test/TimeZoneEnvironment.js'],
      // An optional module of react-native-sortables, named only to exclude it from autolinking.
      ignoreDependencies: ['react-native-haptic-feedback'],
      // Jest resolves a docblock's path from its root directory, not from the test file.
      ignoreUnresolved: ['./test/TimeZoneEnvironment.js'],
    },
    dev: {
      entry: [
        'app.config.js',
        'react-native.config.js',
        'preview/index.js',
        'partner/server.mjs',
        'partner/room/room.js',
        'partner/generateVideo.mjs',
        'scripts/checkMigrations.mjs',
      ],
      // The config plugins and native modules are dependencies of the mobile workspace.
      expo: false,
      'react-native': false,
      // Started as a process.
      ignoreDependencies: ['maildev'],
    },
  },
};
