import { gzipSync, strToU8, zipSync } from 'fflate';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { traineeOf } from '../../test/support/fitting';
import {
  aRecording,
  fitOf,
  fitOfType,
  gpxOf,
  lapsOf,
  tcxOf,
  TRAIL,
  TREADMILL,
} from '../../test/support/watchFiles';
import { runningOf } from '../athlete/running';
import { summariseLog } from '../log/logSummary';
import { workoutLogSchema } from '../model/log';
import { logOfOffer, newOutings, offersOf } from './offers';
import { readFile } from './watchFiles';

const now = '2027-01-11T12:00:00.000Z';
const bytesOf = (content) => (typeof content === 'string' ? strToU8(content) : content);
const read = (content, name = 'file') => readFile({ name, bytes: bytesOf(content) });

async function offered(contents, logs = []) {
  const readings = (await Promise.all(contents.map((content) => read(content)))).flat();
  const { fresh } = newOutings(
    readings.flatMap(({ outings }) => outings),
    logs,
  );
  return offersOf(fresh, { choices: {}, logs, now });
}

const logOf = (offer, day = offer.day) =>
  workoutLogSchema.parse(logOfOffer(offer, day, { userId: '', now }));
const logsOf = async (...contents) => (await offered(contents)).map((offer) => logOf(offer));
const fitLog = async (fields) => (await logsOf(fitOf(aRecording(fields))))[0];
const fiveKmAfter = (...logs) =>
  runningOf(traineeOf({ fiveKmSec: 1500 }, logs.map(summariseLog))).fiveKmSec;

afterEach(() => vi.unstubAllEnvs());

describe('one run', () => {
  const laps = [...lapsOf(2, 280), { sec: 280, distanceM: 1000, pauseSec: 300 }, ...lapsOf(2, 280)];
  const run = aRecording({ laps });
  const [fit, tcx, gpx] = [fitOf(run), tcxOf(run), gpxOf(run)];

  it.each([
    ['FIT', fit],
    ['TCX', tcx],
    ['GPX', gpx],
    ['a TCX with spaces before its declaration', ` \n ${tcx}`],
    ['a TCX with a byte order mark', `\ufeff${tcx}`],
    ['a .gz', gzipSync(fit)],
    ['a ZIP', zipSync({ 'a/RUN.FIT': fit, '__MACOSX/a/._RUN.FIT': strToU8('x'), 'a.csv': fit })],
    ['a .gz in a ZIP', zipSync({ 'run.gpx.gz': gzipSync(strToU8(gpx)) })],
  ])('is the same from %s, without its pause or a position', async (_, content) => {
    expect((await read(content)).map(({ refusal }) => refusal)).toEqual([undefined]);
    const logs = await logsOf(content);
    expect(logs).toMatchObject([
      { id: 'watch-202701090730', activity: 'run', activeSec: 1400, totalDistanceM: 5000 },
    ]);
    expect(logs[0].averageHeartRate).toBe(150);
    expect(JSON.stringify(await offered([content]))).not.toMatch(/lat|51\.0/);
  });

  it('is one log with its laps, whatever formats come and however often', async () => {
    const lateFix = gpxOf(aRecording({ laps, start: '2027-01-09T07:31:05Z' }));
    const logs = await logsOf(lateFix, gpx, fit, tcx, fit);
    expect(logs.map(({ splits }) => splits.map((split) => split.elapsedSec))).toEqual([
      [280, 280, 280, 280, 280],
    ]);
    expect(await offered([lateFix, tcx], logs.map(summariseLog))).toEqual([]);
  });

  it('is not mistaken for a false start in the same minute', async () => {
    const falseStart = await fitLog({ laps: lapsOf(1, 8, 20) });
    const [offer] = await offered([fit], [summariseLog(falseStart)]);
    expect(offer.id).not.toBe(falseStart.id);
    expect(await offered([fit], [falseStart, logOf(offer)].map(summariseLog))).toEqual([]);
  });

  it('is left out at first when it was typed in already', async () => {
    const typed = { ...(await fitLog({ laps: lapsOf(1, 1440, 5000) })), id: 'typed' };
    expect(await offered([fit], [summariseLog(typed)])).toMatchObject([
      { saves: false, loggedAs: 'Run' },
    ]);
  });

  it('moves the paces when it is quick, and they move back without it', async () => {
    expect([fiveKmAfter(...(await logsOf(fit))), fiveKmAfter()]).toEqual([1400, 1500]);
  });
});

