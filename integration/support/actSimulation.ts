import assert from 'node:assert/strict';
import { shiftDay } from '@hyrox/domain/calendar/days';
import { seededRandom } from '@hyrox/domain/generator/random';
import { pickWeighted } from './pickWeighted';
import { Refusal } from '@hyrox/domain/model/origin';
import { changeRace, raceMovedTo } from '@hyrox/domain/plan/changeRace';
import { type DerivedPlan } from '@hyrox/domain/plan/derivePlan';
import { moveSession } from '@hyrox/domain/plan/moveSession';
import { cancelTimeOff, changeProfile, saveTimeOff } from '@hyrox/domain/plan/planActs';
import { editSession, keepSession, skipSession, tickSession } from '@hyrox/domain/plan/sessionActs';
import { aProfile, logChange } from '../../frontend/test/support/records';
import { Device, syncAll } from './device';

const STEPS = 30;
const SYNC_SHARE = 0.22;
const HOUR = 3_600_000;
/** In the past, so that no server finds these stamps ahead of its clock. */
const START = '2025-03-03';
/** Sessions are acted on in the first four weeks, which no race date below cuts off or tapers. */
const LAST_ACTED_ON = shiftDay(START, 27);
const RACE_DATES = [47, 48, 54, 61].map((days) => shiftDay(START, days));

const ANSWERS = {
  displayName: ['Ada', 'Bo', 'Cy'],
  level: ['beginner', 'intermediate', 'advanced'],
  sex: ['women', 'men'],
  units: ['metric', 'imperial'],
  equipment: [['kettlebell'], ['running_space', 'dumbbell'], ['running_space', 'sled', 'rower']],
  defaultDurationMin: [30, 45, 75],
  fiveKmSec: [1320, 1500, 1800, undefined],
  weeklyKm: [10, 25, undefined],
  longestRunMin: [30, 60],
  longRunDay: [4, 6, undefined],
  goalSec: [5000, 5400, undefined],
  lastRaceSec: [5200, 6000],
  weakSpots: [['run'], ['wall_ball', 'row']],
  quiet: [true, undefined],
  reminderMinute: [420, 1080, undefined],
};

type Check = (plan: DerivedPlan) => void;

const sessionIn = (plan: DerivedPlan, id: string) => plan.sessions.find((each) => each.id === id);

/** Three devices with good clocks, whose athlete acts at random and seldom syncs. */
class ActSimulation {
  readonly devices: Device[];
  /** For each thing that was changed, what its latest act should have left on screen. */
  readonly expected = new Map<string, Check>();
  readonly counts = { acts: 0, overtaken: 0 };
  private readonly random: () => number;
  private nowMs = Date.parse(`${START}T12:00:00Z`);
  private made = 0;

  constructor(seed: number, signIn: Device['signIn']) {
    this.random = seededRandom(seed);
    this.devices = [0, 1, 2].map(() => new Device(signIn));
  }

  async run() {
    for (const device of this.devices) {
      device.clock = () => this.nowMs;
      device.network = async (send) => ({
        ...(await send()),
        serverTime: new Date(this.nowMs).toISOString(),
      });
      await device.launch();
    }
    const [first] = this.devices;
    await first.save({ type: 'profile', record: aProfile() });
    await first.startPlan('plan', { startDate: START, raceDate: RACE_DATES[0] });
    await syncAll(...this.devices);
    for (let step = 0; step < STEPS; step++) await this.step(this.pick(this.devices));
    await syncAll(...this.devices);
  }

  private pick<T>(options: readonly T[]) {
    return options[Math.floor(this.random() * options.length)];
  }

  private async step(device: Device) {
    this.nowMs += Math.ceil(this.random() * 16) * HOUR;
    if (this.random() < SYNC_SHARE) return device.sync();
    const { plan } = device;
    // The first few, so that devices often act on the same one.
    const open = plan.sessions.filter(
      ({ status, scheduledDate }) => status === 'upcoming' && scheduledDate <= LAST_ACTED_ON,
    );
    const id = this.pick(open.slice(0, 4))?.id;
    const actions: [weight: number, action: () => Promise<unknown>][] = [
      [id ? 1 : 0, () => this.tick(device, id)],
      [id ? 1 : 0, () => this.skip(device, id)],
      [id ? 2 : 0, () => this.move(device, id)],
      [id ? 2 : 0, () => this.edit(device, id)],
      [id ? 1 : 0, () => this.log(device, id)],
      [device.logIds.length > 0 ? 1 : 0, () => this.deleteLog(device)],
      [1, () => this.bookTimeOff(device)],
      [plan.enrollment.timeOff.length > 0 ? 0.5 : 0, () => this.cancelTimeOff(device)],
      [1, () => this.moveRace(device)],
      [3, () => this.answer(device)],
      [1, () => this.setDayMinutes(device)],
    ];
    await pickWeighted(actions, ([weight]) => weight, this.random)[1]().catch((error) => {
      if (!(error instanceof Refusal)) throw error;
    });
  }

  private expect(thing: string, read: (plan: DerivedPlan) => unknown, value: unknown) {
    this.counts.acts++;
    if (this.expected.has(thing)) this.counts.overtaken++;
    this.expected.set(thing, (plan) => assert.deepEqual([thing, read(plan)], [thing, value]));
  }

  private expectLog(logId: string, sessionId: string, isTick = false) {
    const read = (plan: DerivedPlan) => [
      // A tick gives way to a real log of its session.
      plan.inputs.logs.some((log) => log.id === logId || (isTick && log.sessionId === sessionId)),
      sessionIn(plan, sessionId)?.status,
    ];
    this.expect(`log ${logId}`, read, [true, 'done']);
  }

