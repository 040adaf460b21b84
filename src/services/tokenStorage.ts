import type { SecureStorage } from '../types/services';

const STORAGE_KEY = 'tokens.v1';

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

/** Resolves to null if no tokens are stored or the entry is unreadable. */
export async function loadTokens(
  secureStorage: SecureStorage,
): Promise<Tokens | null> {
  try {
    const json = await secureStorage.getItem(STORAGE_KEY);
    return json === null ? null : (JSON.parse(json) as Tokens);
  } catch {
    return null;
  }
}

/** Both tokens share one entry, so that a rotation is written atomically. */
export function saveTokens(
  secureStorage: SecureStorage,
  { accessToken, refreshToken }: Tokens,
): Promise<void> {
  return secureStorage.setItem(
    STORAGE_KEY,
    JSON.stringify({ accessToken, refreshToken }),
  );
}

export function deleteTokens(secureStorage: SecureStorage): Promise<void> {
  return secureStorage.deleteItem(STORAGE_KEY);
}
