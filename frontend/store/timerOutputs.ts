import type { Units } from '@hyrox/domain/model/vocabulary';
import { comingChanges, cueBetween } from '@hyrox/domain/timer/cues';
import type { LiveWorkout } from '@hyrox/domain/timer/liveWorkout';
import type { Position } from '@hyrox/domain/timer/moment';
import { announcement, spokenText } from '@hyrox/domain/timer/stepText';
import { elapsedMs } from '@hyrox/domain/timer/timer';
import { giveCue, prepareCues } from '@/services/cues/cues';
import { say } from '@/services/cues/speech';
import { MAX_PENDING, setPending } from '@/services/notifications/scheduler';
import { localWatch } from '@/services/watch/localWatch';
import type { WatchLink } from '@/services/watch/WatchLink';
import { pressTimer, tickTimer, usePlayer } from './player';
import { useRecords } from './records';
import { useSpeech } from './speech';

/** Ticks only read the clock. This many a second keep a cue within a fifth of a second of its change. */
const TICK_MS = 200;

const watch: WatchLink = localWatch;

const CHANGE_SIDES = 'Change sides';

const currentUnits = (): Units => useRecords.getState().profile?.units ?? 'metric';

function tellDevices(live: LiveWorkout, { step, status }: Position): void {
  const { timer, blocks } = live;
  const units = currentUnits();
  const changes = comingChanges(timer, blocks, MAX_PENDING);
  void setPending(
    'timer',
    changes.map(({ atMs, cue, step, changesSides }) => ({
      atMs,
      cue,
      ...announcement(blocks, step, units),
      ...(changesSides && { title: CHANGE_SIDES }),
    })),
  );
  watch.send({
    status,
    ...announcement(blocks, step, units),
    elapsedMs: elapsedMs(timer),
    sentAtMs: timer.seenAtMs - timer.setBackMs,
    changeAtMs: changes[0]?.atMs,
  });
}

/** Sends the watch the present state, and tops up the alerts that stand in for cues on a locked phone. */
export function updateDevices(): void {
  const { live, moment } = usePlayer.getState();
  if (live && moment) return tellDevices(live, moment.position);
  void setPending('timer', []);
  watch.send(undefined);
}

type Player = ReturnType<typeof usePlayer.getState>;

/** A workout that was ended by hand, or found long after its end, needs no fanfare. */
function cue({ live, moment }: Player, before: Player): void {
  if (!live || !moment || !before.moment) return;
  if (live.timer.end && live.timer.end.by !== 'last_step') return;
  const due = cueBetween(before.moment, moment);
  if (due) giveCue(due);
  if (!due || due === 'count' || !useSpeech.getState().speaks) return;
  say(
    due === 'sides' ? CHANGE_SIDES : spokenText(live.blocks, moment.position.step, currentUnits()),
  );
}

/** Drives the clock, the cues, the alerts and the watch from any screen. Returns what stops them. */
export function runTimerOutputs(): () => void {
  let ticker: ReturnType<typeof setInterval> | undefined;

  function keepTicking({ live }: Player): void {
    const isLive = live !== undefined && !live.timer.end;
    if (isLive === (ticker !== undefined)) return;
    clearInterval(ticker);
    ticker = isLive ? setInterval(tickTimer, TICK_MS) : undefined;
    if (isLive) prepareCues();
  }

  const stopFollowing = usePlayer.subscribe((player, before) => {
    keepTicking(player);
    cue(player, before);
    const hasMoved =
      player.moment?.position !== before.moment?.position ||
      player.live?.timer.setBackMs !== before.live?.timer.setBackMs;
    if (hasMoved || player.loaded !== before.loaded) updateDevices();
  });
  const stopListening = watch.onCommand(pressTimer);
  keepTicking(usePlayer.getState());
  return () => {
    stopFollowing();
    stopListening();
    clearInterval(ticker);
  };
}
