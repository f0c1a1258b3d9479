import { type ReactElement } from 'react';
import { BareText, type BareTextProps } from './BareText';

const VARIANTS = {
  hero: 'font-mono text-hero',
  display: 'font-strong text-display',
  title: 'font-strong text-title',
  figure: 'font-mono text-figure',
  figureSmall: 'font-mono text-figure-small',
  mono: 'font-mono text-small',
  heading: 'font-strong text-heading',
  strong: 'font-strong text-body',
  body: 'font-sans text-body',
  small: 'font-sans text-small',
  smallStrong: 'font-strong text-small',
  action: 'font-strong text-action uppercase',
  label: 'font-sans text-label uppercase',
  caption: 'font-sans text-caption uppercase',
  tag: 'font-strong text-caption uppercase',
  /** On a key that keeps its size at any text setting, as the player's do. */
  keyWord: 'font-strong text-key-word uppercase',
  keyHint: 'font-strong text-key-hint uppercase',
  tab: 'font-strong text-tab uppercase',
} as const;

const TONES = {
  ink: 'text-ink',
  muted: 'text-muted',
  accent: 'text-accent',
  warning: 'text-warning',
  data: 'text-data',
  page: 'text-page',
  'on-lime': 'text-on-lime',
} as const;

type Variant = keyof typeof VARIANTS;
export type Tone = keyof typeof TONES;

/** These are large already, or sit five abreast; doubling them would push words off the screen. */
const BARELY_SCALED: readonly Variant[] = [
  'hero',
  'display',
  'title',
  'figure',
  'keyWord',
  'keyHint',
  'tab',
];
const QUIET: readonly Variant[] = ['label', 'caption', 'small'];

interface Props extends Omit<BareTextProps, 'maxScale'> {
  variant?: Variant;
  tone?: Tone;
}

/** A variant's classes and the limit of its scale, for text that `Text` cannot draw. */
export function lookOf(variant: Variant, tone?: Tone): { classes: string; maxScale: number } {
  const color = TONES[tone ?? (QUIET.includes(variant) ? 'muted' : 'ink')];
  return {
    classes: `${VARIANTS[variant]} ${color}`,
    maxScale: BARELY_SCALED.includes(variant) ? 1.15 : 2,
  };
}

export function Text({ variant = 'body', tone, className = '', ...props }: Props): ReactElement {
  const { classes, maxScale } = lookOf(variant, tone);
  return <BareText {...props} className={`${classes} ${className}`} maxScale={maxScale} />;
}
