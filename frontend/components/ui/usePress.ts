import { useRef } from 'react';
import { type Touch } from '@/utils/doubleTap';
import { admitTap } from '@/utils/taps';

export interface Press {
  /** While a promise that it returns is pending, further presses are ignored. */
  onPress: () => unknown;
  /** Every press counts, however quick, as on a stepper. */
  repeats?: boolean;
}

/** A double tap acts once, and never on the next screen. A key or a screen reader presses with no touch. */
export function usePress({ onPress, repeats = false }: Press): (touch?: Touch) => void {
  const isPending = useRef(false);
  return (touch) => {
    if (!admitTap(touch, repeats) || isPending.current) return;
    const result = onPress();
    if (repeats || !(result instanceof Promise)) return;
    isPending.current = true;
    void result.finally(() => (isPending.current = false));
  };
}
