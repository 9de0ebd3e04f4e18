import { SECRET_NAMES } from '../../constants/secretNames';

export async function deleteSecrets(secureStore) {
  await Promise.all(Object.values(SECRET_NAMES).map((name) => secureStore.deleteItem(name)));
}

/**
 * An update of an iOS keychain item keeps its accessibility, so the token moves to a new item.
 * The keystore cannot join a migration's transaction, so this runs at every open and is idempotent.
 */
export async function migrateRefreshToken(secureStore) {
  const refreshToken = await secureStore.getItem(SECRET_NAMES.legacyRefreshToken);
  if (!refreshToken) return;
  await secureStore.setItem(SECRET_NAMES.refreshToken, refreshToken);
  await secureStore.deleteItem(SECRET_NAMES.legacyRefreshToken);
}
