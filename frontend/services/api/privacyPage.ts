import { openURL } from 'expo-linking';
import { apiAddress } from './address';

export async function openPrivacyPage(): Promise<void> {
  await openURL(`${apiAddress()}/privacy`);
}
