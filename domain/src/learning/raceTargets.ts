import { type Trainee } from '../athlete/trainee';
import { type Segment } from '../model/pacePlan';
import { type Division } from '../model/plan';
import { fieldSplits, fieldSplitsLike, type RaceSplits, sumOf } from '../pacing/fieldSplits';
import { RACE_ORDER, segmentsShaped } from '../pacing/segments';

/** One plan can be expected to close about half of a weakness. */
const GAP_CLOSED = 0.5;

/**
 * Each segment of the last race as a multiple of the field's time at that finish. Comparing within
 * the division that was raced lets an Open or doubles result inform a Pro plan.
 */
export function lastRaceRatios(trainee: Trainee, division: Division): number[] | undefined {
  const own = trainee.lastRaceSplitsSec;
  if (!own) return undefined;
  const { raceCategory, sex } = trainee.lastRaceDivision ?? division;
  const field = fieldSplitsLike(raceCategory, sex, own).splitsSec;
  return own.map((sec, index) => sec / (field[index] ?? sec));
}

/** Running is a steady share of any race, so a few passes settle the finish time. */
const PASSES = 4;

const runningSec = ({ splitsSec }: RaceSplits): number =>
  sumOf(splitsSec.filter((_, index) => RACE_ORDER[index] === 'run'));

/**
 * The finish time that this athlete's figures point to: the goal, else the last race. A race in
 * another division is carried over by its running, the one part that is the same in all of them.
 */
export function referenceFinishSec(trainee: Trainee, division: Division): number | undefined {
  const { goalSec, lastRaceSplitsSec, lastRaceDivision: raced = division } = trainee;
  if (goalSec !== undefined || !lastRaceSplitsSec) return goalSec;
  const peers = fieldSplitsLike(raced.raceCategory, raced.sex, lastRaceSplitsSec);
  let finishSec = sumOf(peers.splitsSec) + peers.roxzoneSec;
  for (let pass = 0; pass < PASSES; pass += 1) {
    const field = fieldSplits(division.raceCategory, division.sex, finishSec);
    finishSec *= runningSec(peers) / runningSec(field);
  }
  return finishSec;
}

function keepingStrengths(field: RaceSplits, ratios: readonly number[]): RaceSplits {
  const splitsSec = field.splitsSec.map((sec, index) => {
    const ratio = ratios[index] ?? 1;
    return sec * (ratio > 1 ? ratio - GAP_CLOSED * (ratio - 1) : ratio);
  });
  return { ...field, splitsSec };
}

/**
 * A target for each of the 16 segments, or none without a goal or a last race. With a last race they
 * keep its strengths and close half of each weakness; with a goal they sum to it.
 */
export function raceTargets(trainee: Trainee, division: Division): Segment[] | undefined {
  const finishSec = referenceFinishSec(trainee, division);
  if (finishSec === undefined) return undefined;
  const field = fieldSplits(division.raceCategory, division.sex, finishSec);
  const shape = keepingStrengths(field, lastRaceRatios(trainee, division) ?? []);
  return segmentsShaped(shape, trainee.goalSec ?? sumOf(shape.splitsSec) + shape.roxzoneSec);
}
