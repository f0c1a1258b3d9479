import { describe, expect, it } from 'vitest';
import { kilometre, logOn } from '../../test/support/logs';
import { editedLog, finishTimeEdit, logDeletion } from './logEdit';
import { logTitle } from './logTitle';

const log = logOn('2027-01-04', [kilometre(300), kilometre(1500)], {
  title: 'Two kilometres',
  scores: [{ blockOrder: 0, format: 'for_time', timeSec: 1800 }],
});
const EDIT = { activeSec: 1800, totalDistanceM: 2000, rpe: 7, notes: ' Windy ' };

describe('editing a log', () => {
  it('keeps its splits and day when the time is unchanged', () => {
    expect(editedLog(log, EDIT)).toEqual({ ...log, totalDistanceM: 2000, rpe: 7, notes: 'Windy' });
  });

  it('takes a forgotten Lap out of the splits and the score', () => {
    const edited = editedLog(log, { ...EDIT, activeSec: 610 });
    expect(edited.splits.map((one) => one.elapsedSec)).toEqual([300, 310]);
    expect(edited.scores[0].timeSec).toBe(610);
    expect(edited.endedAt).toBe('2027-01-04T09:10:10.000Z');
  });

  it('takes a relay’s corrected result as the team’s, and a quarter of it as the athlete’s', () => {
    const scores = [{ blockOrder: 0, format: 'for_time', timeSec: 4800 }];
    const relay = { ...log, kind: 'race', activeSec: 1200, splits: [], scores };
    const edited = editedLog(relay, { ...EDIT, ...finishTimeEdit(relay, 4921) });
    expect(edited).toMatchObject({ activeSec: 1230, scores: [{ timeSec: 4921 }] });
  });

  it.each([undefined, NaN, 0, 90_000])('refuses a time of %s', (activeSec) => {
    expect(() => editedLog(log, { ...EDIT, activeSec })).toThrow('up to 24 hours');
  });
});

describe('deleting a log', () => {
  it('leaves its session done, and withdraws the paces that it offered', () => {
    const sessions = [
      { id: 'a', status: 'done', logId: log.id },
      { id: 'b', status: 'done', logId: 'other' },
    ];
    const changes = logDeletion(log, sessions, { id: 'me', paceOffer: { logId: log.id } });
    expect(changes[0].record.deleted).toBe(true);
    expect(changes.slice(1).map(({ record }) => record)).toEqual([
      { id: 'a', status: 'done' },
      { id: 'me' },
    ]);
  });
});

describe('a log’s title', () => {
  it('says so once its workout is known to be deleted', () => {
    expect(logTitle(log, undefined, true)).toBe('(deleted workout)');
    expect(logTitle(log, undefined, false)).toBe('Two kilometres');
  });

  it('stays as it was for a draft that was never saved, and after a renaming', () => {
    expect(logTitle({ ...log, oneOff: true }, undefined, true)).toBe('Two kilometres');
    expect(logTitle(log, { title: 'Renamed' }, true)).toBe('Two kilometres');
  });
});
