import { NavigationContext } from '@react-navigation/native';
import { type RefObject, useContext, useEffect, useState } from 'react';
import { Dimensions, type View } from 'react-native';

/** A phone does not say when a view scrolls out of sight, so its place is measured this often. */
const MEASURE_EVERY_MS = 400;

/** Whether a view is inside the window, on the screen in front. */
export function useOnScreen(view: RefObject<View | null>): boolean {
  // A sheet is drawn outside the navigator, where `useIsFocused` would throw.
  const navigation = useContext(NavigationContext);
  const [onScreen, setOnScreen] = useState(true);
  useEffect(() => {
    const timer = setInterval(() => {
      view.current?.measureInWindow((_x, y, _width, height) => {
        const inWindow = y + height > 0 && y < Dimensions.get('window').height;
        setOnScreen(inWindow && (navigation?.isFocused() ?? true));
      });
    }, MEASURE_EVERY_MS);
    return () => clearInterval(timer);
  }, [navigation, view]);
  return onScreen;
}
