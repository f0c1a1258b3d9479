// It installs the loader that `import()` needs.
import 'expo';

/** After the first screen, so that filling the offline cache never competes with it. */
const REGISTER_AFTER_MS = 2000;

// Each is a script of its own. They compile side by side, and the device's records are read
// while the larger one, the screens', is still compiling.
void import('@/store/account').then(({ startAccount }) => startAccount());
void import('expo-router/entry');

// Browsers offer service workers only over HTTPS and on this machine's own address.
if (!__DEV__ && 'serviceWorker' in navigator) {
  setTimeout(
    () => void navigator.serviceWorker.register('/sw.js').catch(console.warn),
    REGISTER_AFTER_MS,
  );
}