  private async tick(device: Device, id: string) {
    const { facts } = await device.act(tickSession(id));
    this.expectLog(facts[0].record.id, id, true);
  }

  private async log(device: Device, sessionId: string) {
    const id = `log-${++this.made}`;
    const { now: startedAt } = device.origin;
    await device.act(keepSession(sessionId));
    await device.save(logChange({ id, sessionId, enrollmentId: 'plan', startedAt }));
    this.expectLog(id, sessionId);
  }

  private async deleteLog(device: Device) {
    const [log] = await device.store.loadLogs([this.pick(device.logIds)]);
    await device.save({ type: 'workoutLog', record: { ...log, deleted: true } });
    const read = (plan: DerivedPlan) => [
      plan.inputs.logs.some(({ id }) => id === log.id),
      sessionIn(plan, log.sessionId)?.logId === log.id,
    ];
    this.expect(`log ${log.id}`, read, [false, false]);
  }

  /** A session that another device logged is done, whatever else is said of it. */
  private async skip(device: Device, id: string) {
    await device.act(skipSession(id));
    const read = (plan: DerivedPlan) =>
      plan.logs.has(id) || sessionIn(plan, id)?.status === 'skipped';
    this.expect(`skip of ${id}`, read, true);
  }

  private async move(device: Device, id: string) {
    const { sessions, inputs } = device.plan;
    const day = shiftDay(inputs.today, Math.floor(this.random() * 7));
    const { facts } = await device.act(moveSession(id, day));
    for (const { record } of facts) {
      const from = sessions.find((each) => each.id === record.id).scheduledDate;
      const to = record.id === id ? day : sessionIn({ sessions } as DerivedPlan, id).scheduledDate;
      assert.notEqual(from, to);
      // Moved back to where the scheduler had it, a session is the scheduler's again.
      const isUndone = 'plannedDate' in record && record.plannedDate === to;
      const read = (plan: DerivedPlan) => isUndone || sessionIn(plan, record.id)?.scheduledDate;
      this.expect(`day of ${record.id}`, read, isUndone || to);
    }
  }

  private async edit(device: Device, id: string) {
    const { plan } = device;
    const title = `Edit ${++this.made}`;
    const { focus, level, estDurationMin, blocks } = plan.workouts[sessionIn(plan, id).workoutId];
    await device.act(editSession(id, { title, focus, level, estDurationMin, blocks }));
    const read = (later: DerivedPlan) => later.workouts[sessionIn(later, id)?.workoutId]?.title;
    this.expect(`workout of ${id}`, read, title);
  }

  private expectTimeOff(id: string, from: string | undefined) {
    const read = (plan: DerivedPlan) => plan.enrollment.timeOff.find((off) => off.id === id)?.from;
    this.expect(`time off ${id}`, read, from);
  }

  private async bookTimeOff(device: Device) {
    const id = `off-${++this.made}`;
    const from = shiftDay(device.plan.inputs.today, Math.floor(this.random() * 10));
    await device.act(saveTimeOff({ id, from, to: shiftDay(from, 2), reason: 'travel' }));
    this.expectTimeOff(id, from);
  }

  private async cancelTimeOff(device: Device) {
    const { id } = this.pick(device.plan.enrollment.timeOff);
    await device.act(cancelTimeOff(id));
    this.expectTimeOff(id, undefined);
  }

  private async moveRace(device: Device) {
    const { enrollment } = device.plan;
    const date = this.pick(RACE_DATES.filter((each) => each !== enrollment.raceDate));
    await device.act(changeRace(raceMovedTo(enrollment, date)));
    const read = (plan: DerivedPlan) => [
      plan.enrollment.raceDate,
      plan.sessions.at(-1).scheduledDate,
    ];
    this.expect('race date', read, [date, date]);
  }

  private async answer(device: Device) {
    const [field, values] = this.pick(Object.entries(ANSWERS));
    const held = JSON.stringify(device.records.profile[field]);
    const value = this.pick<unknown>(values.filter((each) => JSON.stringify(each) !== held));
    await device.act(changeProfile((profile) => ({ ...profile, [field]: value })));
    this.expect(field, (plan) => plan.inputs.profile[field], value);
  }

  private async setDayMinutes(device: Device) {
    const entry = { weekday: this.pick([2, 4, 6]), minutes: 30 + ++this.made };
    const { weekdayMinutes = [] } = device.records.profile;
    const others = weekdayMinutes.filter(({ weekday }) => weekday !== entry.weekday);
    await device.act(
      changeProfile((profile) => ({ ...profile, weekdayMinutes: [...others, entry] })),
    );
    const read = (plan: DerivedPlan) =>
      plan.inputs.profile.weekdayMinutes.find(({ weekday }) => weekday === entry.weekday);
    this.expect(`minutes on day ${entry.weekday}`, read, entry);
  }
}

const shownBy = ({ plan: { enrollment, sessions, workouts, inputs } }: Device) =>
  JSON.parse(JSON.stringify({ enrollment, sessions, workouts, ...inputs }));

/** Throws unless the devices end with the same plan, which shows each act that no later one replaced. */
export async function simulateActs(seed: number, signIn: Device['signIn']) {
  const simulation = new ActSimulation(seed, signIn);
  await simulation.run();
  const [first, ...others] = simulation.devices;
  for (const device of others) assert.deepEqual(shownBy(device), shownBy(first));
  for (const device of simulation.devices) assert.deepEqual(device.view.outbox, []);
  const { plan } = first;
  for (const check of simulation.expected.values()) check(plan);
  return simulation.counts;
}
