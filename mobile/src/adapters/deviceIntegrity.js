import { isRootedExperimentalAsync } from 'expo-device';

export const deviceIntegrity = {
  isRooted: () => isRootedExperimentalAsync(),
};
