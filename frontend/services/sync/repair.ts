import { dayOfDate } from '@hyrox/domain/calendar/days';
import { danglingIds, planRepairs, revivalsOf } from '@hyrox/domain/sync/repairs';
import { type RecordStore, type Repair } from '../storage/recordStore';

const reviving =
  (type: 'planSession' | 'workout'): Repair =>
  async (records, readStored) =>
    revivalsOf(await readStored(danglingIds(records)[type].map((id) => `${type}/${id}`)), records);

/** Mends what a download broke, then shows the result. */
export function repairAndShow(store: RecordStore, now: Date): Promise<void> {
  return store.repair([
    reviving('planSession'),
    reviving('workout'),
    (records) => planRepairs(records, now.toISOString(), dayOfDate(now)),
  ]);
}
