import assert from 'node:assert/strict';
import { shiftDay } from '@hyrox/domain/calendar/days';
import { seededRandom } from '@hyrox/domain/generator/random';
import { pickWeighted } from './pickWeighted';
import { skipSession, tickSession } from '@hyrox/domain/plan/sessionActs';
import { MAX_STAMP_LEAD_MS } from '@hyrox/domain/sync/latest';
import { ApiError } from '../../frontend/services/api/apiError';
import { StorageError } from '../../frontend/services/storage/accountFolder';
import { aProfile, aWorkout, logChange } from '../../frontend/test/support/records';
import { Device, syncAll, syncedDevice } from './device';

const STEPS = 40;
const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;
const CLOCK_ERRORS_MS = [
  0,
  0,
  4 * MINUTE,
  -4 * MINUTE,
  6 * MINUTE,
  DAY,
  -DAY,
  9000 * DAY,
  -9000 * DAY,
];

/** What becomes of a request, in percent. */
const FATES = {
  lost: 8,
  late: 8,
  answerLost: 10,
  repeated: 8,
  repeatedLate: 8,
  slow: 23,
  sound: 35,
};

export interface World {
  signIn: Device['signIn'];
  restartServer?: () => Promise<void>;
  /** Gives the function that restores the backup. */
  backUp?: () => () => void;
}

/** Three devices of one athlete, each with a bad network, a bad clock and a habit of being killed. */
class Simulation {
  readonly faults = { dropped: 0, repeated: 0, reordered: 0, kills: 0, restarts: 0, restores: 0 };
  readonly savedLogIds: string[] = [];
  readonly devices: Device[];
  private readonly random: () => number;
  private readonly syncing = new Set<Device>();
  private readonly heldBack: (() => Promise<unknown>)[] = [];
  private restore: (() => void) | undefined;
  private made = 0;

  constructor(
    seed: number,
    private readonly world: World,
  ) {
    this.random = seededRandom(seed);
    this.devices = [0, 1, 2].map(() => new Device(world.signIn));
  }

  async run() {
    for (const device of this.devices) {
      device.clockErrorMs = this.pick(CLOCK_ERRORS_MS);
      device.network = (send) => this.badNetwork(send);
      await device.launch();
      await device.save({ type: 'profile', record: aProfile() });
    }
    for (let step = 0; step < STEPS; step++) await this.step();
    for (const device of this.devices) device.network = (send) => send();
    await syncAll(...this.devices);
    while (this.heldBack.length > 0) await this.deliverLate();
    await syncAll(...this.devices);
  }

  private pick<T>(options: readonly T[]) {
    return options[Math.floor(this.random() * options.length)];
  }

  private async step() {
    const device = this.pick(this.devices);
    const idle = !this.syncing.has(device);
    const actions: [weight: number, action: () => unknown][] = [
      [idle ? 8 : 0, () => this.sync(device)],
      [3, () => this.log(device)],
      [3, () => this.editWorkout(device)],
      [1, () => device.save({ type: 'profile', record: aProfile({ displayName: this.name() }) })],
      [0.5, () => this.startPlan(device)],
      [2, () => this.closeSession(device)],
      [1, () => (device.clockErrorMs = this.pick(CLOCK_ERRORS_MS))],
      [idle ? 2 : 0, () => this.killMidWrite(device)],
      [this.heldBack.length > 0 ? 2 : 0, () => this.deliverLate()],
      [this.world.restartServer ? 0.02 : 0, () => this.restartServer()],
      [this.world.backUp ? 1.5 : 0, () => this.backUpOrRestore()],
    ];
    await pickWeighted(actions, ([weight]) => weight, this.random)[1]();
  }

  private name() {
    return `n${++this.made}`;
  }

  private async sync(device: Device) {
    this.syncing.add(device);
    await device
      .sync()
      .catch((error) => {
        if (!(error instanceof ApiError && error.kind === 'offline')) throw error;
      })
      .finally(() => this.syncing.delete(device));
  }

