import { type ReactElement, type ReactNode } from 'react';
import { feelTap } from '@/utils/taps';
import { Tap, type TapProps } from './Tap';
import { type Tone } from './Text';
import { View } from './View';

const FACES = {
  lime: 'bg-lime border-lime-rim border-b-lime-lip',
  raised: 'bg-raised border-rim',
  tint: 'bg-accent-dim border-lime-lip',
  warning: 'bg-warning-dim border-warning-rim',
} as const;

export type Face = keyof typeof FACES;

/** What can be read on each face. */
export const TONE_ON: Record<Face, Tone> = {
  lime: 'on-lime',
  raised: 'ink',
  tint: 'accent',
  warning: 'warning',
};

interface Props extends Omit<TapProps, 'children' | 'aria-label'> {
  label: string;
  face?: Face;
  /** Rounder, for a full-size button. */
  large?: boolean;
  /** Its size and place. */
  className?: string;
  /** The padding and direction of what is on it, which is centred. */
  faceClassName?: string;
  children: ReactNode;
}

/** A face on a lip, into which it sinks while pressed. Its height stays, so nothing around it moves. */
export function Key({
  label,
  face = 'raised',
  large = false,
  className = '',
  faceClassName = '',
  onPress,
  children,
  ...tap
}: Props): ReactElement {
  return (
    <Tap
      {...tap}
      aria-label={label}
      onPress={() => {
        feelTap();
        return onPress();
      }}
      className={`min-h-11 min-w-11 ${large ? 'rounded-md' : 'rounded'} ${tap.disabled ? 'opacity-40' : ''} ${className}`}
    >
      {({ pressed }) => (
        <View
          className={`grow items-center justify-center border-2 ${pressed ? 'mt-1 border-b-2' : 'border-b-6'} ${large ? 'rounded-md' : 'rounded'} ${FACES[face]} ${faceClassName}`}
        >
          {children}
        </View>
      )}
    </Tap>
  );
}
