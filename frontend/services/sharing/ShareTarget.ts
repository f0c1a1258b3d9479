import type { WorkoutLog } from '@hyrox/domain/model/log';

export interface ShareTarget {
  isAllowed(): Promise<boolean>;
  /** May be called again for a log whose result was lost, so a target keeps one entry for each `log.id`. */
  publish(log: WorkoutLog): Promise<'done' | 'failed'>;
}
