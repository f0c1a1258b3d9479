import 'expo-router/entry';

/** After the first screen, so that filling the offline cache never competes with it. */
const REGISTER_AFTER_MS = 1000;

// react-native-web presses only buttons on Space, though these roles promise it too.
document.addEventListener('keydown', (event) => {
  const { key, repeat, target } = event;
  if (key !== ' ' || !(target instanceof HTMLElement)) return;
  if (!target.matches('[role=checkbox], [role=radio], [role=switch], [role=tab]')) return;
  event.preventDefault();
  if (!repeat) target.click();
});

// Browsers offer service workers only over HTTPS and on this machine's own address.
if (!__DEV__ && 'serviceWorker' in navigator) {
  setTimeout(
    () => void navigator.serviceWorker.register('/sw.js').catch(console.warn),
    REGISTER_AFTER_MS,
  );
}
