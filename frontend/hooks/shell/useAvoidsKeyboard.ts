import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

const IS_ANDROID = Platform.OS === 'android';

/** Edge to edge, Android reports a closed keyboard as a status bar high, so it is avoided only while open. */
export function useAvoidsKeyboard(): boolean {
  const [isOpen, setOpen] = useState(false);
  useEffect(() => {
    if (!IS_ANDROID) return undefined;
    const listeners = [
      Keyboard.addListener('keyboardDidShow', () => setOpen(true)),
      Keyboard.addListener('keyboardDidHide', () => setOpen(false)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return isOpen || !IS_ANDROID;
}
