import { withoutNulls } from '@hyrox/domain/model/json';
import type { LiveWorkout } from '@hyrox/domain/timer/liveWorkout';
import { isSamePosition, type Moment, momentOf } from '@hyrox/domain/timer/moment';
import { upgradedWorkout } from '@hyrox/domain/timer/storedWorkout';
import { act, tick, type TimerAction } from '@hyrox/domain/timer/timer';
import { create } from 'zustand';
import { readSlot, writeSlot } from '@/services/storage/accountSlots';
import { useAccount } from './account';
import { useRecords } from './records';
import { currentTrainee } from './trainee';

/** The number is the layout's version: a workout stored in another layout is never read as this one. */
const SLOT = 'liveWorkout.1';

interface Player {
  /** False until this account's stored workout has been looked for. */
  loaded: boolean;
  live?: LiveWorkout;
  /** `position` keeps its identity from tick to tick, so that only the clocks redraw. */
  moment?: Moment;
  /** `live` as of its last change of position, which no mere second changes. */
  steady?: LiveWorkout;
  /** The device refused the last write, so the workout would not survive a restart. */
  unsaved: boolean;
}

export const usePlayer = create<Player>(() => ({ loaded: false, unsaved: false }));

let writeCount = 0;

useAccount.subscribe((account, before) => {
  if (account.userId !== before.userId) usePlayer.setState(usePlayer.getInitialState(), true);
});

function show(live: LiveWorkout | undefined): void {
  const before = usePlayer.getState();
  const moment = live && momentOf(live.timer, live.blocks);
  const isSame =
    before.live?.blocks === live?.blocks && before.live?.timer.marks === live?.timer.marks;
  const shown = isSame ? before.moment?.position : undefined;
  if (moment && shown && isSamePosition(shown, moment.position)) moment.position = shown;
  const isSteady = moment?.position === shown;
  usePlayer.setState({
    loaded: true,
    live,
    moment,
    steady: live && isSteady ? before.steady : live,
  });
}

export async function storeLiveWorkout(): Promise<void> {
  writeCount++;
  const unsaved = await writeSlot(SLOT, usePlayer.getState().live).then(
    () => false,
    () => true,
  );
  usePlayer.setState({ unsaved });
}

/** The screen does not wait for the write, and the workout carries on if the write fails. */
export function setLiveWorkout(live: LiveWorkout | undefined): Promise<void> {
  show(live);
  return storeLiveWorkout();
}

/** At the start, and on each return, since another browser tab may have moved the workout on. */
export async function loadLiveWorkout(): Promise<void> {
  const [{ userId }, writesBefore] = [useAccount.getState(), writeCount];
  const stored = await readSlot<LiveWorkout>(SLOT);
  const isOvertaken = writeCount !== writesBefore || usePlayer.getState().unsaved;
  if (isOvertaken || useAccount.getState().userId !== userId) return;
  if (!stored) return show(undefined);
  // The app can be killed between saving the log and emptying the slot.
  if (useRecords.getState().logs.some(({ id }) => id === stored.logFields.id))
    return setLiveWorkout(undefined);
  const timer = tick(stored.timer, stored.blocks, Date.now());
  const live = { ...stored, timer, form: withoutNulls(stored.form ?? {}) };
  return setLiveWorkout(timer.end ? upgradedWorkout(live, currentTrainee()) : live);
}

/** Writes only what time alone would not work out again after a restart. */
export function tickTimer(): void {
  const { live } = usePlayer.getState();
  if (!live || live.timer.end) return;
  const timer = tick(live.timer, live.blocks, Date.now());
  show({ ...live, timer });
  if (timer.end || timer.setBackMs !== live.timer.setBackMs) void storeLiveWorkout();
}

export function changeLiveWorkout(change: (live: LiveWorkout) => Partial<LiveWorkout>): void {
  const { live } = usePlayer.getState();
  if (live) void setLiveWorkout({ ...live, ...change(live) });
}

export function pressTimer(action: TimerAction): void {
  changeLiveWorkout(({ timer, blocks }) => ({ timer: act(timer, blocks, action, Date.now()) }));
}
