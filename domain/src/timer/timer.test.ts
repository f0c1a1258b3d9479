import { describe, expect, it } from 'vitest';
import { BLOCK_CHANGE_SEC } from '../workout/estimate';
import { comingChanges, cueBetween } from './cues';
import { momentOf } from './moment';
import { isRest } from './steps';
import { spokenText } from './stepText';
import {
  blocksOf,
  BURPEES,
  KM_RUN,
  PLANK,
  liveOf,
  logOf,
  play,
  played as outcome,
  START_MS,
  SWINGS,
} from './testing';
import { act, elapsedMs, endAt, startTimer, tick } from './timer';

const HOUR = 3600;
const threeRuns = blocksOf({ format: 'for_time', rounds: 3, items: [KM_RUN] });
const emom = blocksOf({ format: 'emom', rounds: 5, items: [SWINGS, BURPEES] });
const tabata = blocksOf({
  format: 'interval',
  rounds: 8,
  workSec: 20,
  restSec: 10,
  items: [BURPEES],
});
const amrap = blocksOf({ format: 'amrap', timeCapSec: 600, items: [SWINGS, BURPEES] });

type Args = Parameters<typeof play>;
const moment = (...args: Args) => momentOf(play(...args), args[0]);
const splitTimes = (...args: Args) => outcome(...args).splits.map((split) => split.elapsedSec);

function where(...args: Args) {
  const { position, clocks } = moment(...args);
  const { step } = position;
  if (!step) return 'ended';
  return `${isRest(step) ? 'rest' : step.set.item.exerciseId} round ${step.set.round} ${clocks.stepSec}`;
}

describe('For Time', () => {
  it('laps at 5:00, 10:10 and 15:30 give splits of 5:00, 5:10 and 5:20, and a score of 15:30', () => {
    const log = outcome(threeRuns, [300, 'lap'], [610, 'lap'], [930, 'lap'], [999, 'look']);
    expect(log.splits.map((split) => [split.round, split.elapsedSec])).toEqual([
      [1, 300],
      [2, 310],
      [3, 320],
    ]);
    expect(log).toMatchObject({ activeSec: 930, totalDistanceM: 3000, scores: [{ timeSec: 930 }] });
    expect(log.endedAt).toBe('2027-01-11T07:15:30.000Z');
  });

  it('rests between passes only, and not after the last', () => {
    const blocks = blocksOf({
      format: 'for_time',
      rounds: 2,
      restSec: 60,
      items: [SWINGS, BURPEES],
    });
    expect(where(blocks, [30, 'lap'])).toBe('burpee round 1 0');
    expect(where(blocks, [30, 'lap'], [70, 'lap'])).toBe('rest round 1 60');
    expect(where(blocks, [30, 'lap'], [70, 'lap'], [160, 'lap'], [200, 'lap'])).toBe('ended');
    expect(splitTimes(blocks, [30, 'lap'], [70, 'lap'], [160, 'lap'], [200, 'lap'])).toEqual([
      30, 40, 30, 40,
    ]);
  });

  it('scores the work done when the cap falls first', () => {
    const blocks = blocksOf({
      format: 'for_time',
      rounds: 3,
      timeCapSec: 120,
      items: [SWINGS, BURPEES],
    });
    const log = outcome(blocks, [30, 'lap'], [70, 'lap'], [105, 'lap'], [500, 'look']);
    expect(log.activeSec).toBe(120);
    expect(log.scores).toEqual([{ blockOrder: 0, format: 'for_time', rounds: 1, reps: 15 }]);
  });

  it('gives a skipped item no split, no distance and no finishing time', () => {
    const log = outcome(threeRuns, [300, 'lap'], [320, 'skip'], [630, 'lap']);
    expect(log.splits.map((split) => [split.round, split.elapsedSec])).toEqual([
      [1, 300],
      [3, 310],
    ]);
    expect(log.totalDistanceM).toBe(2000);
    expect(log.scores[0]?.timeSec).toBeUndefined();
  });
});

