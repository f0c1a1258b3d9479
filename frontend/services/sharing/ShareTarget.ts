import type { WorkoutLog } from '@hyrox/domain/model/log';

export interface ShareTarget {
  isAllowed(): Promise<boolean>;
  /** May be called again for a log that was corrected or whose result was lost, so a target keeps one entry for each `log.id`. */
  publish(log: WorkoutLog): Promise<'done' | 'failed'>;
  /** For a log that was deleted. One that the target never had is `done`. */
  withdraw(logId: string): Promise<'done' | 'failed'>;
}
