import * as Haptics from 'expo-haptics';
import type { Cue } from '@hyrox/domain/timer/cues';
import { loadSounds, playSound } from './sounds';

// A cue that cannot be given, as during a phone call, must not disturb the timer: failures end here.

function vibrate(cue: Cue): Promise<void> {
  if (cue === 'count') return Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
  const { Success, Warning } = Haptics.NotificationFeedbackType;
  return Haptics.notificationAsync(cue === 'rest' ? Warning : Success);
}

export function prepareCues(): void {
  void Promise.allSettled([loadSounds()]);
}

export function giveCue(cue: Cue): void {
  void Promise.allSettled([playSound(cue), vibrate(cue)]);
}
