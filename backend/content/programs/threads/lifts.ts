import { type Threads } from '@hyrox/domain/model/threads';
import { type Level } from '@hyrox/domain/model/vocabulary';

/**
 * Reps, and percent of the one-rep maximum. Each line is a wave of loading weeks, and a lighter week
 * follows it. By Epley's formula a wave goes from about four reps left to under two. A plan ends on the last line, so a longer plan starts on an earlier one.
 */
// prettier-ignore
const WAVES: Record<Level, [reps: number, ...percents: number[]][]> = {
  beginner: [
    [12, 64, 66.5, 69],
    [10, 68, 70.5, 72.5],
    [ 8, 71, 73.5, 76],
    [12, 64, 66.5, 69],
    [10, 68, 70.5, 72.5],
    [ 8, 71, 73.5, 76],
    [ 6, 77, 79.5],
  ],
  intermediate: [
    [10, 68, 70.5, 72.5],
    [ 8, 71, 73.5, 76],
    [ 6, 75, 77.5, 80],
    [10, 68, 70.5, 72.5],
    [ 8, 71, 73.5, 76],
    [ 6, 75, 77.5, 80],
    [ 4, 81.5, 84],
  ],
  advanced: [
    [10, 68, 70.5, 72.5],
    [ 8, 71, 73.5, 76],
    [ 5, 77, 79.5, 82],
    [10, 68, 70.5, 72.5],
    [ 8, 71, 73.5, 76],
    [ 5, 77, 79.5, 82],
    [ 4, 81.5, 84],
  ],
};

// prettier-ignore
const SETS: Record<Level, { squat: number; hinge: number }> = {
  beginner:     { squat: 3, hinge: 3 },
  intermediate: { squat: 4, hinge: 3 },
  advanced:     { squat: 5, hinge: 4 },
};

export function liftsOf(level: Level): Pick<Threads, 'squat' | 'hinge'> {
  const steps = (sets: number): Threads['squat']['steps'] =>
    WAVES[level].flatMap(([reps, ...percents]) =>
      percents.map((percent) => ({ sets, reps, oneRepMaxShare: percent / 100 })),
    );
  return {
    squat: { exerciseId: 'back_squat', steps: steps(SETS[level].squat) },
    hinge: { exerciseId: 'deadlift', steps: steps(SETS[level].hinge) },
  };
}
