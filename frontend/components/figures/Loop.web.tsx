import { type ReactElement, useEffect, useRef } from 'react';
import { Frame } from './Frame';
import { type LoopProps } from './Loop';

/** Plays a drawing's frames while it can be seen. Reanimated would add 700 kB to a browser's start-up. */
export function Loop({ drawing, framesPerSec, size }: LoopProps): ReactElement {
  const holder = useRef<HTMLDivElement>(null);
  useEffect(() => {
    if (!holder.current) return;
    const elements = holder.current.querySelectorAll('path');
    let request = 0;
    let startMs: number | undefined;
    let shown: number | undefined;
    const play = (nowMs: number): void => {
      const frame = Math.round(((nowMs - (startMs ??= nowMs)) * framesPerSec) / 1000);
      if (frame !== shown)
        drawing.layers.forEach(({ paths }, index) =>
          elements[index]?.setAttribute('d', paths[frame % paths.length] ?? ''),
        );
      shown = frame;
      request = requestAnimationFrame(play);
    };
    // A screen behind the one in front is not displayed, so this stops its figures too.
    const observer = new IntersectionObserver((entries) => {
      cancelAnimationFrame(request);
      if (entries.at(-1)?.isIntersecting) request = requestAnimationFrame(play);
    });
    observer.observe(holder.current);
    return () => {
      observer.disconnect();
      cancelAnimationFrame(request);
    };
  }, [drawing, framesPerSec]);
  return (
    // Containment spares the rest of the page a new layout in every frame.
    <div ref={holder} style={{ width: size, height: size, contain: 'strict' }}>
      <Frame drawing={drawing} index={0} size={size} />
    </div>
  );
}
