import { type RefObject, useEffect, useState } from 'react';
import { type View } from 'react-native';

/** Whether any of a view can be seen. A screen behind the one in front is not displayed, so it cannot. */
export function useOnScreen(view: RefObject<View | null>): boolean {
  const [onScreen, setOnScreen] = useState(false);
  useEffect(() => {
    const observer = new IntersectionObserver((entries) =>
      setOnScreen(entries.at(-1)?.isIntersecting ?? false),
    );
    if (view.current instanceof Element) observer.observe(view.current);
    return () => observer.disconnect();
  }, [view]);
  return onScreen;
}
