import { Share } from 'react-native';

export async function shareText(message: string): Promise<'offered' | 'copied'> {
  await Share.share({ message });
  return 'offered';
}
