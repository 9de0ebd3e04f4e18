import Constants from 'expo-constants';

export function readConfig() {
  const { version, extra } = Constants.expoConfig;
  return { version, ...extra };
}
