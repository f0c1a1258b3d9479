import { type Threads } from '@hyrox/domain/model/threads';
import { type Level } from '@hyrox/domain/model/vocabulary';

/**
 * Reps, and percent of the one-rep maximum. Each line is a wave of loading weeks, and a lighter week
 * follows it. A plan ends on the last line, so a longer plan starts on an earlier one.
 */
// prettier-ignore
const WAVES: Record<Level, [reps: number, ...percents: number[]][]> = {
  beginner: [
    [12, 62, 64.5, 67],
    [10, 66, 68.5, 71],
    [ 8, 70, 72.5, 75],
    [12, 63, 65.5, 68],
    [10, 67, 69.5, 72],
    [ 8, 71, 73.5, 76],
    [ 6, 77, 79.5],
  ],
  intermediate: [
    [10, 66, 68.5, 71],
    [ 8, 70, 72.5, 75],
    [ 6, 75, 77.5, 80],
    [10, 67, 69.5, 72],
    [ 8, 71, 73.5, 76],
    [ 6, 76, 78.5, 81],
    [ 4, 82, 85],
  ],
  advanced: [
    [10, 66, 68.5, 71],
    [ 8, 70, 72.5, 75],
    [ 5, 77, 79.5, 82],
    [10, 67, 69.5, 72],
    [ 8, 71, 73.5, 76],
    [ 5, 77, 80, 83],
    [ 4, 82, 85],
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
