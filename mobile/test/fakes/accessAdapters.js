/** An unrooted phone on which no biometrics are enrolled. */
export function createFakeAccessAdapters() {
  return {
    biometrics: {
      getMethod: jest.fn(async () => null),
      authenticateUser: jest.fn(async () => true),
    },
    deviceIntegrity: { isRooted: jest.fn(async () => false) },
    screenPrivacy: { hideAppSwitcherPreview: jest.fn(async () => {}) },
  };
}