describe('EMOM', () => {
  it('locked at 0:20 for 180 s, reads 3:20 in minute 4 and gives one cue', () => {
    const [before, after] = [moment(emom, [20, 'look']), moment(emom, [20, 'look'], [200, 'look'])];
    expect(after.clocks).toMatchObject({ totalSec: 200, stepSec: 40 });
    expect(after.position.step).toMatchObject({ setIndex: 3, set: { round: 2, item: BURPEES } });
    expect(cueBetween(before, after)).toBe('work');
  });

  it('records a Lap without moving the minute, however often it is pressed', () => {
    expect(where(emom, [35, 'lap'], [40, 'lap'], [41, 'lap'])).toBe('rest round 1 19');
    expect(where(emom, [35, 'lap'], [40, 'lap'], [60, 'look'])).toBe('burpee round 1 60');
    expect(outcome(emom, [35, 'lap'], [120, 'end']).splits).toMatchObject([
      { elapsedSec: 35, byClock: undefined },
      { elapsedSec: 60, byClock: true },
    ]);
  });

  it('lasts rounds × items minutes, resting for what the work leaves of each', () => {
    const blocks = blocksOf({ format: 'emom', rounds: 2, workSec: 40, items: [SWINGS, PLANK] });
    expect(where(blocks, [45, 'look'])).toBe('rest round 1 15');
    expect(splitTimes(blocks, [900, 'look'])).toEqual([40, 30, 40, 30]);
    expect(outcome(blocks, [900, 'look']).activeSec).toBe(240);
  });
});

describe('intervals and sets', () => {
  it('eight rounds of 20 s on and 10 s off last 3:50', () => {
    expect(outcome(tabata, [HOUR, 'look'])).toMatchObject({
      activeSec: 230,
      splits: { length: 8 },
    });
  });

  it('without a work time, waits for Lap and rests after every item but the very last', () => {
    const blocks = blocksOf({ format: 'interval', rounds: 2, restSec: 90, items: [KM_RUN, PLANK] });
    expect(where(blocks, [290, 'look'])).toBe('run round 1 290');
    expect(where(blocks, [300, 'lap'], [395, 'look'])).toBe('plank round 1 25');
    expect(outcome(blocks, [300, 'lap'], [810, 'lap'], [HOUR, 'look']).activeSec).toBe(930);
  });

  it('shows the work time as the target where it overrides an item’s own', () => {
    const blocks = blocksOf({ format: 'interval', workSec: 45, items: [PLANK] });
    expect(moment(blocks).position.step?.set).toMatchObject({
      workMs: 45_000,
      item: { durationSec: 45 },
    });
  });

  it('Lap ends a rest between sets early, and records nothing for it', () => {
    const blocks = blocksOf({ format: 'straight', rounds: 2, restSec: 90, items: [SWINGS] });
    expect(splitTimes(blocks, [30, 'lap'], [60, 'lap'], [95, 'lap'])).toEqual([30, 35]);
  });

  it('credits a timed run that was ended early at its target pace', () => {
    const run = { exerciseId: 'run', durationSec: 2400, paceSecPerKm: 360 };
    expect(
      outcome(blocksOf({ format: 'straight', items: [run] }), [1800, 'end']).splits,
    ).toMatchObject([
      { elapsedSec: 1800, distanceM: 5000, distanceIsEstimate: true, byClock: true },
    ]);
  });
});

describe('AMRAP', () => {
  it('loops until the cap, and scores rounds + reps', () => {
    const log = outcome(amrap, [100, 'lap'], [200, 'lap'], [300, 'lap'], [HOUR, 'look']);
    expect(log).toMatchObject({ activeSec: 600, scores: [{ rounds: 1, reps: 15 }] });
    expect(log.splits).toHaveLength(3);
  });

  it('can be left for the next block', () => {
    const blocks = blocksOf(amrap[0]!, { format: 'straight', items: [PLANK] });
    expect(where(blocks, [50, 'skip_block'], [55, 'lap'], [65, 'look'])).toBe('plank round 1 20');
  });
});

describe('between blocks', () => {
  const blocks = blocksOf(
    { format: 'straight', items: [PLANK] },
    { format: 'for_time', items: [KM_RUN] },
  );

  it('gives time to get ready, which is in no split or score', () => {
    expect(where(blocks, [30, 'look'])).toBe(`rest round 1 ${BLOCK_CHANGE_SEC}`);
    expect(outcome(blocks, [330 + BLOCK_CHANGE_SEC, 'lap'])).toMatchObject({
      splits: [{ elapsedSec: 30 }, { elapsedSec: 300 }],
      scores: [{ timeSec: 300 }],
    });
  });

  it('starts the block at once on Lap', () => {
    expect(outcome(blocks, [34, 'lap'], [334, 'lap']).scores).toMatchObject([{ timeSec: 300 }]);
  });
});

