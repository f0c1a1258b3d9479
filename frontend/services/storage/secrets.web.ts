// A browser has no keychain, and expo-secure-store throws there.

export async function readSecret(key: string): Promise<string | null> {
  return localStorage.getItem(key);
}

export async function writeSecret(key: string, text: string | undefined): Promise<void> {
  if (text) localStorage.setItem(key, text);
  else localStorage.removeItem(key);
}
