export const accessAdapters = {
  biometrics: {
    getMethod: async () => 'faceId',
    authenticateUser: async ({ promptMessage }) =>
      window.confirm(`${promptMessage}\n\nPreview: OK stands for a recognised face.`),
  },
  // Opening the preview at /?rooted simulates a rooted phone.
  deviceIntegrity: { isRooted: async () => new URLSearchParams(location.search).has('rooted') },
  screenPrivacy: { hideAppSwitcherPreview: async () => {} },
};
