import { workoutLogSchema } from '../../src/model/log';
import { summariseLog } from '../../src/log/logSummary';

/** An intermediate woman with a 25:00 5 km: 5:16/km at threshold, and 5:45/km at race pace. */
export const RUNNER = { level: 'intermediate', sex: 'women', units: 'metric', fiveKmSec: 1500 };

export const split = (exerciseId, elapsedSec, fields = {}) => ({
  blockOrder: 0,
  round: 1,
  itemIndex: 0,
  exerciseId,
  elapsedSec,
  ...fields,
});

export const kilometre = (elapsedSec, fields = {}) =>
  split('run', elapsedSec, { distanceM: 1000, category: 'run', ...fields });

export const logOn = (day, splits = [], fields = {}) =>
  workoutLogSchema.parse({
    id: `log-${day}`,
    workoutId: 'workout',
    localDate: day,
    startedAt: `${day}T09:00:00.000Z`,
    endedAt: `${day}T09:30:00.000Z`,
    updatedAt: `${day}T09:30:00.000Z`,
    activeSec: 1800,
    totalDistanceM: 3000,
    sharedHealth: false,
    sharedActivity: false,
    shareStatus: 'none',
    splits,
    ...fields,
  });

export const summaryOn = (...args) => summariseLog(logOn(...args));