describe('Lap', () => {
  it('never records 0:00: twice over, twice while paused, or as an EMOM minute begins', () => {
    expect(splitTimes(threeRuns, [300, 'lap'], [300.2, 'lap'], [301, 'end'])).toEqual([300]);
    expect(splitTimes(threeRuns, [300, 'pause'], [310, 'lap'], [320, 'lap'], [330, 'end'])).toEqual(
      [300],
    );
    expect(splitTimes(emom, [60.4, 'lap'], [120, 'end'])).toEqual([60, 60]);
  });
});

describe('Skip', () => {
  it('keeps an EMOM on its minutes, however often it is pressed', () => {
    expect(where(emom, [10, 'skip'], [15, 'skip'], [20, 'look'])).toBe('rest round 1 40');
    expect(where(emom, [10, 'skip'], [15, 'skip'], [65, 'look'])).toBe('burpee round 1 55');
  });

  it('keeps the rest after a skipped interval, and a second Skip ends that rest', () => {
    expect(where(tabata, [5, 'skip'], [7, 'look'])).toBe('rest round 1 8');
    expect(where(tabata, [5, 'skip'], [7, 'skip'])).toBe('burpee round 2 20');
  });

  it('as the first release stored it still leads straight to the next work', () => {
    const timer = { ...play(tabata, [7, 'look']), marks: [{ kind: 'skip', atMs: 5000 }] };
    expect(momentOf(timer, tabata).clocks.stepSec).toBe(18);
  });
});

describe('the countdown', () => {
  const pressed = startTimer(START_MS);
  const at = (sec) => tick(pressed, threeRuns, START_MS + sec * 1000);

  it('runs 5 s with a 3-2-1 before the clock starts', () => {
    expect(momentOf(at(1), threeRuns)).toMatchObject({
      position: { isStarting: true },
      clocks: { totalSec: 0, stepSec: 4 },
    });
    const cues = [1, 2, 3, 4, 5].map((sec) =>
      cueBetween(momentOf(at(sec - 1), threeRuns), momentOf(at(sec), threeRuns)),
    );
    expect(cues).toEqual([undefined, 'count', 'count', 'count', 'work']);
    expect(comingChanges(at(1), threeRuns, 9)).toMatchObject([{ atMs: START_MS + 5000 }]);
    expect(elapsedMs(at(65))).toBe(60_000);
  });

  it('ends at once on Lap, which records nothing', () => {
    const timer = tick(
      act(pressed, threeRuns, 'lap', START_MS + 2000),
      threeRuns,
      START_MS + 12_000,
    );
    expect([timer.marks, elapsedMs(timer)]).toEqual([[], 10_000]);
  });
});

describe('undo', () => {
  it('carries on as if the Lap had not been pressed', () => {
    expect(splitTimes(threeRuns, [100, 'lap'], [104, 'undo'], [300, 'lap'])).toEqual([300]);
  });

  it('reopens a workout that a mistaken Lap finished, without the time spent on Finish', () => {
    expect(
      splitTimes(threeRuns, [300, 'lap'], [600, 'lap'], [700, 'lap'], [790, 'undo'], [990, 'lap']),
    ).toEqual([300, 300, 300]);
  });

  it('does not erase timed work done since', () => {
    expect(splitTimes(emom, [35, 'lap'], [130, 'undo'])).toEqual([35, 60]);
  });
});

describe('the clock', () => {
  it('10 minutes of work, a 2 h pause and End while paused is 600 active seconds', () => {
    expect(outcome(threeRuns, [600, 'pause'], [600 + 2 * HOUR, 'end'])).toMatchObject({
      activeSec: 600,
      endedAt: '2027-01-11T07:10:00.000Z',
    });
  });

  it('leaves a pause out of the split, and in the end time', () => {
    const log = outcome(threeRuns, [100, 'pause'], [160, 'resume'], [360, 'lap'], [360, 'end']);
    expect(log).toMatchObject({
      splits: [{ elapsedSec: 300 }],
      endedAt: '2027-01-11T07:06:00.000Z',
    });
  });

  it('ends where End was pressed, not where it was confirmed', () => {
    const timer = endAt(play(threeRuns, [290, 'look']), threeRuns, 290_000, START_MS + 299_000);
    expect(logOf(liveOf(threeRuns, timer)).activeSec).toBe(290);
  });

  it('never falls when the phone is set back an hour, and keeps counting', () => {
    expect(elapsedMs(play(threeRuns, [500, 'look'], [500 - HOUR, 'look']))).toBe(500_000);
    expect(
      elapsedMs(play(threeRuns, [500, 'look'], [500 - HOUR, 'look'], [530 - HOUR, 'look'])),
    ).toBe(530_000);
  });

  it('does not drift over 90 minutes of late and uneven ticks', () => {
    const blocks = blocksOf({ format: 'emom', rounds: 45, items: [SWINGS, BURPEES] });
    let timer = play(blocks);
    for (let ms = 0; ms < 90 * 60_000; ms += 700 + (ms % 613)) {
      timer = tick(timer, blocks, START_MS + ms);
      expect(momentOf(timer, blocks).position.step?.fromMs).toBe(ms - (ms % 60_000));
    }
    expect(tick(timer, blocks, START_MS + 5_401_234).end?.atMs).toBe(5_400_000);
  });
});

