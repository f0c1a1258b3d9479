import { randomUUID } from 'node:crypto';
import type { SignInAnswer } from '@hyrox/domain/model/api';
import type { Change } from '@hyrox/domain/model/records';
import { currentPlan, type DerivedPlan } from '@hyrox/domain/plan/derivePlan';
import { bareInputs } from '@hyrox/domain/plan/inputs';
import { type PlanRequest, startPlan } from '@hyrox/domain/plan/startPlan';
import { type Act } from '@hyrox/domain/plan/writes';
import { builtInPrograms } from '../../backend/content/programs/catalogue';
import { type SyncApi, syncApiFor } from '../../frontend/services/api/syncApi';
import { AccountFolder } from '../../frontend/services/storage/accountFolder';
import { type Records } from '../../frontend/services/storage/recordIndex';
import { RecordStore, type StoreView } from '../../frontend/services/storage/recordStore';
import { syncOnce } from '../../frontend/services/sync/syncOnce';
import { MemoryDisk } from './memoryDisk';

let template: PlanRequest['template'] | undefined;

/** The app's own store and sync code, over a disk, a clock and a network that a test controls. */
export class Device {
  clock = () => Date.now();
  clockErrorMs = 0;
  /** Every request passes through here, and may be dropped, repeated or held back. */
  network = <T>(send: () => Promise<T>, _request: keyof SyncApi): Promise<T> => send();
  /** What the screens were last shown. */
  view: StoreView;
  store: RecordStore;
  private derived: { records: Records; today: string; plan: DerivedPlan | undefined } | undefined;

  constructor(
    readonly signIn: Pick<SignInAnswer, 'token' | 'userId'>,
    readonly disk = new MemoryDisk(),
  ) {}

  readonly nowMs = () => this.clock() + this.clockErrorMs;

  get records() {
    return this.view.records;
  }

  get logIds() {
    return this.records.logs.map(({ id }) => id).sort();
  }

  get origin() {
    const now = new Date(this.clock()).toISOString();
    return { userId: this.signIn.userId, now, newId: randomUUID };
  }

  get today() {
    return this.origin.now.slice(0, 10);
  }

  private get inputs() {
    const { profile, logs } = this.records;
    return { ...bareInputs(profile, this.today, logs), ...this.records };
  }

  get plan() {
    const { records } = this;
    const isCurrent = this.derived?.records === records && this.derived.today === this.today;
    if (!isCurrent) {
      this.derived = {
        records,
        today: this.today,
        plan: records.profile && currentPlan(this.inputs),
      };
    }
    return this.derived.plan;
  }

  /** Starts the app with nothing but what is on the disk. */
  async launch() {
    this.store = new RecordStore(new AccountFolder(this.disk, this.signIn.userId), {
      nowMs: this.nowMs,
      show: (view) => (this.view = view),
      announce() {},
    });
    await this.store.open();
    return this;
  }

  save(...changes: Change[]) {
    return this.store.save(changes);
  }

  async act(act: Act) {
    const writes = act(this.plan, this.origin);
    await this.store.save(writes.facts, writes.bookkeeping);
    return writes;
  }

  /** The shortest built-in program, on three days a week. */
  startPlan(id: string, dates: Pick<PlanRequest, 'startDate' | 'raceDate'>) {
    template ??= builtInPrograms().sort(
      (a, b) => a.weeks - b.weeks || a.sessionsPerWeek - b.sessionsPerWeek,
    )[0];
    const division = { raceCategory: 'open', sex: 'women' } as const;
    const request = { ...dates, template, division, trainingDays: [2, 4, 6] };
    const writes = startPlan(request, this.inputs, { ...this.origin, newId: () => id });
    return this.store.save(writes.facts, writes.bookkeeping);
  }

  sync() {
    const real = syncApiFor(this.signIn.token);
    const api: SyncApi = {
      push: (changes) => this.network(() => real.push(changes), 'push'),
      pull: (since) => this.network(() => real.pull(since), 'pull'),
    };
    return syncOnce(this.store, api, this.nowMs);
  }
}

export async function syncedDevice(signIn: Device['signIn']) {
  const device = await new Device(signIn).launch();
  await device.sync();
  return device;
}

/** Twice round, so that the first also gets what the last uploads. */
export async function syncAll(...devices: Device[]) {
  for (const device of [...devices, ...devices]) await device.sync();
}
