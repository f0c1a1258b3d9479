import { Linking } from 'react-native';
import { apiAddress } from './address';

/** In a browser it opens a new tab, where Expo's own `openURL` would replace the app. */
export async function openPrivacyPage(): Promise<void> {
  await Linking.openURL(`${apiAddress()}/privacy`);
}
