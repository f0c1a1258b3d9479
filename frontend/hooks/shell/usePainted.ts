import { startTransition, useEffect, useState } from 'react';

/** False until the first frame is on screen. A deferred value alone starts its work before that frame. */
export function usePainted(): boolean {
  const [painted, setPainted] = useState(false);
  useEffect(() => {
    const done = (): void => startTransition(() => setPainted(true));
    let frame = requestAnimationFrame(() => {
      frame = requestAnimationFrame(done);
    });
    return () => cancelAnimationFrame(frame);
  }, []);
  return painted;
}
