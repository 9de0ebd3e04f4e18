// Crashlytics' symbol upload fails an Xcode build that has no GoogleService-Info.plist.
const WITHOUT_SYMBOL_UPLOAD = {
  '@react-native-firebase/crashlytics': { platforms: { ios: { scriptPhases: [] } } },
};

module.exports = {
  dependencies: {
    // An optional dependency of react-native-sortables, which prefers the app's expo-haptics.
    'react-native-haptic-feedback': { platforms: { android: null, ios: null } },
    ...(!process.env.GOOGLE_SERVICES_PLIST && WITHOUT_SYMBOL_UPLOAD),
  },
};
