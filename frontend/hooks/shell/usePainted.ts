import { startTransition, useEffect, useState } from 'react';

/**
 * False until the first frame is on screen. A deferred value alone starts its work before that frame.
 * What follows gives way to other updates and starts again, unless it is `urgent`.
 */
export function usePainted(urgent = false): boolean {
  const [painted, setPainted] = useState(false);
  useEffect(() => {
    const done = (): void => (urgent ? setPainted(true) : startTransition(() => setPainted(true)));
    let frame = requestAnimationFrame(() => {
      frame = requestAnimationFrame(done);
    });
    return () => cancelAnimationFrame(frame);
  }, [urgent]);
  return painted;
}
