// Crashlytics' symbol upload fails an Xcode build that has no GoogleService-Info.plist.
const WITHOUT_SYMBOL_UPLOAD = {
  '@react-native-firebase/crashlytics': { platforms: { ios: { scriptPhases: [] } } },
};

module.exports = { dependencies: process.env.GOOGLE_SERVICES_PLIST ? {} : WITHOUT_SYMBOL_UPLOAD };
