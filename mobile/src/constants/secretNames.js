/** Every keystore entry. The keystore cannot list its keys, so erasing iterates over these. */
export const SECRET_NAMES = {
  deviceKey: 'tilia.deviceKey',
  refreshToken: 'tilia.deviceOnlyRefreshToken',
  /** Written by version 1.0.0, and read only by `migrateRefreshToken`. */
  legacyRefreshToken: 'tilia.refreshToken',
  /** The refresh tokens of sessions that have ended on the phone but not yet on the server. */
  revocationQueue: 'tilia.revocationQueue',
  /** Marks the doses that this phone recorded. It is here so that no backup copies it. */
  deviceId: 'tilia.deviceId',
  pinHash: 'tilia.pinHash',
  pinAttempts: 'tilia.pinAttempts',
  syncKey: 'tilia.syncKey',
  syncCommand: 'tilia.syncCommand',
};
