import { type ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

const VARIANTS = {
  hero: 'font-strong text-hero',
  display: 'font-strong text-display uppercase',
  title: 'font-strong text-title',
  figure: 'font-strong text-figure',
  heading: 'font-strong text-heading',
  strong: 'font-strong text-body',
  body: 'font-sans text-body',
  small: 'font-sans text-small',
  smallStrong: 'font-strong text-small',
  action: 'font-strong text-action uppercase',
  label: 'font-sans text-label uppercase',
  tag: 'font-strong text-label uppercase',
  tab: 'font-strong text-tab uppercase',
} as const;

const TONES = {
  ink: 'text-ink',
  muted: 'text-muted',
  accent: 'text-accent',
  warning: 'text-warning',
  data: 'text-data',
  page: 'text-page',
} as const;

type Variant = keyof typeof VARIANTS;
export type Tone = keyof typeof TONES;

/** These are large already, or sit five abreast; doubling them would push words off the screen. */
const BARELY_SCALED: readonly Variant[] = ['hero', 'display', 'title', 'figure', 'tab'];

interface Props extends TextProps {
  variant?: Variant;
  tone?: Tone;
  /** Makes it a heading of this level for screen readers. */
  level?: 1 | 2 | 3;
}

export function Text({
  variant = 'body',
  tone,
  level,
  className = '',
  ...props
}: Props): ReactElement {
  const color = TONES[tone ?? (variant === 'label' || variant === 'small' ? 'muted' : 'ink')];
  return (
    <NativeText
      maxFontSizeMultiplier={BARELY_SCALED.includes(variant) ? 1.15 : 2}
      className={`${VARIANTS[variant]} ${color} ${className}`}
      {...(level && { role: 'heading', 'aria-level': level })}
      {...props}
    />
  );
}
