import 'expo-router/entry';

/** After the first screen, so that filling the offline cache never competes with it. */
const REGISTER_AFTER_MS = 1000;

// Browsers offer service workers only over HTTPS and on this machine's own address.
if (!__DEV__ && 'serviceWorker' in navigator) {
  setTimeout(
    () => void navigator.serviceWorker.register('/sw.js').catch(console.warn),
    REGISTER_AFTER_MS,
  );
}
