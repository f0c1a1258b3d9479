import { type ReactElement, type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, Text } from 'react-native';
import { UNSPOKEN } from './unspoken';

/** What both a phone's text and a browser's can do. */
export interface BareTextProps {
  children: ReactNode;
  className?: string;
  /** Makes it a heading of this level for screen readers. */
  level?: 1 | 2 | 3;
  /** Screen readers say it when it appears. */
  role?: 'alert';
  'aria-hidden'?: boolean;
  /** How far a phone's text setting may enlarge it. */
  maxScale?: number;
}

/** Its own component, so that other text runs no effect. */
function Announcement({ message }: { message: string }): null {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return null;
}

export function BareText({ level, maxScale, ...props }: BareTextProps): ReactElement {
  const { role, children } = props;
  return (
    <>
      <Text
        {...props}
        {...(props['aria-hidden'] && UNSPOKEN)}
        {...(level && { role: 'heading', 'aria-level': level })}
        maxFontSizeMultiplier={maxScale}
      />
      {role === 'alert' && typeof children === 'string' && <Announcement message={children} />}
    </>
  );
}
