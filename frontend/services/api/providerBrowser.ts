import { createURL, parse } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';

/** The query with which our API sends the athlete back from a provider. */
export type ProviderReply = { ticket?: string; error?: string };

export function returnAddress(): string {
  return createURL('sign-in');
}

export async function visitProvider(url: string): Promise<ProviderReply | undefined> {
  const result = await openAuthSessionAsync(url, returnAddress());
  return result.type === 'success' ? (parse(result.url).queryParams ?? {}) : undefined;
}
