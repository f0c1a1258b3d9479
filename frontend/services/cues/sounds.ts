import { Audio, type AVPlaybackStatus, InterruptionModeIOS } from 'expo-av';
import { Platform } from 'react-native';
import type { Cue } from '@hyrox/domain/timer/cues';
import count from '@/assets/sounds/cue_count.wav';
import finish from '@/assets/sounds/cue_finish.wav';
import rest from '@/assets/sounds/cue_rest.wav';
import work from '@/assets/sounds/cue_work.wav';

const FILES: Record<Cue, number> = { count, work, rest, finish, sides: work };

const loaded: Partial<Record<Cue, Audio.Sound>> = {};

/**
 * expo-av does not give the music its volume back when a sound ends: on Android it keeps the audio
 * focus, and on iOS it never deactivates the session (expo/expo#29077). It does let go of both for
 * a muted sound, so each cue is followed by a muted replay of itself.
 */
function releaseMusic(cue: Cue, status: AVPlaybackStatus): void {
  if (status.isLoaded && status.didJustFinish && !status.isMuted)
    loaded[cue]?.replayAsync({ isMuted: true }).catch(console.warn);
}

async function load(cue: Cue): Promise<void> {
  loaded[cue] ??= (
    await Audio.Sound.createAsync(FILES[cue], {}, (status) => releaseMusic(cue, status))
  ).sound;
}

/** Ahead of the first cue, so that it is on time and needs no connection. */
export async function loadSounds(): Promise<void> {
  // Android ducks by default, and there expo-av turns the speaker on whenever the mode is set.
  if (Platform.OS === 'ios')
    await Audio.setAudioModeAsync({
      playsInSilentModeIOS: true,
      interruptionModeIOS: InterruptionModeIOS.DuckOthers,
    });
  await Promise.all((Object.keys(FILES) as Cue[]).map(load));
}

export async function playSound(cue: Cue): Promise<void> {
  await loaded[cue]?.replayAsync({ isMuted: false });
}
