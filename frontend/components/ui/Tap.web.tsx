import { type ButtonHTMLAttributes, type CSSProperties, type ReactElement, useState } from 'react';
import { touchOfClick } from '@/utils/doubleTap';
import { type TapProps } from './Tap';
import { usePress } from './usePress';

/** The browser's own button, so Space and Enter press it whatever its role. */
export function Tap(props: TapProps): ReactElement {
  const { onPress, repeats, children, className = '', style, accessibilityHint, ...rest } = props;
  const press = usePress({ onPress, repeats });
  const [pressed, setPressed] = useState(false);
  const release = (): void => setPressed(false);
  const showsPress = typeof children === 'function';
  return (
    <button
      {...(rest as ButtonHTMLAttributes<HTMLElement>)}
      type="button"
      aria-description={accessibilityHint}
      style={style as CSSProperties}
      className={`view ${className}`}
      onClick={(event) => {
        event.stopPropagation();
        press(touchOfClick(event.nativeEvent));
      }}
      {...(showsPress && {
        onPointerDown: () => setPressed(true),
        onPointerUp: release,
        onPointerLeave: release,
      })}
    >
      {showsPress ? children({ pressed: pressed && !props.disabled }) : children}
    </button>
  );
}