describe('a workout left open', () => {
  const later: [number, 'look'] = [35 * HOUR, 'look'];

  it('is still running at 6 hours, and ended just after', () => {
    expect(play(threeRuns, [6 * HOUR, 'look']).end).toBeUndefined();
    expect(play(threeRuns, [6 * HOUR + 1, 'look']).end?.by).toBe('abandoned');
  });

  it('goes on after a pause of 5 h 48 min, since six hours means six hours untouched', () => {
    const resumeSec = 600 + 5.8 * HOUR;
    const timer = play(
      threeRuns,
      [600, 'pause'],
      [resumeSec, 'resume'],
      [resumeSec + 60, 'lap'],
      [resumeSec + 300, 'look'],
    );
    expect([timer.end, elapsedMs(timer)]).toEqual([undefined, 900_000]);
  });

  it('ends at the last lap, not at the rest or the cap that ran out after it', () => {
    const blocks = blocksOf({
      format: 'for_time',
      rounds: 3,
      restSec: 120,
      timeCapSec: 2 * HOUR,
      items: [KM_RUN],
    });
    expect(outcome(blocks, [2400, 'lap'], later)).toMatchObject({
      activeSec: 2400,
      endedAt: '2027-01-11T07:40:00.000Z',
    });
  });

  it('ends with the timed work that followed the last action', () => {
    const blocks = blocksOf(emom[0]!, amrap[0]!, threeRuns[0]!).map((block, order) => ({
      ...block,
      order,
    }));
    expect(outcome(blocks, [35, 'lap'], later).activeSec).toBe(1200 + BLOCK_CHANGE_SEC);
  });

  it('ends where it was paused', () => {
    expect(outcome(emom, [200, 'pause'], later).activeSec).toBe(200);
  });
});

describe('cues', () => {
  it('lead each change with 3-2-1', () => {
    const heard = [];
    for (let sec = 0; sec < 31; sec += 0.25) {
      const cue = cueBetween(moment(tabata, [sec, 'look']), moment(tabata, [sec + 0.25, 'look']));
      if (cue) heard.push(`${sec + 0.25} ${cue}`);
    }
    expect(heard.join()).toBe(
      '17 count,18 count,19 count,20 rest,27 count,28 count,29 count,30 work',
    );
  });

  it('call the change of sides at half time, also on a locked phone', () => {
    const blocks = blocksOf({
      format: 'straight',
      items: [{ exerciseId: 'side_plank', durationSec: 60 }],
    });
    expect(cueBetween(moment(blocks, [29.9, 'look']), moment(blocks, [30.1, 'look']))).toBe(
      'sides',
    );
    expect(comingChanges(play(blocks, [1, 'look']), blocks, 9)).toMatchObject([
      { atMs: START_MS + 30_000, changesSides: true },
      { cue: 'finish' },
    ]);
  });

  it('are spoken with the next exercise and its target', () => {
    const { step } = moment(tabata, [21, 'look']).position;
    expect(spokenText(tabata, step, 'metric')).toBe('Rest. Next: Burpee, 10 reps.');
    expect(spokenText(emom, moment(emom, [1, 'look']).position.step, 'metric')).toBe(
      'Kettlebell swing, 15 reps, 16 kilos.',
    );
  });

  it('are foretold by the phone clock, after a pause, up to work that waits for Lap', () => {
    const blocks = blocksOf({ format: 'straight', rounds: 2, restSec: 60, items: [SWINGS, PLANK] });
    const timer = play(blocks, [10, 'pause'], [110, 'resume'], [130, 'lap']);
    expect(
      comingChanges(timer, blocks, 64).map(({ atMs, cue }) => [(atMs - START_MS) / 1000, cue]),
    ).toEqual([
      [160, 'rest'],
      [220, 'work'],
    ]);
    expect(comingChanges(play(tabata, [5, 'pause']), tabata, 64)).toEqual([]);
  });
});
