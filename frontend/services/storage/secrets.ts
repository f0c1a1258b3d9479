import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

export function readSecret(key: string): Promise<string | null> {
  return getItemAsync(key);
}

export function writeSecret(key: string, text: string | undefined): Promise<void> {
  return text ? setItemAsync(key, text) : deleteItemAsync(key);
}
