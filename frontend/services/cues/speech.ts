import * as Speech from 'expo-speech';

/** Cuts off whatever was being said, which is out of date by now. */
export function say(text: string): void {
  Speech.stop()
    .then(() => Speech.speak(text, { language: 'en' }))
    .catch(console.warn);
}
