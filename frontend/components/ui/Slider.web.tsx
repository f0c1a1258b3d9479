import { type ReactElement } from 'react';
import { type SliderProps } from './Slider';

/** The browser's range input, which answers to the arrow keys. */
export function Slider({ label, valueText, onChange, ...range }: SliderProps): ReactElement {
  return (
    <input
      type="range"
      aria-label={label}
      aria-valuetext={valueText}
      onChange={(event) => onChange(event.target.valueAsNumber)}
      className="h-11 w-full accent-accent"
      {...range}
    />
  );
}