describe('what watches record', () => {
  it('a treadmill run has the watch’s distance and its timer', async () => {
    const laps = [{ sec: 3098, distanceM: 10_630, pauseSec: 666 }];
    expect(await fitLog({ laps, subSport: TREADMILL })).toMatchObject({
      activity: 'run',
      activeSec: 3098,
      totalDistanceM: 10_630,
    });
  });

  it('an indoor row without laps, heart rate or distance is a log without them', async () => {
    const laps = lapsOf(2, 600, 0);
    const log = await fitLog({ sport: 'rowing', laps, withoutLaps: true, heartRate: 0 });
    expect(log).toMatchObject({ activity: 'row', activeSec: 1200, totalDistanceM: 0, splits: [] });
    expect(log.averageHeartRate).toBeUndefined();
  });

  it('several sports are a log each with their own laps, and a transition is none', async () => {
    const legs = [
      { sport: 'cycling', start: '2027-01-09T08:00:00Z', laps: lapsOf(3, 600, 5000) },
      { sport: 'transition', start: '2027-01-09T08:30:00Z', laps: lapsOf(1, 120, 200) },
      { sport: 'running', start: '2027-01-09T08:32:00Z', laps: lapsOf(2, 300) },
    ];
    const logs = await logsOf(fitOf(...legs.map(aRecording)));
    expect(logs.map((log) => [log.activity, log.totalDistanceM, log.splits.length])).toEqual([
      ['ride', 15_000, 3],
      ['run', 2000, 2],
    ]);
  });

  it.each([
    ['walk', { sport: 'walking' }],
    ['ride', { sport: 'cycling' }],
    ['trail_run', { subSport: TRAIL }],
    ['trail_run', { climbM: 400 }],
    ['trail_run', { laps: lapsOf(5, 1160) }],
  ])('a %s moves no pace', async (activity, fields) => {
    const log = await fitLog(fields);
    expect([log.activity, fiveKmAfter(log)]).toEqual([activity, 1500]);
  });

  it.each([
    ['ride', { laps: lapsOf(5, 200) }],
    ['run', {}],
    ['walk', { laps: lapsOf(2, 700) }],
    ['trail_run', { climbM: -500 }],
  ])('a GPX that names no sport is taken for a %s', async (activity, fields) => {
    expect(await logsOf(gpxOf(aRecording({ ...fields, sport: '' })))).toMatchObject([{ activity }]);
  });

  it('the day is the watch’s own, unless its offset is impossible', async () => {
    vi.stubEnv('TZ', 'America/Los_Angeles');
    const dayAt = async (offsetHours) =>
      (await fitLog({ start: '2027-01-09T19:25:00Z', offsetHours })).localDate;
    expect([await dayAt(5.5), await dayAt(-5 * 365 * 24)]).toEqual(['2027-01-10', '2027-01-09']);
  });

  it('a clock that says 1990 leaves the day to the athlete, and is still imported once', async () => {
    const fit = fitOf(aRecording({ start: '1990-07-09T07:00:00Z' }));
    const [offer] = await offered([fit]);
    expect([offer.day, offer.asksDay]).toEqual([undefined, true]);
    const log = logOf(offer, '2027-01-05');
    expect([log.localDate, log.startedAt.slice(0, 4)]).toEqual(['2027-01-05', '2027']);
    expect(await offered([fit], [summariseLog(log)])).toEqual([]);
  });

  it.each([
    ['&lt;b&gt;Caf&#233;&lt;/b&gt; &amp;\n hills', '<b>Café</b> & hills'],
    ['007', '007'],
    [`x${'🏃'.repeat(100)}`, `x${'🏃'.repeat(59)}`],
  ])('a title stays text', async (title, shown) => {
    expect(await logsOf(gpxOf(aRecording({ title })))).toMatchObject([{ title: shown }]);
  });
});

describe('a file that gives nothing says why', () => {
  const run = aRecording();
  const MB = 1024 * 1024;
  const timesOver = (count, bytes) => Buffer.concat(Array(count).fill(bytes));
  const gzipOf = (megabytes) => timesOver(megabytes, gzipSync(new Uint8Array(MB)));

  it.each([
    [/settings file/, () => fitOfType(2).close()],
    [/a route/, () => fitOfType(6).close()],
    [/a route/, () => gpxOf(run).replace(/<time>.*?<\/time>/g, '')],
    [/cut off/, () => fitOf(run).slice(0, 900)],
    [/cut off/, () => tcxOf(run).slice(0, 9000)],
    [/cut off/, () => zipSync({ 'run.fit': fitOf(run) }).slice(0, 200)],
    [/cut off/, () => gzipSync(fitOf(run)).slice(0, 200)],
    [/damaged/, () => fitOf(run).fill(7, 500, 504)],
    [/“1000,5” is not a number/, () => tcxOf(run).replace('>1000<', '>1000,5<')],
    [/empty/, () => ''],
    [/not a FIT, TCX or GPX/, () => 'date,km\n2027-01-09,5'],
    [/no FIT, TCX or GPX/, () => zipSync({ 'a.csv': strToU8('x') })],
    [/over 25 MB/, () => new Uint8Array(26 * MB)],
    [/over 25 MB/, () => gzipOf(26)],
    [/over 25 MB/, () => zipSync({ 'a.gpx': new Uint8Array(26 * MB) }, { level: 1 })],
    [/over 25 MB/, () => zipSync({ 'a.gz': gzipOf(13), 'b.gz': gzipOf(13) })],
  ])('%s', async (refusal, make) => {
    expect(await read(make(), 'mine')).toEqual([
      { fileName: 'mine', outings: [], refusal: expect.stringMatching(refusal) },
    ]);
  });

  it('and stops no other in its ZIP', async () => {
    const zip = zipSync({ 'bad.fit': fitOf(run).slice(0, 900), 'good.fit': fitOf(run) });
    expect(await read(zip, 'all.zip')).toMatchObject([
      { fileName: 'bad.fit in all.zip', refusal: expect.stringMatching(/cut off/) },
      { fileName: 'good.fit in all.zip', outings: [{ activeSec: 1400 }] },
    ]);
  });
});
