import { type SignInAnswer } from '@hyrox/domain/model/api';
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

const KEY = 'signIn';

export async function readSignIn(): Promise<SignInAnswer | undefined> {
  const text = await getItemAsync(KEY);
  return text ? (JSON.parse(text) as SignInAnswer) : undefined;
}

export function writeSignIn(signIn: SignInAnswer | undefined): Promise<void> {
  return signIn ? setItemAsync(KEY, JSON.stringify(signIn)) : deleteItemAsync(KEY);
}