  private async badNetwork<T>(send: () => Promise<T>): Promise<T> {
    const [fate] = pickWeighted(Object.entries(FATES), ([, weight]) => weight, this.random);
    const arrives = fate !== 'lost' && fate !== 'late';
    const answer = arrives ? await send() : undefined;
    if (fate === 'late' || fate === 'repeatedLate') this.heldBack.push(send);
    if (!arrives || fate === 'answerLost') {
      this.faults.dropped++;
      throw new ApiError('offline', 'offline', 'Lost on the way.');
    }
    if (fate === 'repeated') {
      this.faults.repeated++;
      await send();
    }
    // Anything can happen while a slow answer is on its way, on this device too.
    const dying = this.devices.some(({ disk }) => disk.writesLeft < Infinity);
    if (fate === 'slow' && !dying) await this.step();
    return answer;
  }

  private async deliverLate() {
    const [send] = this.heldBack.splice(Math.floor(this.random() * this.heldBack.length), 1);
    this.faults.reordered++;
    await send();
  }

  private async log(device: Device) {
    const id = this.name();
    await device.save(logChange({ id }));
    this.savedLogIds.push(id);
  }

  private editWorkout(device: Device) {
    const fields = { id: this.pick(['a', 'b']), title: this.name(), deleted: this.random() < 0.2 };
    return device.save({ type: 'workout', record: aWorkout(fields) });
  }

  private startPlan(device: Device) {
    const startDate = device.today;
    return device.startPlan(this.name(), { startDate, raceDate: shiftDay(startDate, 28) });
  }

  private async closeSession(device: Device) {
    const { plan } = device;
    const open = plan?.sessions.filter(({ status }) => status === 'upcoming').slice(0, -3) ?? [];
    const session = this.pick(open);
    if (!session || plan.enrollment.status !== 'active') return;
    const { facts } = await device.act(this.pick([skipSession, tickSession])(session.id));
    for (const { type, record } of facts)
      if (type === 'workoutLog') this.savedLogIds.push(record.id);
  }

  private async killMidWrite(device: Device) {
    device.disk.writesLeft = Math.floor(this.random() * 12);
    await (this.random() < 0.7 ? this.sync(device) : this.closeSession(device)).catch((error) => {
      if (!(error instanceof StorageError)) throw error;
    });
    device.disk.writesLeft = Infinity;
    this.faults.kills++;
    await device.launch();
  }

  private async restartServer() {
    this.faults.restarts++;
    await this.world.restartServer();
  }

  private backUpOrRestore() {
    const { restore } = this;
    this.restore = restore ? undefined : this.world.backUp();
    if (restore) this.faults.restores++;
    restore?.();
  }
}

const shownBy = ({ records }: Device) => JSON.parse(JSON.stringify(records));

function assertSound(device: Device, savedLogIds: string[]) {
  const { planSession, planEnrollment, workout } = device.records;
  const lost = savedLogIds.filter((id) => !device.logIds.includes(id));
  assert.deepEqual(lost, [], 'logs were lost');
  for (const { id, updatedAt } of [planSession, planEnrollment, workout].flatMap(Object.values)) {
    assert.ok(Date.parse(updatedAt) <= Date.now() + MAX_STAMP_LEAD_MS, `${id} is unbeatable`);
  }
}

/** Throws unless every device ends with the server's records, and no saved log is missing from them. */
export async function simulate(seed: number, world: World) {
  const simulation = new Simulation(seed, world);
  await simulation.run();
  const { devices, savedLogIds, faults } = simulation;

  const lastEditor = devices[seed % devices.length];
  await lastEditor.save({ type: 'workout', record: aWorkout({ id: 'a', title: 'The last word' }) });
  await lastEditor.sync();

  const newPhone = await syncedDevice(world.signIn);
  assertSound(newPhone, savedLogIds);
  assert.equal(newPhone.records.workout.a?.title, 'The last word');
  for (const device of devices) {
    await device.sync();
    assert.deepEqual(device.view.outbox, [], 'something is still waiting');
    assert.deepEqual(shownBy(device), shownBy(newPhone));
    await device.launch();
    await device.store.loadHistory();
    assert.deepEqual(shownBy(device), shownBy(newPhone));
  }
  return { ...faults, logs: savedLogIds.length };
}
