import type { Activity } from '../../model/log';

/** The first match counts. The numbers are Strava's older GPX types. */
const SPORT_WORDS: [Activity, RegExp][] = [
  ['ride', /cycl|bik|ride|^1$/i],
  ['walk', /walk|hik|^(4|10)$/i],
  ['trail_run', /trail/i],
  ['run', /run|jog|treadmill|^9$/i],
  ['row', /rowing/i],
  ['sport', /soccer|football|tennis|ball|rugby|hockey|racket|squash|padel|climb|swim/i],
  ['other', /other|training|workout|hiit|fitness|cardio|ski|skat|paddl|kayak|yoga/i],
];

/** From the words that a FIT, TCX or GPX file has for a sport. */
export function sportNamed(words: string): Activity | undefined {
  return SPORT_WORDS.find(([, pattern]) => pattern.test(words))?.[0];
}

export const isIndoors = (words: string): boolean => /treadmill|indoor|virtual/i.test(words);
