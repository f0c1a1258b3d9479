import { clockText } from '@hyrox/domain/text/time';
import type { ReactElement } from 'react';
import { Text, useWindowDimensions } from 'react-native';
import { lookOf, type Tone } from '@/components/ui/Text';

/** Digits this tall can be read from two metres; shorter screens keep room for the exercise. */
const LARGEST_PX = 116;
const SHARE_OF_HEIGHT = 0.14;
/** A digit's width for its font size, with a little to spare. */
const DIGIT_WIDTH = 0.6;
const SIDE_MARGINS_PX = 48;
const WIDEST_PAGE_PX = 560;

interface Props {
  label: string;
  sec: number;
  tone?: Tone;
}

export function SmallClock({ label, sec, tone }: Props): ReactElement {
  const { classes, maxScale } = lookOf('figure', tone);
  return (
    <Text
      className={classes}
      maxFontSizeMultiplier={maxScale}
      role="timer"
      aria-label={`${label} ${clockText(sec)}`}
    >
      {clockText(sec)}
    </Text>
  );
}

/** Sized to the screen rather than to the text setting, since it already fills the width. */
export function LargeClock({ label, sec, tone }: Props): ReactElement {
  const { width, height } = useWindowDimensions();
  const text = clockText(sec);
  const fitting =
    (Math.min(width, WIDEST_PAGE_PX) - SIDE_MARGINS_PX) / (DIGIT_WIDTH * Math.max(text.length, 5));
  const fontSize = Math.floor(Math.min(LARGEST_PX, height * SHARE_OF_HEIGHT, fitting));
  return (
    <Text
      className={lookOf('hero', tone).classes}
      role="timer"
      aria-label={`${label} ${text}`}
      allowFontScaling={false}
      style={{ fontSize, lineHeight: Math.round(fontSize * 1.08) }}
    >
      {text}
    </Text>
  );
}
