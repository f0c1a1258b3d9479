const APP_PROTOCOL = 'hyroxtraining:';
const EXPO_GO_PROTOCOL = 'exp:';

/**
 * A sign-in ticket goes only to our own app or web build. In development Expo Go and Expo's dev
 * server also count, where they run on the same host as this server.
 */
export function isOwnAddress(returnTo: string, ownOrigin: string, production: boolean): boolean {
  if (!URL.canParse(returnTo)) return false;
  const { protocol, origin, hostname } = new URL(returnTo);
  if (protocol === APP_PROTOCOL || origin === ownOrigin) return true;
  return (
    !production &&
    [EXPO_GO_PROTOCOL, 'http:'].includes(protocol) &&
    hostname === new URL(ownOrigin).hostname
  );
}
