import Constants from 'expo-constants';

const DEFAULT_PORT = '8080';

/** A release build is given the address. In development the API runs beside Expo's own server. */
export function apiAddress(): string {
  if (process.env.EXPO_PUBLIC_API_URL) return process.env.EXPO_PUBLIC_API_URL.replace(/\/+$/, '');
  const host = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';
  return `http://${host}:${process.env.EXPO_PUBLIC_API_PORT ?? DEFAULT_PORT}`;
}
